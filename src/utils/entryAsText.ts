import {
  type EntryContent,
  getVerse,
  localDateOf,
  type Profile,
  type SyncedEntry,
} from '@muhasabah/core';
import { translatorFor } from '../i18n';
import { formatsFor } from '../i18n/formats';
import { hijriFormatsFor } from '../i18n/hijri';
import { loadVerse } from './quran';

const RULE = '─'.repeat(32);

/** Empty if every line is. */
const formatParagraph = (lines: (string | false)[]): string => {
  const text = lines.filter(Boolean).join('\n');
  return text && `${text}\n\n`;
};

const formatVerse = async (content: EntryContent, { language }: Profile) => {
  const verseRef = getVerse(content);
  if (!verseRef) {
    return '';
  }
  const { t } = translatorFor(language);
  const { arabic, translation, reference, translator } = await loadVerse(
    verseRef,
    language,
  );
  return formatParagraph([
    arabic,
    translation,
    reference,
    translator && t('entry.translatedBy', { translator }),
  ]);
};

const formatContent = async (content: EntryContent, profile: Profile) => {
  const { t } = translatorFor(profile.language);
  const { body, deeds, totalPoints, intention } = content;
  const formatPoints = (count: number) =>
    profile.quietMode ? '' : ` (${t('common.points', { count })})`;
  return [
    formatParagraph([body]),
    formatParagraph([
      deeds.length > 0 &&
        t('entry.deeds', { count: deeds.length }) + formatPoints(totalPoints),
      ...deeds.map(deed => `• ${deed.description}${formatPoints(deed.points)}`),
    ]),
    await formatVerse(content, profile),
    formatParagraph([intention && `${t('entry.intention')}: ${intention}`]),
  ].join('');
};

export const formatEntryAsText = async (
  entry: SyncedEntry,
  profile: Profile,
): Promise<string> => {
  const { t } = translatorFor(profile.language);
  const formats = formatsFor(profile.language);
  const date = formats.fullDate(entry.localDate);
  const title = entry.deviceCopy ? t('diary.deviceCopy', { date }) : date;

  let text = formatParagraph([
    RULE,
    entry.favourite ? `${title} ★` : title,
    hijriFormatsFor(profile).full(entry.localDate),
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
