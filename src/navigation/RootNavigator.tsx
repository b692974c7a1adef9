import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
} from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { StyleSheet } from 'react-native';
import { useAppearance } from '../context/AppearanceContext';
import { useServices } from '../context/ServicesContext';
import { useAppSelector } from '../hooks/useStore';
import { AboutScreen } from '../screens/AboutScreen';
import { BookScreen } from '../screens/BookScreen';
import { ChatScreen } from '../screens/ChatScreen';
import { EncryptionScreen } from '../screens/EncryptionScreen';
import { EntryScreen } from '../screens/EntryScreen';
import { ExistingDiaryScreen } from '../screens/ExistingDiaryScreen';
import { ExportScreen } from '../screens/ExportScreen';
import { LookBackScreen } from '../screens/LookBackScreen';
import { OnboardingScreen } from '../screens/OnboardingScreen';
import { PaywallScreen } from '../screens/PaywallScreen';
import { RamadanScreen } from '../screens/RamadanScreen';
import { RecentlyDeletedScreen } from '../screens/RecentlyDeletedScreen';
import { SignInScreen } from '../screens/SignInScreen';
import { SummaryScreen } from '../screens/SummaryScreen';
import { SupportScreen } from '../screens/SupportScreen';
import { isCodeUnexpired } from '../store/account/signIn';
import type { StackRoutes } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createStackNavigator<StackRoutes>();

// Phones kill apps in the background, such as while the user fetches a code from the mail app.
const getCodeFormState = (isOnboarded: boolean) => ({
  index: 1,
  routes: [
    isOnboarded
      ? { name: 'Tabs', params: { screen: 'Settings' } }
      : { name: 'Onboarding' },
    { name: 'SignIn' },
  ],
});

export const RootNavigator = () => {
  const { scheme, colors, direction } = useAppearance();
  const isOnboarded = useAppSelector(state => state.profile.profileComplete);
  const services = useServices();
  const sentCode = useAppSelector(state => state.account.sentCode);
  const awaitsCode = isCodeUnexpired(sentCode, services.now());
  const base = scheme === 'dark' ? DarkTheme : DefaultTheme;

  return (
    <NavigationContainer
      direction={direction}
      initialState={awaitsCode ? getCodeFormState(isOnboarded) : undefined}
      theme={{ ...base, colors: { ...base.colors, background: colors.page } }}
    >
      <Stack.Navigator
        screenOptions={{ headerShown: false, cardStyle: styles.card }}
      >
        {isOnboarded ? (
          <>
            <Stack.Screen name="Tabs" component={TabNavigator} />
            <Stack.Screen name="Chat" component={ChatScreen} />
            <Stack.Screen name="Summary" component={SummaryScreen} />
            <Stack.Screen name="Support" component={SupportScreen} />
            <Stack.Screen name="Entry" component={EntryScreen} />
            <Stack.Screen name="LookBack" component={LookBackScreen} />
            <Stack.Screen name="Ramadan" component={RamadanScreen} />
            <Stack.Screen name="Book" component={BookScreen} />
            <Stack.Screen name="Paywall" component={PaywallScreen} />
            <Stack.Screen
              name="RecentlyDeleted"
              component={RecentlyDeletedScreen}
            />
            <Stack.Screen name="Encryption" component={EncryptionScreen} />
            <Stack.Screen name="Export" component={ExportScreen} />
            <Stack.Screen name="About" component={AboutScreen} />
          </>
        ) : (
          <>
            <Stack.Screen name="Onboarding" component={OnboardingScreen} />
            <Stack.Screen
              name="ExistingDiary"
              component={ExistingDiaryScreen}
            />
          </>
        )}
        <Stack.Screen name="SignIn" component={SignInScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
};

const styles = StyleSheet.create({ card: { flex: 1 } });
