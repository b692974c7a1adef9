import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, Tappable, Text } from '../components/common';
import { COLUMN, SPACE } from '../constants/theme';
import { themedStyles } from '../context/AppearanceContext';
import type { TabRoutes } from './routes';

const TABS = {
  Home: { icon: 'home', label: 'common.tabs.home' },
  Diary: { icon: 'book-open-page-variant', label: 'common.tabs.diary' },
  Calendar: { icon: 'calendar-star', label: 'common.tabs.calendar' },
  Settings: { icon: 'cog', label: 'common.tabs.settings' },
} as const;

/** Grows with large text, where the stock bar has a fixed height. */
export const TabBar = ({ state, navigation, insets }: BottomTabBarProps) => {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View role="tablist" style={styles.tabs}>
        {state.routes.map(({ key, name }, index) => {
          const { icon, label } = TABS[name as keyof TabRoutes];
          const isCurrent = index === state.index;
          const tone = isCurrent ? 'brand' : 'secondary';
          return (
            <Tappable
              key={key}
              role="tab"
              aria-label={t(label)}
              aria-selected={isCurrent}
              onPress={() => navigation.navigate(name)}
              style={styles.tab}
            >
              <Icon name={icon} tone={tone} />
              <Text
                size="caption"
                weight="medium"
                tone={tone}
                centered
                maxFontSizeMultiplier={1.3}
              >
                {t(label)}
              </Text>
            </Tappable>
          );
        })}
      </View>
    </View>
  );
};

const useStyles = themedStyles(colors => ({
  bar: {
    backgroundColor: colors.card,
    borderTopWidth: 1,
    borderColor: colors.line,
  },
  tabs: { ...COLUMN, flexDirection: 'row' },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: SPACE.sm },
}));
