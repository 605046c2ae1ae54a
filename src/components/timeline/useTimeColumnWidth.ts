import { useWindowDimensions } from 'react-native';

import { useLocale } from '../../i18n/useLocale';
import { MAX_FONT_SCALE } from '../../theme';

const WIDTH_FOR_24_HOUR_CLOCK = 54;
const WIDTH_FOR_12_HOUR_CLOCK = 76;

/** Returns the width of the timeline's left column, which fits any time at the user's text size. */
export function useTimeColumnWidth(): number {
  const { uses24HourClock } = useLocale();
  const { fontScale } = useWindowDimensions();
  const width = uses24HourClock ? WIDTH_FOR_24_HOUR_CLOCK : WIDTH_FOR_12_HOUR_CLOCK;
  return width * Math.min(fontScale, MAX_FONT_SCALE);
}
