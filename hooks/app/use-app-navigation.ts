import { type NavigatorScreenParams, useNavigation } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { Verse } from '@/lib/bible/verse';

export type TabRoutes = {
  Read: undefined;
  Today: undefined;
  Prayer: undefined;
  Saved: undefined;
  Settings: undefined;
};

export type StackRoutes = {
  Onboarding: undefined;
  Paywall: undefined;
  Tabs: NavigatorScreenParams<TabRoutes>;
  Picker: undefined;
  Voices: { verse: Verse };
  Study: { verse: Verse };
  Sources: undefined;
  SignIn: undefined;
  Account: undefined;
  Blocked: undefined;
  Moderation: undefined;
  Help: undefined;
  Credits: undefined;
  Legal: { document: 'terms' | 'privacy' | 'guidelines' };
};

export type ScreenProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>;

export function useAppNavigation(): NativeStackNavigationProp<StackRoutes> {
  return useNavigation();
}
