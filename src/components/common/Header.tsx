import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLUMN, SPACE, TOUCH_TARGET } from '../../constants/theme';
import { themedStyles } from '../../context/AppearanceContext';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface HeaderProps extends PropsWithChildren {
  title: string;
  subtitle?: string;
}

// Headers don't scroll, so at full scale they would leave no room for the screen.
const MAX_TEXT_SCALE = 1.3;

/** Heads a tab. Its children are the round actions at the end. */
export const TabHeader = ({ title, subtitle, children }: HeaderProps) => {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  return (
    <View style={[styles.tab, { marginTop: top }]}>
      <View style={styles.tabTitles}>
        {subtitle && (
          <Text
            size="detail"
            tone="secondary"
            maxFontSizeMultiplier={MAX_TEXT_SCALE}
          >
            {subtitle}
          </Text>
        )}
        <Text
          role="heading"
          size="title"
          weight="bold"
          numberOfLines={2}
          maxFontSizeMultiplier={MAX_TEXT_SCALE}
        >
          {title}
        </Text>
      </View>
      {children}
    </View>
  );
};

interface PushedHeaderProps extends HeaderProps {
  /** Makes the title a button. */
  onTitlePress?: () => void;
  titleHint?: string;
}

/** Heads a pushed screen, with the way back. Its children are the actions at the end. */
export const Header = ({
  title,
  subtitle,
  onTitlePress,
  titleHint,
  children,
}: PushedHeaderProps) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const titles = (
    <>
      <View style={styles.titleLine}>
        <Text
          role="heading"
          size="heading"
          weight="bold"
          tone={onTitlePress ? 'brand' : 'text'}
          centered
          maxFontSizeMultiplier={MAX_TEXT_SCALE}
          style={styles.title}
        >
          {title}
        </Text>
        {onTitlePress && <Icon name="chevron-down" tone="brand" size={18} />}
      </View>
      {subtitle && (
        <Text
          size="caption"
          tone="secondary"
          centered
          maxFontSizeMultiplier={MAX_TEXT_SCALE}
        >
          {subtitle}
        </Text>
      )}
    </>
  );
  return (
    <View style={[styles.band, { paddingTop: top }]}>
      <View style={styles.pushed}>
        <View style={styles.side}>
          <IconButton
            icon="arrow-left"
            tone="text"
            label={t('common.back')}
            onPress={navigation.goBack}
          />
        </View>
        {onTitlePress ? (
          <Tappable
            accessibilityHint={titleHint}
            onPress={() => onTitlePress()}
            style={styles.pushedTitles}
          >
            {titles}
          </Tappable>
        ) : (
          <View style={styles.pushedTitles}>{titles}</View>
        )}
        <View style={[styles.side, styles.end]}>{children}</View>
      </View>
    </View>
  );
};

const useStyles = themedStyles(colors => ({
  tab: {
    ...COLUMN,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    minHeight: 64,
    paddingHorizontal: SPACE.md,
    paddingTop: SPACE.md,
    paddingBottom: SPACE.xs,
  },
  tabTitles: { flex: 1, paddingHorizontal: SPACE.xs },
  band: {
    backgroundColor: colors.card,
    borderBottomWidth: 1,
    borderColor: colors.line,
  },
  pushed: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 56,
    paddingHorizontal: SPACE.xs,
  },
  pushedTitles: {
    flex: 1,
    justifyContent: 'center',
    paddingVertical: SPACE.xs,
  },
  titleLine: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.xs,
  },
  title: { flexShrink: 1 },
  side: { flexDirection: 'row', minWidth: TOUCH_TARGET + SPACE.md },
  end: { justifyContent: 'flex-end' },
}));
