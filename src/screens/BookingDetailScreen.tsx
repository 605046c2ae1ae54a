import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BookingSummary } from '../components/booking/BookingSummary';
import { CancelledBookingBanner } from '../components/booking/CancelledBookingBanner';
import {
  FailedPaymentBanner,
  PendingPaymentBanner,
} from '../components/booking/PaymentStatusBanner';
import { Banner, Button, ScreenHeader, ScrollScreen, Text } from '../components/ui';
import type { Booking } from '../domain/models';
import { toDeviceTimestamp } from '../domain/time';
import { useFormat } from '../hooks/useFormat';
import { useItinerary, useSegment } from '../hooks/useItinerary';
import type { ScreenProps } from '../navigation/params';

function BookingStateBanner({ booking }: { booking: Booking }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  switch (booking.state) {
    case 'pending':
      return <PendingPaymentBanner />;
    case 'failed':
      return <FailedPaymentBanner failureCode={booking.failureCode} />;
    case 'cancelled':
      return <CancelledBookingBanner />;
    case 'paid': {
      const date = formatDate(toDeviceTimestamp(booking.createdAt), 'shortWithYear');
      return (
        <Banner
          tone="success"
          icon="checkmark-circle"
          title={t('booking.detail.paidOn', { date })}
        />
      );
    }
  }
}

export function BookingDetailScreen({
  navigation,
  route,
}: ScreenProps<'BookingDetail'>): ReactNode {
  const { t } = useTranslation();
  const booking = useItinerary(({ records }) => records.bookings[route.params.bookingId]);
  const segment = useSegment(booking?.segmentId ?? undefined);
  return (
    <ScrollScreen header={<ScreenHeader title={t('booking.detail.title')} />}>
      {booking && <BookingStateBanner booking={booking} />}
      {booking && <BookingSummary booking={booking} />}
      {segment && (
        <Button
          label={t('booking.viewInTrip')}
          onPress={() => navigation.navigate('TripDetail', { tripId: segment.tripId })}
        />
      )}
      {booking?.state === 'failed' && (
        <Button
          label={t('common.retry')}
          onPress={() => navigation.popTo('Tabs', { screen: 'Book' })}
        />
      )}
      {booking?.state === 'paid' && (
        <Text variant="caption" color="textSecondary" align="center">
          {segment ? t('booking.detail.howToCancel') : t('booking.detail.removedFromTrip')}
        </Text>
      )}
    </ScrollScreen>
  );
}
