import type { VerseRef } from '@muhasabah/core';
import { View } from 'react-native';
import { RADIUS, SPACE, TYPE } from '../../constants/theme';
import { themedStyles, useAppearance } from '../../context/AppearanceContext';
import { useVerse } from '../../hooks/useVerse';
import { formatVerseReference } from '../../utils/quran';
import { Icon, Star, Tappable, Text } from '../common';

interface VersePreviewProps {
  verse: VerseRef;
  onPress: () => void;
}

/** The collapsed form of a VerseCard. */
export const VersePreview = ({
  verse: reference,
  onPress,
}: VersePreviewProps) => {
  const { language } = useAppearance();
  const styles = useStyles();
  const verse = useVerse(reference).value;
  return (
    <Tappable aria-expanded={false} onPress={onPress} style={styles.preview}>
      <Star size={20} tone="gold" />
      <View style={styles.texts}>
        {language === 'ar' ? (
          <Text weight="quran" numberOfLines={1} style={styles.arabic}>
            {verse?.arabic ?? ' '}
          </Text>
        ) : (
          <Text size="detail" numberOfLines={1}>
            {verse?.translation ?? ' '}
          </Text>
        )}
        <Text size="caption" weight="bold" tone="gold">
          {formatVerseReference(reference, language)}
        </Text>
      </View>
      <Icon name="chevron-down" size={20} />
    </Tappable>
  );
};

const useStyles = themedStyles(colors => ({
  preview: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingHorizontal: 12,
    paddingVertical: 6,
    borderRadius: RADIUS.lg,
    borderWidth: 1,
    borderColor: colors.skyGold,
    backgroundColor: colors.parchment,
  },
  texts: { flex: 1 },
  arabic: { lineHeight: TYPE.body.fontSize * 2.4 },
}));
