import type { LocalDate } from '@muhasabah/core';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppearance } from '../../context/AppearanceContext';
import { useNight } from '../../hooks/useNight';
import { useAppDispatch } from '../../hooks/useStore';
import type { StoredEntry } from '../../store/diary/storedEntry';
import { openJoinedDraft } from '../../store/drafts/join';
import {
  Button,
  Card,
  Paragraph,
  Row,
  Sheet,
  type SheetHandle,
} from '../common';
import { Points } from './Points';

interface NightEntriesSheetProps {
  night: LocalDate;
  onOpen: (entry: { id: string; localDate: LocalDate }) => void;
  onClose: () => void;
}

const ORIGIN_ICONS = {
  session: 'chat-processing-outline',
  byHand: 'feather',
  imported: 'tray-arrow-down',
} as const;

const getOrigin = ({ imported, sessionId }: StoredEntry) => {
  if (imported) {
    return 'imported';
  }
  return sessionId ? 'session' : 'byHand';
};

export const NightEntriesSheet = ({
  night,
  onOpen,
  onClose,
}: NightEntriesSheetProps) => {
  const { t } = useTranslation();
  const { format } = useAppearance();
  const dispatch = useAppDispatch();
  const { entries, ownEntries } = useNight(night);
  const sheet = useRef<SheetHandle>(null);

  const getPreview = ({ body, deeds }: StoredEntry) =>
    body || deeds.map(deed => deed.description).join(t('entry.listSeparator'));

  const openJoin = () => onOpen(dispatch(openJoinedDraft(ownEntries)));

  return (
    <Sheet ref={sheet} title={format.fullDate(night)} onClose={onClose}>
      <Card variant="rows">
        {entries.map(entry => (
          <Row
            key={entry.id}
            icon={ORIGIN_ICONS[getOrigin(entry)]}
            title={t(`entry.origins.${getOrigin(entry)}`)}
            detail={
              <>
                <Paragraph
                  text={getPreview(entry)}
                  size="detail"
                  tone="secondary"
                  numberOfLines={2}
                />
                {entry.totalPoints > 0 && (
                  <Points size="caption">
                    {t('common.points', { count: entry.totalPoints })}
                  </Points>
                )}
              </>
            }
            onPress={() => sheet.current?.close(() => onOpen(entry))}
          />
        ))}
      </Card>
      {ownEntries.length > 1 && (
        <Button
          icon="call-merge"
          label={t('entry.join')}
          onPress={() => sheet.current?.close(openJoin)}
        />
      )}
    </Sheet>
  );
};
