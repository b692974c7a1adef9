import {
  type DateRange,
  type Entry,
  getMonthRange,
  getTextDirection,
  getVerse,
  type MonthKey,
  type Profile,
} from '@muhasabah/core';
import { translatorFor } from '../../i18n';
import { getFormats } from '../../i18n/formats';
import { getHijriFormats } from '../../i18n/hijri';
import { directionOfLanguage } from '../../i18n/languages';
import { getNightName } from '../../i18n/nightNames';
import { formatRange } from '../periods';
import {
  loadVerse,
  TRANSLATORS,
  type Verse,
  withBoundPauseMarks,
} from '../quran';

// A longer entry may break across pages, since moving it whole would leave half a page empty.
const MAX_UNBROKEN_LENGTH = 900;

const SQUARES = 'M-33-33h66v66h-66zM0-46.7 46.7 0 0 46.7-46.7 0z';
const STAR = `<svg viewBox="-50 -50 100 100"><path d="${SQUARES}" fill="none"/><path d="${SQUARES}" transform="scale(.32)"/></svg>`;

/** `attributes` is trusted. `text` is escaped, and empty text gives no element. */
const renderText = (tag: string, attributes: string, text: string | null) =>
  text
    ? `<${tag} ${attributes}>${text.replaceAll('&', '&amp;').replaceAll('<', '&lt;')}</${tag}>`
    : '';

const renderUserText = (tag: string, text: string) => {
  const direction = getTextDirection(text);
  return renderText(tag, direction ? `dir="${direction}"` : '', text);
};

const renderVerse = ({ arabic, translation, reference }: Verse) => `<blockquote>
${renderText('p', 'class="arabic" lang="ar" dir="rtl"', withBoundPauseMarks(arabic))}
${renderText('p', '', translation)}
${renderText('p', 'class="gold"', reference)}
</blockquote>`;

export const renderEntry = async (
  entry: Entry,
  profile: Profile,
  includesDeeds: boolean,
): Promise<string> => {
  const { t } = translatorFor(profile.language);
  const format = getFormats(profile.language);
  const { localDate, body, intention } = entry;
  const verse = getVerse(entry);
  const hijriLine = format.joinParts([
    getHijriFormats(profile).full(localDate),
    getNightName(t, profile, localDate).name,
  ]);
  const paragraphs = body.split('\n').map(line => renderUserText('p', line));
  const deeds = (includesDeeds ? entry.deeds : []).map(deed =>
    renderUserText('bdi', deed.description),
  );
  const intentionLine =
    intention &&
    `${renderText('span', '', t('entry.intention'))}: ${renderUserText('bdi', intention)}`;
  return `<article class="${body.length > MAX_UNBROKEN_LENGTH ? 'long' : 'short'}">
<header>${renderText('h3', '', format.fullDate(localDate))}${renderText('p', 'class="quiet gold"', hijriLine)}</header>
<div class="body">${paragraphs.join('')}</div>
<p class="quiet">${format.joinParts(deeds)}</p>
<p class="quiet">${intentionLine}</p>
${verse ? renderVerse(await loadVerse(verse, profile.language)) : ''}
</article>`;
};

export const renderMonthHeading = (
  month: MonthKey,
  profile: Profile,
): string => {
  const range = getMonthRange(month);
  const hijriMonths = formatRange(range, getHijriFormats(profile).monthAndYear);
  return `<header class="month">${STAR}
${renderText('h2', '', getFormats(profile.language).monthAndYear(range.from))}
${renderText('p', 'class="gold"', hijriMonths)}
</header>`;
};

export interface TitlePage {
  range: DateRange;
  /** Null for a book of one volume. */
  volume: number | null;
}

export const renderTitlePage = (
  { range, volume }: TitlePage,
  profile: Profile,
): string => {
  const { t } = translatorFor(profile.language);
  const translator = TRANSLATORS[profile.language];
  return `<table class="title-page"><tr><td>${STAR}
${renderText('h1', '', t('common.appName'))}
<div class="author">${renderUserText('p', profile.displayName)}</div>
${renderText('p', '', formatRange(range, getFormats(profile.language).date))}
${renderText('p', 'class="gold"', formatRange(range, getHijriFormats(profile).full))}
${volume ? renderText('p', '', t('book.volume', { volume })) : ''}
</td></tr><tr><td class="credits quiet">
${renderText('p', '', t('book.quranCredit'))}
${translator && renderText('p', '', t('entry.translatedBy', { translator }))}
</td></tr></table>`;
};

// `css` comes first, with its fonts: Android's PDF library logs its input, cut off at about 4 kB.
export const renderDocument = (
  css: string,
  body: string,
  { language }: Profile,
): string =>
  `<!doctype html>
<html lang="${language}" dir="${directionOfLanguage(language)}">
<meta charset="utf-8">
<style>${css}</style>
${renderText('title', '', translatorFor(language).t('common.appName'))}
${body}`;
