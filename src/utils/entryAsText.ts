import { getVerse, type Profile, type SyncedEntry } from '@muhasabah/core';
import { translatorFor } from '../i18n';
import { formatsFor } from '../i18n/formats';
import { hijriFormatsFor } from '../i18n/hijri';
import { loadVerse } from './quran';

const RULE = '─'.repeat(32);

export const entryAsText = async (
  entry: SyncedEntry,
  profile: Profile,
): Promise<string> => {
  const { t } = translatorFor(profile.language);
  const verseRef = getVerse(entry);
  const verse = verseRef && (await loadVerse(verseRef, profile.language));
  const date = formatsFor(profile.language).fullDate(entry.localDate);
  const points = (count: number) =>
    profile.quietMode ? '' : ` (${t('common.points', { count })})`;

  const paragraphs = [
    [
      RULE,
      entry.deviceCopy ? t('diary.deviceCopy', { date }) : date,
      hijriFormatsFor(profile).full(entry.localDate),
    ],
    [entry.body],
    [
      entry.deeds.length > 0 &&
        t('entry.deeds', { count: entry.deeds.length }) +
          points(entry.totalPoints),
      ...entry.deeds.map(deed => `• ${deed.description}${points(deed.points)}`),
    ],
    verse
      ? [
          verse.arabic,
          verse.translation,
          verse.reference,
          verse.translator &&
            t('entry.translatedBy', { translator: verse.translator }),
        ]
      : [],
    [entry.intention && `${t('entry.intention')}: ${entry.intention}`],
  ];
  return paragraphs
    .map(lines => lines.filter(Boolean).join('\n'))
    .map(paragraph => paragraph && `${paragraph}\n\n`)
    .join('');
};
