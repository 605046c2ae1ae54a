import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { FlightSearch, HotelSearch } from '../../domain/booking/offers';
import { useFormat } from '../../hooks/useFormat';
import { joinDetails } from '../../i18n/format/joinDetails';
import { createStyles } from '../../theme';
import { Card, Icon, Text } from '../ui';

function useSearchText(search: FlightSearch | HotelSearch): { title: string; subtitle: string } {
  const { t } = useTranslation();
  const { formatDate, formatDateRange } = useFormat();
  if (search.kind === 'hotel') {
    return {
      title: search.city.name,
      subtitle: joinDetails(
        formatDateRange(search.dates.startDate, search.dates.endDate),
        t('booking.guests', { count: search.guestCount }),
      ),
    };
  }
  const { origin, destination, departureDate, returnDate } = search;
  const cities = { from: origin.city, to: destination.city };
  return {
    title: t(returnDate ? 'booking.returnRoute' : 'booking.route', cities),
    subtitle: joinDetails(
      returnDate ? formatDateRange(departureDate, returnDate) : formatDate(departureDate),
      t('booking.passengers', { count: search.passengerCount }),
    ),
  };
}

interface SearchSummaryProps {
  search: FlightSearch | HotelSearch;
  onPress: () => void;
}

/** The search form, collapsed above its results. */
export function SearchSummary({ search, onPress }: SearchSummaryProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { title, subtitle } = useSearchText(search);
  return (
    <Card
      aria-label={[title, subtitle, t('booking.changeSearch')].join(', ')}
      onPress={onPress}
      style={styles.card}
    >
      <View style={styles.text}>
        <Text variant="subheading">{title}</Text>
        <Text variant="caption" color="textSecondary">
          {subtitle}
        </Text>
      </View>
      <Icon name="options-outline" size={22} color="accent" />
    </Card>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  text: { flex: 1 },
}));
