import type { ReactNode } from 'react';

import { isFlightSegment } from '../../domain/models';
import type { TimelineRow } from '../../domain/timeline/timeline';
import { isOutsideTripDates, type TripDates } from '../../domain/trips/tripDates';
import { ConnectionRow } from './ConnectionRow';
import { DayHeading } from './DayHeading';
import { FlightEventCard } from './FlightEventCard';
import { GroundEventCard } from './GroundEventCard';
import { StayRow } from './StayRow';

/** Rows are rebuilt on every change, so each memoized view takes only primitives and records. */
export function TimelineRowView({ row, trip }: { row: TimelineRow; trip: TripDates }): ReactNode {
  switch (row.type) {
    case 'day':
      return (
        <DayHeading
          firstDate={row.firstDate}
          lastDate={row.lastDate}
          isOutsideTrip={isOutsideTripDates(row.firstDate, trip)}
        />
      );
    case 'stay':
      return <StayRow segment={row.segment} />;
    case 'connection':
      return <ConnectionRow {...row.connection} />;
    case 'event':
      return isFlightSegment(row.event.segment) ? (
        <FlightEventCard segment={row.event.segment} />
      ) : (
        <GroundEventCard {...row.event} />
      );
  }
}
