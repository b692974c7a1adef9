import {
  type CalendarSettings,
  daysBetween,
  type Entry,
  getNightInfo,
  truncateText,
} from '@muhasabah/core';
import { detectSelfHarm } from './detectSelfHarm';

const QUOTE_COUNT = 3;
const MAX_QUOTE_LENGTH = 120;

export interface Quote {
  entry: Entry;
  text: string;
}

/** The start of `body`, up to the end of a sentence if one fits. */
const getOpening = (body: string): string => {
  const [paragraph = ''] = body.trim().split('\n', 1);
  const start = truncateText(paragraph, MAX_QUOTE_LENGTH);
  if (start.length === paragraph.length) {
    return paragraph.trim();
  }
  const wholeSentences = start.match(/^.{20,}[.!?؟](?=\s)/)?.[0];
  return wholeSentences ?? `${start.replace(/\s+\S*$/, '')}…`;
};

/** Starred entries come first, then Laylatul Qadr, then those written without the AI. */
const getPriority = (settings: CalendarSettings, entry: Entry): number => {
  if (entry.favourite) {
    return 3;
  }
  if (getNightInfo(settings, entry.localDate).key === 'laylatulQadr') {
    return 2;
  }
  return entry.sessionId ? 0 : 1;
};

/** A few openings of `entries`, word for word and oldest first. An entry that mentions self-harm is skipped. */
export const chooseRamadanQuotes = async (
  settings: CalendarSettings,
  entries: readonly Entry[],
): Promise<Quote[]> => {
  const candidates = entries
    .map(entry => ({ entry, priority: getPriority(settings, entry) }))
    .sort(
      (a, b) =>
        b.priority - a.priority || b.entry.body.length - a.entry.body.length,
    );

  const quotes: Quote[] = [];
  for (const { entry } of candidates) {
    const text = getOpening(entry.body);
    const isDuplicate = quotes.some(quote => quote.text === text);
    if (text && !isDuplicate && !(await detectSelfHarm(entry.body))) {
      quotes.push({ entry, text });
    }
    if (quotes.length === QUOTE_COUNT) {
      break;
    }
  }
  return quotes.sort((a, b) =>
    daysBetween(b.entry.localDate, a.entry.localDate),
  );
};
