import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, ScrollView, View } from 'react-native';

import {
  sortOffers,
  type FlightSearch,
  type HotelSearch,
  type Offer,
  type OfferOrder,
} from '../../domain/booking/offers';
import { useOffers } from '../../hooks/booking/useOffers';
import { useIsOnline } from '../../hooks/useSyncStatus';
import { createStyles } from '../../theme';
import { Chip, Text, useContentStyle } from '../ui';
import { PriceChangedNotice } from './BookingNotices';
import { OfferCard } from './OfferCard';
import { OffersPlaceholder } from './OffersPlaceholder';
import { SearchSummary } from './SearchSummary';

const ORDERS: Record<OfferResultsProps['search']['kind'], OfferOrder[]> = {
  flight: ['cheapest', 'fastest', 'earliest'],
  hotel: ['cheapest', 'mostStars', 'mostCentral'],
};

const HIGHLIGHTS = ['cheapest', 'fastest'] as const;

interface OfferResultsProps {
  search: FlightSearch | HotelSearch;
  onEditSearch: () => void;
}

export function OfferResults({ search, onEditSearch }: OfferResultsProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const query = useOffers(search);
  const [order, setOrder] = useState<OfferOrder>('cheapest');
  const offerList = useIsOnline() ? query.data : undefined;
  const offers = offerList ? sortOffers(offerList, order) : [];
  const bestOffers = HIGHLIGHTS.map((best) => offerList && sortOffers(offerList, best)[0]);

  function renderOffer({ item: offer }: { item: Offer }): ReactElement | null {
    if (!offerList) return null;
    const { items, destination, isSample } = offerList;
    return (
      <OfferCard
        {...{ search, offer, destination, isSample }}
        artworkIndex={items.indexOf(offer)}
        highlight={items.length > 1 ? HIGHLIGHTS[bestOffers.indexOf(offer)] : undefined}
      />
    );
  }

  const header = (
    <View style={styles.header}>
      <SearchSummary search={search} onPress={onEditSearch} />
      <PriceChangedNotice search={search} />
      {offers.length > 0 && (
        <View style={styles.toolbar}>
          <ScrollView
            horizontal
            showsHorizontalScrollIndicator={false}
            role="radiogroup"
            aria-label={t('booking.order.label')}
            style={styles.orders}
            contentContainerStyle={styles.chips}
          >
            {ORDERS[search.kind].map((option) => (
              <Chip
                key={option}
                label={t(`booking.order.${option}`)}
                isSelected={option === order}
                onPress={() => setOrder(option)}
              />
            ))}
          </ScrollView>
          {offerList?.isSample && (
            <Text variant="footnote" color="textSecondary">
              {t(`booking.sample.${search.kind}`)}
            </Text>
          )}
        </View>
      )}
    </View>
  );

  return (
    <FlatList
      data={offers}
      renderItem={renderOffer}
      ListHeaderComponent={header}
      ListEmptyComponent={
        <OffersPlaceholder kind={search.kind} query={query} onEditSearch={onEditSearch} />
      }
      contentContainerStyle={useContentStyle()}
    />
  );
}

const useStyles = createStyles(({ spacing }) => ({
  header: { gap: spacing.md },
  toolbar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
    marginVertical: -spacing.xs,
  },
  // Chips that don't fit scroll up to the screen's edge.
  orders: { flexGrow: 0, flexShrink: 1, marginRight: -spacing.gutter },
  chips: { gap: spacing.sm, paddingRight: spacing.gutter },
}));
