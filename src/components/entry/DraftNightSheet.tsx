import { addDays, getNightState, type LocalDate } from '@muhasabah/core';
import { useTranslation } from 'react-i18next';
import { useAppearance } from '../../context/AppearanceContext';
import { useEntriesBetween } from '../../hooks/useEntries';
import { useHijri } from '../../hooks/useHijri';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { findByHandDraft } from '../../store/drafts/byHand';
import { type Draft, draftChanged } from '../../store/drafts/slice';
import { ChoiceSheet } from '../common';

interface DraftNightSheetProps {
  draft: Draft;
  onClose: () => void;
}

const NIGHT_COUNT = 7;

/** Moves a new hand-written draft to another empty night of the past week. */
export const DraftNightSheet = ({ draft, onClose }: DraftNightSheetProps) => {
  const { t } = useTranslation();
  const { format } = useAppearance();
  const hijri = useHijri();
  const dispatch = useAppDispatch();
  const tonight = useAppSelector(state => state.device.tonight);
  const drafts = useAppSelector(state => state.drafts);
  const week = Array.from({ length: NIGHT_COUNT }, (_, index) =>
    addDays(tonight, -index),
  );
  const { entries } = useEntriesBetween(week.at(-1)!, tonight);

  const isEmpty = (night: LocalDate) =>
    !findByHandDraft(drafts, night) &&
    getNightState(entries.filter(entry => entry.localDate === night))
      .allowsWriting;
  const nights = [draft.localDate, ...week.filter(isEmpty)].sort().reverse();

  return (
    <ChoiceSheet
      title={t('entry.changeNight')}
      note={t('entry.changeNightNote')}
      choices={nights.map(night => ({
        value: night,
        title: format.weekdayAndDate(night),
        detail: hijri.full(night),
      }))}
      chosen={draft.localDate}
      onChoose={localDate =>
        dispatch(draftChanged({ id: draft.id, localDate }))
      }
      onClose={onClose}
    />
  );
};
