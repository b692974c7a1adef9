import { BASE_POINTS, type DeedCategory } from '@muhasabah/core';
import { useTranslation } from 'react-i18next';
import { v4 as newId } from 'uuid';
import { DEED_ICONS } from '../../constants/icons';
import { getKeptDeeds } from '../../store/drafts/rules';
import { Caption, Card, Chip, ChipGroup } from '../common';
import type { DraftPartProps } from './DeedsEditor';

const QUICK_DEEDS = [
  ['salah', 'entry.quick.fajr'],
  ['salah', 'entry.quick.dhuhr'],
  ['salah', 'entry.quick.asr'],
  ['salah', 'entry.quick.maghrib'],
  ['salah', 'entry.quick.isha'],
  ['quran', 'entry.categories.quran'],
  ['dhikr', 'entry.categories.dhikr'],
  ['sadaqah', 'entry.categories.sadaqah'],
  ['kindness', 'entry.categories.kindness'],
  ['other', 'entry.quick.fasting'],
] as const;

export const QuickDeeds = ({ draft, onChange }: DraftPartProps) => {
  const { t } = useTranslation();
  const isKept = (description: string) =>
    getKeptDeeds(draft).some(deed => deed.description === description);

  const handleToggle = (category: DeedCategory, description: string) => {
    const others = draft.deeds.filter(deed => deed.description !== description);
    const deed = {
      id: newId(),
      category,
      practice: null,
      description,
      points: BASE_POINTS[category],
    };
    onChange({ deeds: isKept(description) ? others : [...others, deed] });
  };

  return (
    <Card>
      <Caption>{t('entry.tapDeeds')}</Caption>
      <ChipGroup>
        {QUICK_DEEDS.map(([category, name]) => (
          <Chip
            key={name}
            role="checkbox"
            {...DEED_ICONS[category]}
            label={t(name)}
            checked={isKept(t(name))}
            onPress={() => handleToggle(category, t(name))}
          />
        ))}
      </ChipGroup>
    </Card>
  );
};
