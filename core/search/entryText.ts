import type { EntryContent } from '../entry';

export type SearchableEntry = EntryContent & { otherVersions: EntryContent[] };

/** Everything that the user wrote in `entry` and in its other versions, one part a line. */
export const getSearchableText = (entry: SearchableEntry): string => {
  const lines: string[] = [];
  const addLines = ({ body, deeds, intention }: EntryContent) => {
    lines.push(body);
    deeds.forEach(deed => lines.push(deed.description));
    lines.push(intention);
  };
  addLines(entry);
  entry.otherVersions.forEach(addLines);
  return lines.join('\n');
};
