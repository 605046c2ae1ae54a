import type { LinkingOptions } from '@react-navigation/native';

import type { RootParamList } from './params';

/** A link opens its screen above the tabs, so that Back leads to Trips. */
export const linking: LinkingOptions<RootParamList> = {
  prefixes: ['gatefold://'],
  config: {
    initialRouteName: 'Tabs',
    screens: {
      Tabs: { screens: { Trips: '', Book: 'book', More: 'more' } },
      TripDetail: 'trips/:tripId',
      SegmentDetail: 'segments/:segmentId',
    },
  },
};
