import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';

import type { Segment } from '../domain/models';

/**
 * Returns "Frankfurt to Lisbon" for a flight, "Taxi to Hotel Azulejo" for a taxi that is titled
 * with its drop-off, as a booked one is, and the user's title for any other segment.
 */
export function getSegmentTitle(t: TFunction, segment: Segment): string {
  const { type, flight, title, endAddress } = segment;
  if (flight) return t('flights.route', { origin: flight.depCity, destination: flight.arrCity });
  const isTitledWithDropOff = type === 'taxi' && endAddress?.startsWith(title);
  return isTitledWithDropOff ? t('destinations.taxiTo', { name: title }) : title;
}

export function useSegmentTitle(segment: Segment): string {
  return getSegmentTitle(useTranslation().t, segment);
}
