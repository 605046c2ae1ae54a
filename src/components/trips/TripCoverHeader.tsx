import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Trip } from '../../domain/models';
import { getMinutesAheadOfDevice } from '../../domain/time';
import { useFormat } from '../../hooks/useFormat';
import { useClockSelector } from '../../hooks/useNow';
import { useTripSummary } from '../../hooks/useTripSummary';
import { createStyles } from '../../theme';
import { PendingEditBadge } from '../sync/PendingEditBadge';
import { Text } from '../ui';
import { CoverCaption } from './CoverCaption';
import { DetailLine } from './DetailLine';
import { TripCover } from './TripCover';
import { TripProgressBadge } from './TripProgressBadge';

const HEIGHT_BELOW_STATUS_BAR = 268;

export function useCoverHeaderHeight(): number {
  return useSafeAreaInsets().top + HEIGHT_BELOW_STATUS_BAR;
}

/** Returns "1 h behind you", or null if the destination's time is the user's or unknown. */
function useTimeDifferenceText({ destinationTimeZone, startDate }: Trip): string | null {
  const { t } = useTranslation();
  const { formatDuration } = useFormat();
  // An upcoming trip shows the difference on its first day, which daylight saving may change.
  const minutesAhead = useClockSelector((now) =>
    destinationTimeZone
      ? getMinutesAheadOfDevice(
          Math.max(now, Date.parse(`${startDate}T12:00:00Z`)),
          destinationTimeZone,
        )
      : null,
  );
  if (!minutesAhead) return null;
  const duration = formatDuration(Math.abs(minutesAhead));
  return minutesAhead > 0
    ? t('trips.detail.ahead', { duration })
    : t('trips.detail.behind', { duration });
}

/** The hero of Trip Detail. A past trip has no countdown and no time difference. */
export function TripCoverHeader({ trip, isPast }: { trip: Trip; isPast: boolean }): ReactNode {
  const styles = useStyles();
  const minHeight = useCoverHeaderHeight();
  const summary = useTripSummary(trip);
  const timeDifference = useTimeDifferenceText(trip);
  return (
    <TripCover trip={trip} style={[styles.cover, { minHeight, paddingTop: minHeight / 2 }]}>
      <View style={styles.badges}>
        {!isPast && <TripProgressBadge trip={trip} />}
        <PendingEditBadge recordId={trip.id} />
      </View>
      <CoverCaption>
        <Text role="heading" variant="title" color="onImage">
          {trip.title}
        </Text>
        <DetailLine
          details={timeDifference && !isPast ? [...summary, timeDifference] : summary}
          color="onImage"
        />
        <View style={styles.sheetEdge} />
      </CoverCaption>
    </TripCover>
  );
}

const useStyles = createStyles(({ colors, spacing, radii }) => ({
  cover: { justifyContent: 'flex-end' },
  badges: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.xs,
    marginHorizontal: spacing.gutter,
    marginBottom: spacing.xs,
    zIndex: 1,
  },
  sheetEdge: {
    height: radii.sheet,
    marginTop: spacing.lg,
    marginHorizontal: -spacing.lg,
    marginBottom: -(spacing.md + spacing.xxs),
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.background,
  },
}));
