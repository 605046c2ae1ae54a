import { TripDetailScreen } from '../../screens/TripDetailScreen';
import { TripEditorScreen } from '../../screens/TripEditorScreen';
import { Stack } from '../stack';

export type TripParamList = {
  /** `isAddingItem` opens the screen with the "Add item" picker shown. */
  TripDetail: { tripId: string; isAddingItem?: boolean };
  TripEditor: { tripId?: string; rejectedEditId?: string } | undefined;
};

export const tripScreens = (
  <Stack.Group>
    <Stack.Screen name="TripDetail" component={TripDetailScreen} />
    <Stack.Screen name="TripEditor" component={TripEditorScreen} />
  </Stack.Group>
);
