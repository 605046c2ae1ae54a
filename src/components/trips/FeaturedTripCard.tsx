import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { View } from 'react-native';

import type { Trip } from '../../domain/models';
import { useTripSummary } from '../../hooks/useTripSummary';
import { createStyles } from '../../theme';
import { PendingEditBadge } from '../sync/PendingEditBadge';
import { Card, Text, Touchable } from '../ui';
import { CoverCaption } from './CoverCaption';
import { DetailLine } from './DetailLine';
import { NextEventPanel } from './NextEventPanel';
import { TripCover } from './TripCover';
import { TripProgressBadge } from './TripProgressBadge';

export const FEATURED_COVER_HEIGHT = 204;

/** The current or next trip, at the top of Trips. */
export const FeaturedTripCard = memo(function FeaturedTripCard({ trip }: { trip: Trip }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const summary = useTripSummary(trip);
  return (
    <Card padding="none" style={styles.card}>
      <Touchable onPress={() => navigation.navigate('TripDetail', { tripId: trip.id })}>
        <TripCover trip={trip} style={styles.cover}>
          <CoverCaption>
            <Text variant="title" color="onImage" numberOfLines={2}>
              {trip.title}
            </Text>
            <DetailLine details={summary} color="onImage" />
          </CoverCaption>
          <View style={styles.badges}>
            <TripProgressBadge trip={trip} />
            <PendingEditBadge recordId={trip.id} />
          </View>
        </TripCover>
      </Touchable>
      <NextEventPanel tripId={trip.id} />
    </Card>
  );
});

const useStyles = createStyles(({ spacing, radii, scheme, elevation }) => ({
  card: { borderRadius: radii.featuredCard, ...(scheme === 'dark' && elevation.floating) },
  cover: {
    minHeight: FEATURED_COVER_HEIGHT,
    // Reversed, so that a screen reader starts with the title.
    flexDirection: 'column-reverse',
    justifyContent: 'space-between',
    gap: spacing.xxl,
    borderTopLeftRadius: radii.featuredCard,
    borderTopRightRadius: radii.featuredCard,
  },
  badges: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: spacing.xs,
    padding: spacing.md + spacing.xxs,
  },
}));
