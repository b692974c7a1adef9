import {
  getSearchableText,
  getVerse,
  hasTerm,
  type SearchableEntry,
  type SearchTerm,
  toSearchText,
  type VerseRef,
} from '@muhasabah/core';
import { useCallback } from 'react';
import { Text as NativeText, useWindowDimensions } from 'react-native';
import { themedStyles, useAppearance } from '../../context/AppearanceContext';
import { useLoaded } from '../../hooks/useLoaded';
import { findVerseTerms } from '../../store/search/verseTerms';
import { getExcerpt } from '../../utils/excerpt';
import { loadVerse } from '../../utils/quran';
import { Paragraph, type TextProps } from '../common';

interface MarkedTextProps extends TextProps {
  text: string;
  terms: SearchTerm[];
}

const MarkedText = ({ text, terms, ...props }: MarkedTextProps) => {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  // With `fontScale` above 1, two lines can truncate the text before the first match.
  const lineCount = Math.ceil(2 * Math.max(fontScale, 1));
  const parts = getExcerpt(text, terms);
  return (
    <Paragraph
      {...props}
      text={parts.map(part => part.text).join('')}
      numberOfLines={lineCount}
    >
      {parts.map((part, index) =>
        part.isMatch ? (
          <NativeText key={index} testID="match" style={styles.match}>
            {part.text}
          </NativeText>
        ) : (
          part.text
        ),
      )}
    </Paragraph>
  );
};

interface VerseExcerptProps extends VerseRef {
  terms: SearchTerm[];
}

/** Shows that a result was found by its verse. The Arabic is left out, so that it is never cut short. */
const VerseExcerpt = ({ surah, ayah, terms }: VerseExcerptProps) => {
  const { format, language } = useAppearance();
  const { value: verse } = useLoaded(
    useCallback(async () => {
      const ref = { surah, ayah };
      const verseTerms = await findVerseTerms(terms, ref, language);
      return verseTerms.length > 0 ? loadVerse(ref, language) : null;
    }, [ayah, language, surah, terms]),
  );
  return (
    verse && (
      <MarkedText
        text={format.joinParts([verse.reference, verse.translation])}
        terms={terms}
        size="caption"
        tone="gold"
      />
    )
  );
};

interface ExcerptProps {
  entry: SearchableEntry;
  terms: SearchTerm[];
}

const countTerms = (text: string, terms: SearchTerm[]) =>
  terms.filter(term => hasTerm(toSearchText(text), term)).length;

export const Excerpt = ({ entry, terms }: ExcerptProps) => {
  const { format } = useAppearance();
  const { body } = entry;
  const allText = format.joinParts(getSearchableText(entry).split('\n'));
  const matchCount = countTerms(allText, terms);
  const showsBody = !!body && countTerms(body, terms) === matchCount;
  const verse = getVerse(entry);
  return (
    <>
      <MarkedText text={showsBody ? body : allText} terms={terms} />
      {verse && matchCount < terms.length && (
        <VerseExcerpt {...verse} terms={terms} />
      )}
    </>
  );
};

const useStyles = themedStyles(colors => ({
  match: { backgroundColor: colors.skyGold, color: colors.skyTop },
}));
