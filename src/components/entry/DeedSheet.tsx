import {
  BASE_POINTS,
  cleanText,
  DEED_CATEGORIES,
  type DeedCategory,
  type FoundDeed,
  LIMITS,
  parseWholeNumber,
  textProblem,
} from '@muhasabah/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DEED_ICONS } from '../../constants/icons';
import { useAppearance } from '../../context/AppearanceContext';
import { useAppSelector } from '../../hooks/useStore';
import { Button, Chip, ChipGroup, Field, Notice, Sheet } from '../common';

interface DeedSheetProps {
  /** The deed to correct, or none to add one. */
  deed?: FoundDeed;
  onDone: (deed: FoundDeed) => void;
  onClose: () => void;
}

const NEW_DEED: FoundDeed = {
  category: 'kindness',
  practice: null,
  description: '',
  points: BASE_POINTS.kindness,
};

export const DeedSheet = ({
  deed = NEW_DEED,
  onDone,
  onClose,
}: DeedSheetProps) => {
  const { t } = useTranslation();
  const { format } = useAppearance();
  const isQuiet = useAppSelector(state => state.profile.quietMode);
  const [category, setCategory] = useState(deed.category);
  const [description, setDescription] = useState(deed.description);
  const [typedPoints, setTypedPoints] = useState(format.digits(deed.points));
  const [isSubmitted, setSubmitted] = useState(false);
  const [isLeaving, setLeaving] = useState(false);

  const { minPoints: min, maxPoints: max } = LIMITS;
  const points = parseWholeNumber(typedPoints, min, max);
  const problem = textProblem(description, LIMITS.deedLength);

  const handleCategory = (chosen: DeedCategory) => {
    setCategory(chosen);
    setTypedPoints(format.digits(BASE_POINTS[chosen]));
  };

  const handleDone = () => {
    setSubmitted(true);
    if (points && !problem) {
      onDone({
        category,
        practice: deed.practice,
        description: cleanText(description),
        points,
      });
      onClose();
    }
  };

  return (
    <Sheet
      title={t(deed === NEW_DEED ? 'entry.addDeed' : 'entry.editDeed')}
      onClose={
        description === deed.description ? onClose : () => setLeaving(true)
      }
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
            onPress={() => handleCategory(choice)}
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
          value={typedPoints}
          error={!points && t('common.numberRange', { min, max })}
          onChangeText={setTypedPoints}
        />
      )}
      <Button label={t('common.done')} onPress={handleDone} />
    </Sheet>
  );
};
