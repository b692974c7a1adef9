import type { NavigatorScreenParams } from '@react-navigation/native';
import type { StackScreenProps } from '@react-navigation/stack';
import type { EntryKey } from '../store/diary/keys';

export type TabRoutes = {
  Home: undefined;
  Diary: undefined;
  Calendar: undefined;
  Settings: undefined;
};

export type StackRoutes = {
  Onboarding: undefined;
  ExistingDiary: undefined;
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Chat: undefined;
  Summary: undefined;
  Support: { sessionId: string };
  Entry: { entryKey: EntryKey };
  LookBack: undefined;
  Ramadan: { hijriYear: number };
  Book: undefined;
  RecentlyDeleted: undefined;
  Encryption: undefined;
  Paywall: undefined;
  SignIn: undefined;
  Export: undefined;
  About: undefined;
};

export type ScreenProps<Route extends keyof StackRoutes> = StackScreenProps<
  StackRoutes,
  Route
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackRoutes {}
  }
}
