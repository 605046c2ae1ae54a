import type { Endpoint } from '../../domain/map/segmentLocations';
import type { GroundSegmentType } from '../../domain/segmentEditor/segmentValues';
import type { SegmentEditorParams } from '../../hooks/useOpenSegmentEditor';
import { PinEditorScreen } from '../../screens/PinEditorScreen';
import { SegmentEditorScreen } from '../../screens/SegmentEditorScreen';
import { Stack } from '../stack';

export type SegmentEditorParamList = {
  SegmentEditor: SegmentEditorParams & { type: GroundSegmentType };
  PinEditor: { segmentId: string; endpoint: Endpoint };
};

export const segmentEditorScreens = (
  <Stack.Group>
    <Stack.Screen name="SegmentEditor" component={SegmentEditorScreen} />
    {/* A swipe from the edge has to move the map, not close the screen. */}
    <Stack.Screen
      name="PinEditor"
      component={PinEditorScreen}
      options={{ gestureEnabled: false }}
    />
  </Stack.Group>
);
