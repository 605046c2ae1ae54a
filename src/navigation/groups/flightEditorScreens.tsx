import type { SegmentEditorParams } from '../../hooks/useOpenSegmentEditor';
import { FlightEditorScreen } from '../../screens/FlightEditorScreen';
import { Stack } from '../stack';

export type FlightEditorParamList = {
  FlightEditor: SegmentEditorParams;
};

export const flightEditorScreens = (
  <Stack.Group>
    <Stack.Screen name="FlightEditor" component={FlightEditorScreen} />
  </Stack.Group>
);
