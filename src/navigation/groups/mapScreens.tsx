import type { Endpoint } from '../../domain/map/segmentLocations';
import type { TripMapTarget } from '../../domain/map/tripMapOpening';
import { DriverAddressScreen } from '../../screens/DriverAddressScreen';
import { RouteScreen } from '../../screens/RouteScreen';
import { TripMapScreen } from '../../screens/TripMapScreen';
import { Stack } from '../stack';

export type MapParamList = {
  TripMap: { tripId: string } & TripMapTarget;
  Route: { tripId: string } & TripMapTarget;
  DriverAddress: { segmentId: string; endpoint?: Endpoint };
};

export const mapScreens = (
  <Stack.Group>
    <Stack.Screen name="TripMap" component={TripMapScreen} />
    <Stack.Screen name="Route" component={RouteScreen} />
    <Stack.Screen name="DriverAddress" component={DriverAddressScreen} />
  </Stack.Group>
);
