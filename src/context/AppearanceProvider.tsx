import type { Language, ThemeChoice } from '@muhasabah/core';
import {
  type PropsWithChildren,
  useEffect,
  useLayoutEffect,
  useMemo,
  useState,
} from 'react';
import { I18nextProvider } from 'react-i18next';
import { StatusBar, StyleSheet, useColorScheme, View } from 'react-native';
import { useSelector } from 'react-redux';
import { PALETTES, type Scheme } from '../constants/theme';
import { translatorFor } from '../i18n';
import { getDirectionProps } from '../i18n/direction';
import { getFormats } from '../i18n/formats';
import { directionOfLanguage } from '../i18n/languages';
import type { RootState } from '../store/types';
import { AppearanceContext } from './AppearanceContext';
import { useServices } from './ServicesContext';

interface AppearanceProviderProps extends PropsWithChildren {
  language: Language;
  theme: ThemeChoice;
  uses24HourClock?: boolean;
}

/** The phone's clock setting, read again whenever the app's state changes. */
const useClockSetting = () => {
  const { locale, watchAppState } = useServices();
  const [uses24HourClock, setUses24HourClock] = useState(
    () => locale().uses24HourClock,
  );
  useEffect(
    () => watchAppState(() => setUses24HourClock(locale().uses24HourClock)),
    [locale, watchAppState],
  );
  return uses24HourClock;
};

export const AppearanceProvider = ({
  language,
  theme,
  uses24HourClock,
  children,
}: AppearanceProviderProps) => {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme: Scheme = theme === 'system' ? systemScheme : theme;
  const appearance = useMemo(
    () => ({
      scheme,
      colors: PALETTES[scheme],
      language,
      direction: directionOfLanguage(language),
      format: getFormats(language, uses24HourClock),
    }),
    [scheme, language, uses24HourClock],
  );

  return (
    <AppearanceContext value={appearance}>
      <I18nextProvider i18n={translatorFor(language)}>
        <StatusBar
          barStyle={scheme === 'dark' ? 'light-content' : 'dark-content'}
        />
        <View
          {...getDirectionProps(appearance.direction, [
            styles.root,
            { backgroundColor: appearance.colors.page },
          ])}
        >
          {children}
        </View>
      </I18nextProvider>
    </AppearanceContext>
  );
};

export const ProfileAppearance = ({ children }: PropsWithChildren) => {
  const language = useSelector((state: RootState) => state.profile.language);
  const theme = useSelector((state: RootState) => state.profile.theme);
  const uses24HourClock = useClockSetting();

  const { applyAppearance } = useServices();
  useLayoutEffect(() => {
    applyAppearance({ theme, direction: directionOfLanguage(language) });
  }, [applyAppearance, theme, language]);

  return (
    <AppearanceProvider
      language={language}
      theme={theme}
      uses24HourClock={uses24HourClock}
    >
      {children}
    </AppearanceProvider>
  );
};

const styles = StyleSheet.create({ root: { flex: 1 } });
