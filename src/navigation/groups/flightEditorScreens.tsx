import { Stack } from '../stack';

export type FlightEditorParamList = {
  FlightEditor: { tripId: string; segmentId?: string; rejectedEditId?: string };
};

export const flightEditorScreens = <Stack.Group>{null}</Stack.Group>;
