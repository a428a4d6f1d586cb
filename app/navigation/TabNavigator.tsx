import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { FeedScreen } from '@/app/screens/FeedScreen';
import { PrayerScreen } from '@/app/screens/PrayerScreen';
import { SavedScreen } from '@/app/screens/SavedScreen';
import { SettingsScreen } from '@/app/screens/SettingsScreen';
import { TodayScreen } from '@/app/screens/TodayScreen';
import { PositionChoiceSheet } from '@/components/account/PositionChoiceSheet';
import { TabBar } from '@/components/app/TabBar';
import type { TabRoutes } from '@/hooks/app/use-app-navigation';

const Tab = createBottomTabNavigator<TabRoutes>();

export function TabNavigator() {
  return (
    <>
      <Tab.Navigator
        screenOptions={{ headerShown: false }}
        tabBar={(props) => <TabBar {...props} />}
      >
        <Tab.Screen name="Read" component={FeedScreen} />
        <Tab.Screen name="Today" getComponent={() => TodayScreen} />
        <Tab.Screen name="Prayer" getComponent={() => PrayerScreen} />
        <Tab.Screen name="Saved" getComponent={() => SavedScreen} />
        <Tab.Screen name="Settings" getComponent={() => SettingsScreen} />
      </Tab.Navigator>
      <PositionChoiceSheet />
    </>
  );
}
