import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';

import type { OfferSelection } from '../../hooks/booking/useCheckout';
import { FlightOfferCard } from './FlightOfferCard';
import { HotelOfferCard } from './HotelOfferCard';
import { TaxiOfferCard } from './TaxiOfferCard';

interface OfferCardProps extends OfferSelection {
  artworkIndex?: number;
  highlight?: 'cheapest' | 'fastest';
}

/** A search result of any kind. It opens Checkout. */
export const OfferCard = memo(function OfferCard({
  artworkIndex = 0,
  highlight,
  ...selection
}: OfferCardProps): ReactNode {
  const navigation = useNavigation();
  const { details } = selection.offer;
  const cardProps = {
    price: selection.offer,
    onPress: () => navigation.navigate('Checkout', selection),
  };
  switch (details.kind) {
    case 'flight':
      return <FlightOfferCard flight={details} highlight={highlight} {...cardProps} />;
    case 'hotel':
      return (
        <HotelOfferCard
          hotel={details}
          cityCenter={selection.destination}
          artworkIndex={artworkIndex}
          {...cardProps}
        />
      );
    case 'taxi':
      return <TaxiOfferCard taxi={details} {...cardProps} />;
  }
});
