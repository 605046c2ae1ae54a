import { Stack } from '../stack';

export type MapParamList = {
  TripMap: {
    tripId: string;
    segmentId?: string;
    endpoint?: 'start' | 'end';
    suggestion?: { title: string; lat: number; lng: number };
  };
  Route: {
    tripId: string;
    segmentId?: string;
    endpoint?: 'start' | 'end';
    suggestion?: { title: string; lat: number; lng: number };
  };
  DriverAddress: { segmentId: string; endpoint?: 'start' | 'end' };
};

export const mapScreens = <Stack.Group>{null}</Stack.Group>;
