import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Booking } from '../../domain/models';
import { useTrip } from '../../hooks/useItinerary';
import { DetailRow, RowGroup } from '../ui';
import { OfferHeading } from './OfferHeading';
import { OfferItinerary } from './OfferItinerary';
import { TotalRow } from './TotalRow';

export function BookingSummary({ booking }: { booking: Booking }): ReactNode {
  const { t } = useTranslation();
  const trip = useTrip(booking.tripId ?? undefined);
  const { details, providerRef, travellerNames } = booking;
  return (
    <RowGroup>
      <OfferHeading details={details} />
      {providerRef && <DetailRow isCopyable label={t('booking.reference')} value={providerRef} />}
      <OfferItinerary details={details} />
      <DetailRow
        label={t('booking.travellers', { count: travellerNames.length })}
        value={travellerNames.join(', ')}
      />
      {trip && booking.state !== 'failed' && (
        <DetailRow label={t('booking.trip')} value={trip.title} />
      )}
      <TotalRow total={booking} />
    </RowGroup>
  );
}
