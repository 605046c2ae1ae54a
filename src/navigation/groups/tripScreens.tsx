import { Stack } from '../stack';

export type TripParamList = {
  TripDetail: { tripId: string };
  TripEditor: { tripId?: string; rejectedEditId?: string } | undefined;
};

export const tripScreens = <Stack.Group>{null}</Stack.Group>;
