import { AboutScreen } from '../../screens/AboutScreen';
import { AccountScreen } from '../../screens/AccountScreen';
import { AppearanceScreen } from '../../screens/AppearanceScreen';
import { LanguageScreen } from '../../screens/LanguageScreen';
import { PastTripsScreen } from '../../screens/PastTripsScreen';
import { Stack } from '../stack';

export type SettingsParamList = {
  About: undefined;
  Account: undefined;
  Appearance: undefined;
  Language: undefined;
  PastTrips: undefined;
};

export const settingsScreens = (
  <Stack.Group>
    <Stack.Screen name="About" component={AboutScreen} />
    <Stack.Screen name="Account" component={AccountScreen} />
    <Stack.Screen name="Appearance" component={AppearanceScreen} />
    <Stack.Screen name="Language" component={LanguageScreen} />
    <Stack.Screen name="PastTrips" component={PastTripsScreen} />
  </Stack.Group>
);
