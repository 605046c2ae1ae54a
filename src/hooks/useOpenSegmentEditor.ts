import { useNavigation } from '@react-navigation/native';

import type { SegmentType } from '../domain/models';

export interface SegmentEditorParams {
  tripId: string;
  segmentId?: string;
  rejectedEditId?: string;
}

/** Returns a function that opens the editor for a segment of `type`. */
export function useOpenSegmentEditor(): (type: SegmentType, params: SegmentEditorParams) => void {
  const navigation = useNavigation();
  return (type, params) => {
    if (type === 'flight') navigation.navigate('FlightEditor', params);
    else navigation.navigate('SegmentEditor', { ...params, type });
  };
}
