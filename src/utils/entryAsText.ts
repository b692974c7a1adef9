import {
  type EntryContent,
  getVerse,
  type Language,
  localDateOf,
  type Profile,
  type SyncedEntry,
} from '@muhasabah/core';
import { weakMapMemoize } from '@reduxjs/toolkit';
import { translatorFor } from '../i18n';
import { getFormats } from '../i18n/formats';
import { getHijriFormats } from '../i18n/hijri';
import { loadVerse } from './quran';
import { formatVerse } from './verseText';

const RULE = '─'.repeat(32);

/** Empty if every line is. */
const formatParagraph = (lines: (string | false | null)[]): string => {
  const text = lines.filter(Boolean).join('\n');
  return text && `${text}\n\n`;
};

// Without the cache, plural lookups take most of an export's time on Hermes.
const formatCount = weakMapMemoize(
  (language: Language, key: 'common.points' | 'entry.deeds', count: number) =>
    translatorFor(language).t(key, { count }),
);

const formatContent = async (content: EntryContent, profile: Profile) => {
  const { language, quietMode } = profile;
  const { t } = translatorFor(language);
  const verseRef = getVerse(content);
  const verse = verseRef && (await loadVerse(verseRef, language));
  const { body, deeds, totalPoints, intention } = content;
  const formatPoints = (count: number) =>
    quietMode ? '' : ` (${formatCount(language, 'common.points', count)})`;
  return [
    formatParagraph([body]),
    formatParagraph([
      deeds.length > 0 &&
        formatCount(language, 'entry.deeds', deeds.length) +
          formatPoints(totalPoints),
      ...deeds.map(deed => `• ${deed.description}${formatPoints(deed.points)}`),
    ]),
    formatParagraph([verse && formatVerse(verse, language)]),
    formatParagraph([intention && `${t('entry.intention')}: ${intention}`]),
  ].join('');
};

export const formatEntryAsText = async (
  entry: SyncedEntry,
  profile: Profile,
): Promise<string> => {
  const { t } = translatorFor(profile.language);
  const formats = getFormats(profile.language);
  const date = formats.fullDate(entry.localDate);
  const title = entry.deviceCopy ? t('diary.deviceCopy', { date }) : date;

  let text = formatParagraph([
    RULE,
    entry.favourite ? `${title} ★` : title,
    getHijriFormats(profile).full(entry.localDate),
  ]);
  text += await formatContent(entry, profile);
  for (const version of entry.otherVersions) {
    const editDate = formats.date(localDateOf(new Date(version.updatedAt)));
    text += formatParagraph([
      `[${t('entry.otherVersion', { date: editDate })}]`,
    ]);
    text += await formatContent(version, profile);
  }
  return text;
};
