import {
  BASE_POINTS,
  cleanText,
  type Deed,
  DEED_CATEGORIES,
  findTextProblem,
  type FoundDeed,
  LIMITS,
  parseWholeNumber,
} from '@muhasabah/core';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as createId } from 'uuid';
import { DEED_ICONS } from '../../constants/icons';
import { useAppearance } from '../../context/AppearanceContext';
import { useAppSelector } from '../../hooks/useStore';
import {
  Button,
  Chip,
  ChipGroup,
  Field,
  Notice,
  Sheet,
  type SheetHandle,
} from '../common';
import { DeedSuggestions } from './DeedSuggestions';
import type { DraftPartProps } from './DraftPart';

interface DeedSheetProps extends DraftPartProps {
  /** The deed to correct, or none to add one. */
  deed?: Deed;
  showsSuggestions?: boolean;
  onClose: () => void;
}

const NEW_DEED: FoundDeed = {
  category: 'kindness',
  practice: null,
  description: '',
  points: BASE_POINTS.kindness,
};

export const DeedSheet = ({
  draft,
  deed,
  onChange,
  onClose,
  showsSuggestions,
}: DeedSheetProps) => {
  const { t } = useTranslation();
  const { format } = useAppearance();
  const isQuiet = useAppSelector(state => state.profile.quietMode);
  const initial = deed ?? NEW_DEED;
  const [category, setCategory] = useState(initial.category);
  const [description, setDescription] = useState(initial.description);
  // Null while the points follow the category's base value.
  const [typedPoints, setTypedPoints] = useState(
    initial.points === BASE_POINTS[initial.category]
      ? null
      : format.digits(initial.points),
  );
  const [isSubmitted, setSubmitted] = useState(false);
  const [isLeaving, setLeaving] = useState(false);
  const sheet = useRef<SheetHandle>(null);
  const isApplied = useRef(false);

  const { minPoints: min, maxPoints: max } = LIMITS;
  const pointsText = typedPoints ?? format.digits(BASE_POINTS[category]);
  const points = parseWholeNumber(pointsText, min, max);
  const problem = findTextProblem(description, LIMITS.deedLength);

  const handleDone = () => {
    setSubmitted(true);
    if (!points || problem) {
      return;
    }
    const fields = {
      category,
      practice: category === initial.category ? initial.practice : null,
      description: cleanText(description),
      points,
    };
    onChange({
      deeds: deed
        ? draft.deeds.map(other =>
            other.id === deed.id ? { ...other, ...fields } : other,
          )
        : [...draft.deeds, { id: createId(), ...fields }],
    });
    isApplied.current = true;
    sheet.current?.close();
  };

  const handleClose = () =>
    isApplied.current || description === initial.description
      ? onClose()
      : setLeaving(true);

  return (
    <Sheet
      ref={sheet}
      title={t(deed ? 'entry.editDeed' : 'entry.addDeed')}
      onClose={handleClose}
    >
      {/* Not a dialog: iOS can freeze when two nested modals close at once. */}
      {isLeaving && (
        <Notice
          variant="error"
          text={t('entry.discardText')}
          action={{ label: t('common.discard'), onPress: onClose }}
        />
      )}
      <ChipGroup role="radiogroup" aria-label={t('entry.deedCategory')}>
        {DEED_CATEGORIES.map(choice => (
          <Chip
            key={choice}
            role="radio"
            {...DEED_ICONS[choice]}
            label={t(`entry.categories.${choice}`)}
            checked={choice === category}
            onPress={() => setCategory(choice)}
          />
        ))}
      </ChipGroup>
      <Field
        label={t('entry.deedText')}
        value={description}
        limit={LIMITS.deedLength}
        error={isSubmitted && problem === 'empty' && t('entry.deedTextMissing')}
        onChangeText={setDescription}
      />
      {!isQuiet && (
        <Field
          label={t('entry.deedPoints')}
          inputMode="numeric"
          value={pointsText}
          error={!points && t('common.numberRange', { min, max })}
          onChangeText={setTypedPoints}
        />
      )}
      <Button label={t('common.done')} onPress={handleDone} />
      {showsSuggestions && (
        <DeedSuggestions
          draft={draft}
          onChange={onChange}
          onAdded={() => description === '' && sheet.current?.close()}
        />
      )}
    </Sheet>
  );
};
