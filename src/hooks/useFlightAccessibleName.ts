import { useTranslation } from 'react-i18next';

import { formatFlightCode } from '../domain/flights/airlines';
import { getArrivalAt, getDepartureAt, isCancelledFlight } from '../domain/flights/flightPhase';
import type { FlightSegment } from '../domain/models';
import { useFlightStatusLabel } from './useFlightStatusLabel';
import { useFormat } from './useFormat';
import { getSegmentTitle } from './useSegmentTitle';
import { useHasPendingEdit } from './useSyncStatus';

/** Returns the one sentence that a screen reader speaks for a flight's card. */
export function useFlightAccessibleName(segment: FlightSegment): string {
  const { t } = useTranslation();
  const { formatDate, formatFlightTime, formatTime } = useFormat();
  const statusLabel = useFlightStatusLabel(segment);
  const hasPendingEdit = useHasPendingEdit(segment.id);
  const { flight } = segment;
  const departureAt = getDepartureAt(segment);
  const values = {
    flight: formatFlightCode(flight),
    route: getSegmentTitle(t, segment),
    date: formatDate(departureAt, 'long'),
  };
  if (isCancelledFlight(segment)) return t('flights.card.cancelled', values);

  const summary = t('flights.card.summary', {
    ...values,
    departureTime: formatTime(departureAt),
    arrivalTime: formatFlightTime(getArrivalAt(segment), departureAt),
  });
  const details = [
    statusLabel?.label,
    flight.terminal && t('flights.terminal', { terminal: flight.terminal }),
    flight.gate && t('flights.gate', { gate: flight.gate }),
    flight.waitlisted && t('flights.waitlisted'),
    hasPendingEdit && t('sync.pending'),
  ];
  return [summary, ...details].filter(Boolean).join(', ');
}
