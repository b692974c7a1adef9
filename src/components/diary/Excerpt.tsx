import { type EntryContent, searchableText } from '@muhasabah/core';
import { Text as NativeText, useWindowDimensions } from 'react-native';
import { themedStyles } from '../../context/AppearanceContext';
import { excerptOf } from '../../utils/excerpt';
import { Paragraph } from '../common';

interface ExcerptProps {
  entry: EntryContent;
  query: string;
}

export const Excerpt = ({ entry, query }: ExcerptProps) => {
  const styles = useStyles();
  const text = (!query && entry.body) || searchableText(entry);
  const { fontScale } = useWindowDimensions();
  // With `fontScale` above 1, two lines can truncate the text before the first match.
  const lineCount = query ? Math.ceil(2 * fontScale) : 2;
  return (
    <Paragraph
      text={text}
      size="detail"
      tone="secondary"
      numberOfLines={lineCount}
    >
      {excerptOf(text, query).map((part, index) =>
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

const useStyles = themedStyles(colors => ({
  match: { backgroundColor: colors.skyGold, color: colors.skyTop },
}));
