import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
} from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { StyleSheet } from 'react-native';
import { useAppearance } from '../context/AppearanceContext';
import { useAppSelector } from '../hooks/useStore';
import { ChatScreen } from '../screens/ChatScreen';
import { EntryScreen } from '../screens/EntryScreen';
import { OnboardingScreen } from '../screens/OnboardingScreen';
import { SummaryScreen } from '../screens/SummaryScreen';
import { SupportScreen } from '../screens/SupportScreen';
import type { StackRoutes } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createStackNavigator<StackRoutes>();

export const RootNavigator = () => {
  const { scheme, colors, direction } = useAppearance();
  const isOnboarded = useAppSelector(state => state.profile.profileComplete);
  const base = scheme === 'dark' ? DarkTheme : DefaultTheme;

  return (
    <NavigationContainer
      direction={direction}
      documentTitle={{ enabled: false }}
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
          </>
        ) : (
          <Stack.Screen name="Onboarding" component={OnboardingScreen} />
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
};

const styles = StyleSheet.create({ card: { flex: 1 } });
