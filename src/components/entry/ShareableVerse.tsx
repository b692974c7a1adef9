import type { VerseRef } from '@muhasabah/core';
import { useTranslation } from 'react-i18next';
import { useAppearance } from '../../context/AppearanceContext';
import { useServices } from '../../context/ServicesContext';
import { useTask } from '../../hooks/useTask';
import { loadVerse } from '../../utils/quran';
import { formatVerse } from '../../utils/verseText';
import { IconButton, Notice } from '../common';
import { VerseCard } from './VerseCard';

/** It gets only the reference, so nothing of the diary can be shared with the verse. */
export const ShareableVerse = ({ verse }: { verse: VerseRef }) => {
  const { t } = useTranslation();
  const { language } = useAppearance();
  const { sharing } = useServices();
  const { run, hasFailed } = useTask();

  const handleShare = () =>
    run(async () =>
      sharing.shareText(
        formatVerse(await loadVerse(verse, language), language),
      ),
    );

  return (
    <>
      <VerseCard
        verse={verse}
        action={
          <IconButton
            icon="share-variant-outline"
            label={t('diary.shareVerse')}
            onPress={handleShare}
          />
        }
      />
      {hasFailed && <Notice variant="error" text={t('common.failed')} />}
    </>
  );
};
