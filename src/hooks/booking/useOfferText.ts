import { useTranslation } from 'react-i18next';

import type { OfferDetails } from '../../domain/booking/offers';
import { countLocalDaysBetween, getLocalDate } from '../../domain/time';
import { joinDetails } from '../../i18n/format/joinDetails';
import { useFormat } from '../useFormat';

/** Describes an offer or booking: "Frankfurt to Lisbon", "Mon 10 May, 13:35 · 1 passenger". */
export function useOfferText(details: OfferDetails): { title: string; subtitle: string } {
  const { t } = useTranslation();
  const { formatDate, formatTime, formatDateRange } = useFormat();
  const formatDateTime = (at: string) =>
    t('booking.dateTime', { date: formatDate(at), time: formatTime(at) });
  const formatRange = (start: string, end: string) =>
    formatDateRange(getLocalDate(start), getLocalDate(end));

  switch (details.kind) {
    case 'flight': {
      const { outbound, inbound, passengerCount } = details;
      const cities = { from: outbound.depCity, to: outbound.arrCity };
      return {
        title: t(inbound ? 'booking.returnRoute' : 'booking.route', cities),
        subtitle: joinDetails(
          inbound
            ? formatRange(outbound.departureAt, inbound.departureAt)
            : formatDateTime(outbound.departureAt),
          t('booking.passengers', { count: passengerCount }),
        ),
      };
    }
    case 'hotel':
      return {
        title: details.name,
        subtitle: joinDetails(
          formatRange(details.checkInAt, details.checkOutAt),
          t('trips.nights', {
            count: countLocalDaysBetween(details.checkInAt, details.checkOutAt),
          }),
          t('booking.guests', { count: details.guestCount }),
        ),
      };
    case 'taxi':
      return {
        title: t('booking.route', { from: details.pickup.name, to: details.dropOff.name }),
        subtitle: joinDetails(
          formatDateTime(details.pickupAt),
          t('booking.passengers', { count: details.passengerCount }),
        ),
      };
  }
}
