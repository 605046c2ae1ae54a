import { isOperatingFlight } from '../flights/flightPhase';
import type { Segment } from '../models';
import { addDays, getLocalDate, type LocalDate } from '../time';
import { findConnection, type Connection } from './connections';
import { listTimelineEvents } from './eventOrder';
import type { TimelineEvent } from './events';

export type TimelineRow = { key: string } & (
  | { type: 'day'; firstDate: LocalDate; lastDate: LocalDate }
  | { type: 'event'; event: TimelineEvent }
  | { type: 'stay'; segment: Segment }
  | { type: 'connection'; connection: Connection }
);

/** Covers the days between two listed dates with one heading and the hotels stayed at. */
function createStayRows(
  hotels: readonly Segment[],
  previousDate: LocalDate,
  nextDate: LocalDate,
  key: string,
): TimelineRow[] {
  const firstDate = addDays(previousDate, 1);
  const lastDate = addDays(nextDate, -1);
  if (lastDate < firstDate) return [];
  const stayRows = hotels
    .filter(
      ({ startAt, endAt }) =>
        getLocalDate(startAt) < firstDate && endAt && getLocalDate(endAt) > lastDate,
    )
    .map((segment): TimelineRow => ({ type: 'stay', key: `stay:${segment.id}:${key}`, segment }));
  if (stayRows.length === 0) return [];
  return [{ type: 'day', key: `stayDays:${key}`, firstDate, lastDate }, ...stayRows];
}

/**
 * Returns the rows of a trip's timeline. Events are ordered by instant and headed by their local
 * date, so a flight eastwards over the date line is followed by an earlier date.
 */
export function buildTimeline(segments: readonly Segment[]): TimelineRow[] {
  const events = listTimelineEvents(segments);
  const hotels = segments.filter(({ type }) => type === 'hotel');
  const connections = events.map(({ segment }, index) =>
    isOperatingFlight(segment) ? findConnection(segment, events.slice(index + 1)) : null,
  );

  return events.flatMap((event, index) => {
    const { date, kind, segment } = event;
    const key = `${kind}:${segment.id}`;
    const previousDate = events[index - 1]?.date;
    const rows: TimelineRow[] = [];
    if (date !== previousDate) {
      if (previousDate) rows.push(...createStayRows(hotels, previousDate, date, key));
      rows.push({ type: 'day', key: `day:${key}`, firstDate: date, lastDate: date });
    }

    // A transfer precedes its taxi or car, even on the next day; a layover follows its flight.
    const incomingConnection = connections[index - 1];
    const outgoingConnection = connections[index];
    if (incomingConnection?.kind === 'transfer') {
      rows.push({ type: 'connection', key: `transfer:${key}`, connection: incomingConnection });
    }
    rows.push({ type: 'event', key, event });
    if (outgoingConnection?.kind === 'layover') {
      rows.push({ type: 'connection', key: `layover:${key}`, connection: outgoingConnection });
    }
    return rows;
  });
}
