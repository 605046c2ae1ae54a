import type { NavigatorScreenParams } from '@react-navigation/native';
import type { StackScreenProps } from '@react-navigation/stack';

import type { AlertParamList } from './groups/alertScreens';
import type { AuthParamList } from './groups/authScreens';
import type { BookingParamList, BookTabParams } from './groups/bookingScreens';
import type { FlightEditorParamList } from './groups/flightEditorScreens';
import type { MapParamList } from './groups/mapScreens';
import type { SegmentEditorParamList } from './groups/segmentEditorScreens';
import type { SettingsParamList } from './groups/settingsScreens';
import type { TripParamList } from './groups/tripScreens';

export type TabParamList = {
  Trips: undefined;
  Book: BookTabParams | undefined;
  More: undefined;
};

export type RootParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  SegmentDetail: { segmentId: string };
} & AlertParamList &
  AuthParamList &
  BookingParamList &
  FlightEditorParamList &
  MapParamList &
  SegmentEditorParamList &
  SettingsParamList &
  TripParamList;

export type ScreenProps<Name extends keyof RootParamList> = StackScreenProps<RootParamList, Name>;

type AppParamList = RootParamList;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- declaration merging
    interface RootParamList extends AppParamList {}
  }
}
