import type { VerseRef } from '@muhasabah/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { RADIUS, SPACE, TOUCH_TARGET, TYPE } from '../../constants/theme';
import { themedStyles, useAppearance } from '../../context/AppearanceContext';
import { useVerse } from '../../hooks/useVerse';
import { type Verse, withBoundPauseMarks } from '../../utils/quran';
import { Loading, Notice, Star, Text } from '../common';

const ARCH_HEIGHT = 56;
const ARCH = 'M0.5 56 C0.5 14 120 26 171 1 C222 26 341.5 14 341.5 56';

const VerseText = ({ verse }: { verse: Verse }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <>
      <Text
        selectable
        weight="quran"
        centered
        accessibilityLanguage="ar"
        style={styles.arabic}
      >
        {withBoundPauseMarks(verse.arabic)}
      </Text>
      {!!verse.translation && (
        <Text selectable size="detail" centered>
          {verse.translation}
        </Text>
      )}
      <View style={styles.source}>
        <Text size="detail" weight="bold" tone="gold" centered>
          {verse.reference}
        </Text>
        {!!verse.translator && (
          <Text size="caption" tone="secondary" centered>
            {t('entry.translatedBy', { translator: verse.translator })}
          </Text>
        )}
      </View>
    </>
  );
};

interface VerseCardProps {
  verse: VerseRef;
  /** An IconButton, shown in the bottom corner. */
  action?: ReactNode;
}

export const VerseCard = ({ verse: reference, action }: VerseCardProps) => {
  const { t } = useTranslation();
  const { colors } = useAppearance();
  const styles = useStyles();
  const { value: verse, status } = useVerse(reference);
  return (
    <View>
      <Svg
        aria-hidden
        width="100%"
        height={ARCH_HEIGHT}
        viewBox="0 0 342 56"
        preserveAspectRatio="none"
      >
        <Path
          d={ARCH}
          fill={colors.parchment}
          stroke={colors.skyGold}
          vectorEffect="non-scaling-stroke"
        />
      </Svg>
      <View style={styles.body}>
        <View style={styles.star}>
          <Star size={22} tone="gold" />
        </View>
        {status === 'loading' && !verse && <Loading />}
        {status === 'failed' && (
          <Notice variant="error" text={t('entry.verseFailed')} />
        )}
        {verse && <VerseText verse={verse} />}
        <View style={styles.action}>{action}</View>
      </View>
    </View>
  );
};

const useStyles = themedStyles(colors => ({
  body: {
    gap: SPACE.xs,
    padding: SPACE.md,
    paddingTop: 0,
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: colors.skyGold,
    borderBottomLeftRadius: RADIUS.lg,
    borderBottomRightRadius: RADIUS.lg,
    backgroundColor: colors.parchment,
  },
  star: { alignSelf: 'center', marginTop: -SPACE.xl },
  source: { paddingHorizontal: TOUCH_TARGET - SPACE.md },
  action: { position: 'absolute', end: 0, bottom: SPACE.xs },
  arabic: {
    fontSize: TYPE.title.fontSize,
    lineHeight: TYPE.title.fontSize * 2.4,
    writingDirection: 'rtl',
  },
}));
