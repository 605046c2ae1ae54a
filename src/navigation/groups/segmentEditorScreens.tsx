import { Stack } from '../stack';

export type SegmentEditorParamList = {
  SegmentEditor: {
    tripId: string;
    type: 'hotel' | 'car' | 'taxi';
    segmentId?: string;
    rejectedEditId?: string;
  };
  PinEditor: { segmentId: string; endpoint: 'start' | 'end' };
};

export const segmentEditorScreens = <Stack.Group>{null}</Stack.Group>;
