import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useStore } from 'zustand';
import { AccountScreen } from '@/app/screens/AccountScreen';
import { BlockedScreen } from '@/app/screens/BlockedScreen';
import { CreditsScreen } from '@/app/screens/CreditsScreen';
import { HelpScreen } from '@/app/screens/HelpScreen';
import { LegalScreen } from '@/app/screens/LegalScreen';
import { ModerationScreen } from '@/app/screens/ModerationScreen';
import { OnboardingScreen } from '@/app/screens/OnboardingScreen';
import { PaywallScreen } from '@/app/screens/PaywallScreen';
import { PickerScreen } from '@/app/screens/PickerScreen';
import { SignInScreen } from '@/app/screens/SignInScreen';
import { SourcesScreen } from '@/app/screens/SourcesScreen';
import { StudyScreen } from '@/app/screens/StudyScreen';
import { VoicesScreen } from '@/app/screens/VoicesScreen';
import { useRuntime } from '@/contexts/RuntimeContext';
import { useColors } from '@/contexts/ThemeContext';
import type { StackRoutes } from '@/hooks/app/use-app-navigation';
import { useDeviceState } from '@/hooks/app/use-device-state';
import { useNavigationTriggers } from '@/hooks/app/use-navigation-triggers';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<StackRoutes>();

function useStage(): 'onboarding' | 'paywall' | 'reading' {
  const [hasOnboarded] = useDeviceState('hasOnboarded');
  const hasAccess = useStore(useRuntime().access.store, (state) => state.isActive);
  if (!hasOnboarded) return 'onboarding';
  return hasAccess ? 'reading' : 'paywall';
}

/** With Metro's inline requires, `getComponent` loads a screen's module when it first opens. */
export function RootNavigator() {
  const stage = useStage();
  const navigationRef = useNavigationTriggers();
  const theme = {
    ...DefaultTheme,
    colors: { ...DefaultTheme.colors, background: useColors().page },
  };

  return (
    <NavigationContainer ref={navigationRef} theme={theme} documentTitle={{ enabled: false }}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {stage === 'onboarding' && <Stack.Screen name="Onboarding" component={OnboardingScreen} />}
        {stage === 'paywall' && <Stack.Screen name="Paywall" component={PaywallScreen} />}
        {stage === 'reading' && (
          <>
            <Stack.Screen name="Tabs" component={TabNavigator} />
            <Stack.Screen name="Picker" getComponent={() => PickerScreen} />
            <Stack.Screen name="Voices" getComponent={() => VoicesScreen} />
            <Stack.Screen name="Study" getComponent={() => StudyScreen} />
            <Stack.Screen name="Sources" getComponent={() => SourcesScreen} />
            <Stack.Screen name="Blocked" getComponent={() => BlockedScreen} />
            <Stack.Screen name="Moderation" getComponent={() => ModerationScreen} />
            <Stack.Screen name="Credits" getComponent={() => CreditsScreen} />
          </>
        )}
        <Stack.Group navigationKey={stage}>
          <Stack.Screen name="SignIn" getComponent={() => SignInScreen} />
          <Stack.Screen name="Account" getComponent={() => AccountScreen} />
          <Stack.Screen name="Help" getComponent={() => HelpScreen} />
          <Stack.Screen name="Legal" getComponent={() => LegalScreen} />
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
