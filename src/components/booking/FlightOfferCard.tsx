import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { listFlightLegs, type FlightDetails } from '../../domain/booking/offers';
import type { Money } from '../../domain/money';
import { useLocale } from '../../i18n/useLocale';
import { createStyles } from '../../theme';
import { Badge, Card, Text } from '../ui';
import { FlightLegRow } from './FlightLegRow';
import { OfferPrice } from './OfferPrice';

// A leg that is narrower than this moves the price to a line of its own.
const MIN_LEG_WIDTH = 222;
const MIN_12_HOUR_LEG_WIDTH = 290;

interface FlightOfferCardProps {
  flight: FlightDetails;
  price: Money;
  highlight?: 'cheapest' | 'fastest';
  onPress: () => void;
}

export function FlightOfferCard({
  flight,
  price,
  highlight,
  onPress,
}: FlightOfferCardProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const legWidth = useLocale().uses24HourClock ? MIN_LEG_WIDTH : MIN_12_HOUR_LEG_WIDTH;
  const legs = listFlightLegs(flight);
  const carrierNames = [...new Set(legs.map((leg) => leg.carrierName))];
  return (
    <Card onPress={onPress} style={styles.card}>
      <View style={styles.carrier}>
        <View aria-hidden style={styles.carrierCode}>
          <Text variant="footnoteStrong">{flight.outbound.carrierCode}</Text>
        </View>
        <Text variant="caption" color="textSecondary" numberOfLines={1} style={styles.carrierName}>
          {carrierNames.join(', ')}
        </Text>
        {highlight && (
          <Badge
            label={t(`booking.order.${highlight}`)}
            tone={highlight === 'cheapest' ? 'success' : 'hotel'}
          />
        )}
      </View>
      <View style={styles.itinerary}>
        <View style={[styles.legs, { flexBasis: legWidth * fontScale }]}>
          {legs.map((leg) => (
            <FlightLegRow key={leg.departureAt} leg={leg} />
          ))}
        </View>
        <OfferPrice
          price={price}
          caption={flight.passengerCount > 1 ? t('booking.total') : undefined}
        />
      </View>
    </Card>
  );
}

const useStyles = createStyles(({ colors, spacing, radii }) => ({
  card: { gap: spacing.sm },
  carrier: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  carrierCode: {
    minWidth: 30,
    minHeight: 30,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.small,
    backgroundColor: colors.surfaceMuted,
  },
  carrierName: { flex: 1 },
  itinerary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.xl,
    rowGap: spacing.xs,
  },
  legs: { flexGrow: 1, flexShrink: 1, gap: spacing.md },
}));
