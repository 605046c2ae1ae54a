import { useNavigation } from '@react-navigation/native';
import { Image, type ImageProps } from 'expo-image';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import boat from '../../../assets/activities/boat.webp';
import food from '../../../assets/activities/food.webp';
import market from '../../../assets/activities/market.webp';
import museum from '../../../assets/activities/museum.webp';
import nightlife from '../../../assets/activities/nightlife.webp';
import park from '../../../assets/activities/park.webp';
import taxi from '../../../assets/activities/taxi.webp';
import viewpoint from '../../../assets/activities/viewpoint.webp';
import type { Schemas } from '../../domain/models';
import { useFormat } from '../../hooks/useFormat';
import { useFormatMoney } from '../../hooks/useFormatMoney';
import { joinDetails, preventWrapping } from '../../i18n/format/joinDetails';
import { createStyles } from '../../theme';
import { Card, Text } from '../ui';

export const SUGGESTION_CARD_WIDTH = 168;

const ARTWORK: Record<Schemas['ArtworkUrl'], ImageProps['source']> = {
  'artwork:boat': boat,
  'artwork:food': food,
  'artwork:market': market,
  'artwork:museum': museum,
  'artwork:nightlife': nightlife,
  'artwork:park': park,
  'artwork:taxi': taxi,
  'artwork:viewpoint': viewpoint,
};

interface SuggestionCardProps {
  tripId: string;
  suggestion: Schemas['Suggestion'];
}

/** A sight opens on the trip's map; a ride opens Taxi Booking. */
export function SuggestionCard({ tripId, suggestion }: SuggestionCardProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { formatDistance } = useFormat();
  const formatMoney = useFormatMoney();
  const { title, lat, lng, ride, priceHint } = suggestion;

  function openSuggestion(): void {
    if (ride) navigation.navigate('TaxiBooking', { tripId, ...ride });
    else navigation.navigate('TripMap', { tripId, suggestion: { title, lat, lng } });
  }

  const price =
    priceHint &&
    (priceHint.amountMinor === 0
      ? t('destinations.free')
      : t('destinations.approximatePrice', {
          price: formatMoney(priceHint, { omitsZeroFraction: true }),
        }));

  return (
    <Card padding="none" onPress={openSuggestion} style={styles.card}>
      <Image source={ARTWORK[suggestion.imageUrl]} accessibilityLabel="" style={styles.image} />
      <View style={styles.text}>
        <Text variant="label" numberOfLines={3}>
          {ride ? t('destinations.taxiTo', { name: title }) : title}
        </Text>
        <Text variant="footnote" color="textSecondary">
          {joinDetails(formatDistance(suggestion.distanceMeters), price && preventWrapping(price))}
        </Text>
      </View>
    </Card>
  );
}

const useStyles = createStyles(({ spacing, radii }) => ({
  card: { width: SUGGESTION_CARD_WIDTH },
  image: { height: 108, borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  text: { gap: spacing.xxs, padding: spacing.md },
}));
