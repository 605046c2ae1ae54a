import { Stack } from '../stack';

export type SettingsParamList = {
  PastTrips: undefined;
};

export const settingsScreens = <Stack.Group>{null}</Stack.Group>;
