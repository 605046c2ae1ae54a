import { AlertsScreen } from '../../screens/AlertsScreen';
import { NotificationSettingsScreen } from '../../screens/NotificationSettingsScreen';
import { Stack } from '../stack';

export type AlertParamList = {
  Alerts: undefined;
  NotificationSettings: undefined;
};

export const alertScreens = (
  <Stack.Group>
    <Stack.Screen name="Alerts" component={AlertsScreen} />
    <Stack.Screen name="NotificationSettings" component={NotificationSettingsScreen} />
  </Stack.Group>
);
