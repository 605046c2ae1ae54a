import { z } from 'zod';

import { getEndpointTimeZone, type Endpoint } from '../map/segmentLocations';
import type { SegmentDraft } from '../models';
import { formatNamedAddress, type AddressSelection } from '../search/selections';
import { SEGMENT_MAX_LENGTHS } from '../validation';
import { resolveSegmentTimes, type TimeContext, type TimeError } from './segmentTimes';
import {
  toSegmentValues,
  type EndpointValues,
  type GroundSegment,
  type GroundSegmentType,
  type SegmentValues,
} from './segmentValues';

export interface DraftContext extends TimeContext {
  type: GroundSegmentType;
  tripId: string;
  /** The title of a segment that the user did not name; null if a name is required. */
  defaultTitle: string | null;
}

export interface SegmentMessages {
  titleRequired: string;
  getTooLongMessage: (maxLength: number) => string;
  getTimeMessage: (error: TimeError) => string;
}

/** A business's name is part of the address, unless the segment is that business. */
export function formatSegmentAddress(
  location: AddressSelection,
  { type, title }: Pick<SegmentDraft, 'type' | 'title'>,
): string {
  return type === 'hotel' || location.name === title
    ? location.address
    : formatNamedAddress(location);
}

/** Returns null if a time in `values` has an error. */
function createSegmentDraft(values: SegmentValues, context: DraftContext): SegmentDraft | null {
  const times = resolveSegmentTimes(values, context);
  if (!times.start.timestamp || times.end.error) return null;
  const title = values.title || (context.defaultTitle ?? '');
  const start = values.start.location;
  const end = values.hasEndLocation ? values.end.location : null;
  const formatAddress = (location: AddressSelection | null) =>
    (location && formatSegmentAddress(location, { type: context.type, title })) || null;
  return {
    id: context.savedSegment?.id,
    tripId: context.tripId,
    type: context.type,
    title,
    startAt: times.start.timestamp,
    startTimeZone: times.start.timeZone,
    endAt: times.end.timestamp,
    endTimeZone: times.end.timestamp ? times.end.timeZone : null,
    address: formatAddress(start),
    lat: start?.coordinates?.lat ?? null,
    lng: start?.coordinates?.lng ?? null,
    isPinManual: start?.isPinManual ?? false,
    endAddress: formatAddress(end),
    endLat: end?.coordinates?.lat ?? null,
    endLng: end?.coordinates?.lng ?? null,
    isEndPinManual: end?.isPinManual ?? false,
    bookingRef: values.bookingRef || null,
    notes: values.notes || null,
    flight: null,
  };
}

/** Validates the editor's values and converts them to a draft. */
export function createSegmentSchema(
  context: DraftContext,
  messages: SegmentMessages,
): z.ZodType<SegmentDraft, SegmentValues> {
  const createTextSchema = (maxLength: number) =>
    z.string().trim().max(maxLength, messages.getTooLongMessage(maxLength));
  return z
    .object({
      title: createTextSchema(SEGMENT_MAX_LENGTHS.title).min(
        context.defaultTitle === null ? 1 : 0,
        messages.titleRequired,
      ),
      start: z.custom<EndpointValues>(),
      end: z.custom<EndpointValues>(),
      hasEndLocation: z.boolean(),
      bookingRef: createTextSchema(SEGMENT_MAX_LENGTHS.bookingRef),
      notes: createTextSchema(SEGMENT_MAX_LENGTHS.notes),
    })
    .superRefine((values, refinement) => {
      for (const [endpoint, { error }] of Object.entries(resolveSegmentTimes(values, context))) {
        if (!error) continue;
        const message = messages.getTimeMessage(error);
        refinement.addIssue({ code: 'custom', path: [endpoint, 'time'], message });
      }
    })
    .transform((values) => createSegmentDraft(values, context) ?? z.NEVER);
}

/**
 * Returns `segment` with `location` at `endpoint`. The wall times move to the location's zone,
 * unless they would be invalid there.
 */
export function relocateSegment(
  segment: GroundSegment,
  endpoint: Endpoint,
  location: AddressSelection,
): SegmentDraft {
  const values = toSegmentValues(segment);
  const context: DraftContext = {
    type: segment.type,
    tripId: segment.tripId,
    defaultTitle: null,
    defaultTimeZone: segment.startTimeZone,
    savedSegment: segment,
  };
  const createDraft = (timeZone: string | null) =>
    createSegmentDraft(
      { ...values, [endpoint]: { ...values[endpoint], location: { ...location, timeZone } } },
      context,
    );
  const savedTimeZone = getEndpointTimeZone(segment, endpoint);
  return createDraft(location.timeZone ?? savedTimeZone) ?? createDraft(savedTimeZone) ?? segment;
}
