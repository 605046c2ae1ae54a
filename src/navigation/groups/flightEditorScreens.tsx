import { FlightEditorScreen } from '../../screens/FlightEditorScreen';
import { Stack } from '../stack';

export type FlightEditorParamList = {
  FlightEditor: { tripId: string; segmentId?: string; rejectedEditId?: string };
};

export const flightEditorScreens = (
  <Stack.Group>
    <Stack.Screen name="FlightEditor" component={FlightEditorScreen} />
  </Stack.Group>
);
