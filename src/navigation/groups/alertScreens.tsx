import { Stack } from '../stack';

export type AlertParamList = {
  Alerts: undefined;
  NotificationSettings: undefined;
};

export const alertScreens = <Stack.Group>{null}</Stack.Group>;
