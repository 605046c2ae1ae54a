import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import hotelArtwork from '../../../assets/activities/hotel.webp';
import type { HotelDetails } from '../../domain/booking/offers';
import { calculateDistanceMeters, type Coordinates } from '../../domain/map/geometry';
import type { Money } from '../../domain/money';
import { countLocalDaysBetween } from '../../domain/time';
import { useFormat } from '../../hooks/useFormat';
import { joinDetails } from '../../i18n/format/joinDetails';
import { createStyles } from '../../theme';
import { Card, Icon, Text } from '../ui';
import { OfferPrice } from './OfferPrice';

const ARTWORK_POSITIONS = ['center', 'right', 'left'] as const;

interface HotelOfferCardProps {
  hotel: HotelDetails;
  price: Money;
  cityCenter: Coordinates;
  /** Offers have no photographs, so neighbouring cards show different parts of one illustration. */
  artworkIndex: number;
  onPress: () => void;
}

export function HotelOfferCard({
  hotel,
  price,
  cityCenter,
  artworkIndex,
  onPress,
}: HotelOfferCardProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatDistance } = useFormat();
  const distance = formatDistance(calculateDistanceMeters(cityCenter, hotel));
  const nightCount = countLocalDaysBetween(hotel.checkInAt, hotel.checkOutAt);
  return (
    <Card padding="compact" onPress={onPress} style={styles.card}>
      <View style={styles.artwork}>
        <Image
          source={hotelArtwork}
          contentPosition={ARTWORK_POSITIONS[artworkIndex % ARTWORK_POSITIONS.length]}
          accessibilityLabel=""
          style={StyleSheet.absoluteFill}
        />
      </View>
      <View style={styles.text}>
        <Text variant="subheading">{hotel.name}</Text>
        <View style={styles.rating}>
          <View
            role="img"
            aria-label={t('booking.stars', { count: hotel.starCount })}
            style={styles.stars}
          >
            {Array.from({ length: hotel.starCount }, (_, index) => (
              <Icon key={index} name="star" size={12} color="warning" />
            ))}
          </View>
          <Text variant="footnote" color="textSecondary">
            {t('booking.fromCenter', { distance })}
          </Text>
        </View>
        <Text variant="footnote" color="textSecondary">
          {joinDetails(...hotel.amenities.map((amenity) => t(`booking.amenity.${amenity}`)))}
        </Text>
        <View style={styles.priceRow}>
          <Text variant="footnote" color="textSecondary">
            {t('booking.stayTotal', { count: nightCount })}
          </Text>
          <OfferPrice price={price} />
        </View>
      </View>
    </Card>
  );
}

const useStyles = createStyles(({ spacing, radii }) => ({
  card: { flexDirection: 'row', gap: spacing.md },
  artwork: { width: '27%', overflow: 'hidden', borderRadius: radii.field },
  text: { flex: 1, gap: spacing.xs, paddingRight: spacing.xs },
  rating: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  stars: { flexDirection: 'row', gap: 1 },
  priceRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    marginTop: spacing.xs,
  },
}));
