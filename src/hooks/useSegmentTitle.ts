import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';

import type { Segment } from '../domain/models';

/** Returns "Frankfurt to Lisbon" for a flight, and the user's title for any other segment. */
export function getSegmentTitle(t: TFunction, { flight, title }: Segment): string {
  return flight
    ? t('flights.route', { origin: flight.depCity, destination: flight.arrCity })
    : title;
}

export function useSegmentTitle(segment: Segment): string {
  return getSegmentTitle(useTranslation().t, segment);
}
