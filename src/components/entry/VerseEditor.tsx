import { MOODS, type VerseRef } from '@muhasabah/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppDispatch } from '../../hooks/useStore';
import { findNextVerse } from '../../store/drafts/verses';
import { Chip, ChipGroup, IconButton } from '../common';
import { chipRowStyles } from './chipRowStyles';
import type { DraftPartProps } from './DraftPart';
import { Section } from './Section';
import { VerseCard } from './VerseCard';
import { VersePreview } from './VersePreview';

interface VerseEditorProps extends DraftPartProps {
  verse: VerseRef;
}

/** The AI's verse, or for a hand-written entry the day's word and the verse that it chooses. */
export const VerseEditor = ({ draft, verse, onChange }: VerseEditorProps) => {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [isExpanded, setExpanded] = useState(false);
  const [skippedVerses, setSkippedVerses] = useState<VerseRef[]>([]);

  const replaceVerse = async (mood = draft.mood) => {
    const skipped = mood === draft.mood ? [...skippedVerses, verse] : [];
    setSkippedVerses(skipped);
    onChange({ mood });
    onChange({ verse: await dispatch(findNextVerse(verse, mood, skipped)) });
  };

  const card = (
    <VerseCard
      verse={verse}
      action={
        <IconButton
          icon="autorenew"
          label={t('entry.anotherVerse')}
          onPress={replaceVerse}
        />
      }
    />
  );
  if (draft.sessionId !== null) {
    return card;
  }
  return (
    <Section title={t('entry.mood')}>
      <ChipGroup
        role="radiogroup"
        aria-label={t('entry.mood')}
        style={chipRowStyles.group}
      >
        {MOODS.map(mood => (
          <Chip
            key={mood}
            role="radio"
            label={t(`entry.moods.${mood}`)}
            checked={mood === draft.mood}
            onPress={() => replaceVerse(mood)}
            style={chipRowStyles.chip}
          />
        ))}
      </ChipGroup>
      {isExpanded ? (
        card
      ) : (
        <VersePreview verse={verse} onPress={() => setExpanded(true)} />
      )}
    </Section>
  );
};
