import { toCoordinates } from '../map/geometry';
import { getEndpointTimeZone, type Endpoint } from '../map/segmentLocations';
import { getScheduledEndAt, type Segment, type SegmentType } from '../models';
import type { AddressSelection } from '../search/selections';
import {
  addDays,
  countDaysBetween,
  getLocalDate,
  getLocalTime,
  type LocalDate,
  type LocalTime,
} from '../time';
import type { TripDates } from '../trips/tripDates';

export type GroundSegmentType = Exclude<SegmentType, 'flight'>;

export type GroundSegment = Segment & { type: GroundSegmentType };

export function isGroundSegment(segment: Segment): segment is GroundSegment {
  return segment.type !== 'flight';
}

export interface EndpointValues {
  location: AddressSelection | null;
  date: LocalDate;
  /** Empty while no time is chosen. */
  time: LocalTime;
}

export interface SegmentValues {
  title: string;
  start: EndpointValues;
  end: EndpointValues;
  /** False if the segment ends where it starts; `end.location` is then ignored. */
  hasEndLocation: boolean;
  bookingRef: string;
  notes: string;
}

const DEFAULT_TIMES: Record<GroundSegmentType, Record<Endpoint, LocalTime>> = {
  hotel: { start: '15:00', end: '11:00' },
  car: { start: '10:00', end: '18:00' },
  taxi: { start: '', end: '' },
};

export function createSegmentValues(
  type: GroundSegmentType,
  { startDate, endDate }: TripDates,
): SegmentValues {
  return {
    title: '',
    start: { location: null, date: startDate, time: DEFAULT_TIMES[type].start },
    end: { location: null, date: endDate, time: DEFAULT_TIMES[type].end },
    hasEndLocation: type === 'taxi',
    bookingRef: '',
    notes: '',
  };
}

export function getSavedLocation(segment: Segment, endpoint: Endpoint): AddressSelection | null {
  const isStart = endpoint === 'start';
  const address = isStart ? segment.address : segment.endAddress;
  const coordinates = isStart
    ? toCoordinates(segment.lat, segment.lng)
    : toCoordinates(segment.endLat, segment.endLng);
  if (!address && !coordinates) return null;
  return {
    name: null,
    address: address ?? '',
    coordinates,
    timeZone: getEndpointTimeZone(segment, endpoint),
    isPinManual: isStart ? segment.isPinManual : segment.isEndPinManual,
  };
}

export function toSegmentValues(segment: Segment): SegmentValues {
  const { startAt, endAt } = segment;
  const endLocation = getSavedLocation(segment, 'end');
  return {
    title: segment.title,
    start: {
      location: getSavedLocation(segment, 'start'),
      date: getLocalDate(startAt),
      time: getLocalTime(startAt),
    },
    end: {
      location: endLocation,
      date: getLocalDate(getScheduledEndAt(segment)),
      time: endAt ? getLocalTime(endAt) : '',
    },
    hasEndLocation: segment.type === 'taxi' || endLocation !== null,
    bookingRef: segment.bookingRef ?? '',
    notes: segment.notes ?? '',
  };
}

/** Returns the end date after the start has moved to `startDate`. */
export function adjustEndDate(
  { start, end }: Pick<SegmentValues, Endpoint>,
  startDate: LocalDate,
): LocalDate {
  const dayCount = Math.max(countDaysBetween(start.date, end.date), 0);
  // An end that still follows the start stays, unless the two were on one day and so move together.
  return dayCount > 0 && end.date > startDate ? end.date : addDays(startDate, dayCount);
}
