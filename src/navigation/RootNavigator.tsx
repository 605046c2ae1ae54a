import { NavigationContainer, type InitialState } from '@react-navigation/native';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import type { ReactNode } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { AlertHost } from '../components/alerts/AlertHost';
import { useSession } from '../hooks/useSession';
import { SegmentDetailScreen } from '../screens/SegmentDetailScreen';
import { useTheme } from '../theme';
import { getNavigationTheme } from '../theme/navigationTheme';
import { alertScreens } from './groups/alertScreens';
import { authScreens } from './groups/authScreens';
import { bookingScreens } from './groups/bookingScreens';
import { flightEditorScreens } from './groups/flightEditorScreens';
import { mapScreens } from './groups/mapScreens';
import { segmentEditorScreens } from './groups/segmentEditorScreens';
import { settingsScreens } from './groups/settingsScreens';
import { tripScreens } from './groups/tripScreens';
import { linking } from './linking';
import { navigationRef } from './navigationRef';
import { Stack } from './stack';
import { TabNavigator } from './TabNavigator';

const signedInScreens = (
  <>
    <Stack.Screen name="Tabs" component={TabNavigator} />
    <Stack.Screen name="SegmentDetail" component={SegmentDetailScreen} />
    {tripScreens}
    {flightEditorScreens}
    {segmentEditorScreens}
    {mapScreens}
    {bookingScreens}
    {alertScreens}
    {settingsScreens}
  </>
);

export function RootNavigator({ initialState }: { initialState?: InitialState }): ReactNode {
  const theme = useTheme();
  const { status } = useSession();
  const isMotionReduced = useReducedMotion();
  if (status === 'restoring') return null;

  const isSignedIn = status === 'signedIn';
  return (
    <NavigationContainer
      ref={navigationRef}
      theme={getNavigationTheme(theme)}
      linking={linking}
      initialState={initialState}
      onReady={hideSplashScreen}
    >
      <Stack.Navigator
        screenOptions={{
          headerShown: false,
          cardStyle: { flex: 1 },
          ...(isMotionReduced && { animation: 'none' }),
        }}
      >
        {isSignedIn ? signedInScreens : authScreens}
      </Stack.Navigator>
      {isSignedIn && <AlertHost />}
    </NavigationContainer>
  );
}
