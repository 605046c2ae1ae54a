import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';

import { BottomNavigationBar } from '../components/ui/BottomNavigationBar';
import { useAccountLocaleSync } from '../hooks/useAccountLocaleSync';
import { BookScreen } from '../screens/BookScreen';
import { MoreScreen } from '../screens/MoreScreen';
import { TripsScreen } from '../screens/TripsScreen';
import type { TabParamList } from './params';

const Tabs = createBottomTabNavigator<TabParamList>();

export function TabNavigator(): ReactNode {
  useAccountLocaleSync();
  return (
    <Tabs.Navigator
      tabBar={(props) => <BottomNavigationBar {...props} />}
      screenOptions={{ headerShown: false }}
    >
      <Tabs.Screen name="Trips" component={TripsScreen} />
      <Tabs.Screen name="Book" component={BookScreen} />
      <Tabs.Screen name="More" component={MoreScreen} />
    </Tabs.Navigator>
  );
}
