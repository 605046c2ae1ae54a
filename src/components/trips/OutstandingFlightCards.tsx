import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { FlightSegment } from '../../domain/models';
import { listOutstandingFlights } from '../../domain/trips/activeTrips';
import { useFlightAccessibleName } from '../../hooks/useFlightAccessibleName';
import { useItinerary, useTrips } from '../../hooks/useItinerary';
import { useNow } from '../../hooks/useNow';
import { useSegmentTitle } from '../../hooks/useSegmentTitle';
import { createStyles } from '../../theme';
import { FlightSummary } from '../flights/FlightSummary';
import { Card, Divider, Text } from '../ui';

const OutstandingFlightCard = memo(function OutstandingFlightCard({
  segment,
}: {
  segment: FlightSegment;
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const title = useSegmentTitle(segment);
  const accessibleName = useFlightAccessibleName(segment);
  return (
    <Card
      aria-label={accessibleName}
      onPress={() => navigation.navigate('SegmentDetail', { segmentId: segment.id })}
      style={styles.card}
    >
      <View style={styles.heading}>
        <Text variant="overline" color="accent">
          {t('trips.sections.outstandingFlight')}
        </Text>
        <Text variant="heading">{title}</Text>
      </View>
      <Divider />
      <FlightSummary segment={segment} />
    </Card>
  );
});

/** A card for each flight that has not arrived although its trip is already past. */
export function OutstandingFlightCards(): ReactNode {
  const trips = useTrips();
  const segmentsByTripId = useItinerary((state) => state.segmentsByTripId);
  return listOutstandingFlights(trips, segmentsByTripId, useNow()).map((segment) => (
    <OutstandingFlightCard key={segment.id} segment={segment} />
  ));
}

const useStyles = createStyles(({ spacing, radii }) => ({
  card: { gap: spacing.md, borderRadius: radii.featuredCard },
  heading: { gap: spacing.xxs },
}));
