import type { Endpoint } from '../map/segmentLocations';
import type { Segment } from '../models';
import {
  getLocalDate,
  getLocalTime,
  resolveWallTime,
  toEpochMs,
  type Timestamp,
  type WallTime,
} from '../time';
import type { SegmentValues } from './segmentValues';

export type TimeError = 'timeRequired' | 'skippedTime' | 'unknownTimeZone' | 'endBeforeStart';

export interface TimeContext {
  /** The zone of a location that has none of its own. */
  defaultTimeZone: string;
  savedSegment?: Segment;
}

export interface ResolvedTime {
  timestamp: Timestamp | null;
  timeZone: string;
  error: TimeError | null;
}

/** An unchanged wall time keeps its instant, even in the hour that occurs twice. */
function resolveTime(
  wallTime: WallTime,
  savedAt: Timestamp | null | undefined,
  savedTimeZone: string | null | undefined,
): ResolvedTime {
  const { date, time, timeZone } = wallTime;
  if (time === '') return { timestamp: null, timeZone, error: null };
  const isUnchanged =
    savedAt &&
    savedTimeZone === timeZone &&
    getLocalDate(savedAt) === date &&
    getLocalTime(savedAt) === time;
  if (isUnchanged) return { timestamp: savedAt, timeZone, error: null };
  return { ...resolveWallTime(wallTime), timeZone };
}

/** Reads each wall time in the zone of its location. The end is optional. */
export function resolveSegmentTimes(
  { start, end, hasEndLocation }: Pick<SegmentValues, Endpoint | 'hasEndLocation'>,
  { defaultTimeZone, savedSegment }: TimeContext,
): Record<Endpoint, ResolvedTime> {
  const startZone = start.location?.timeZone ?? defaultTimeZone;
  const endZone = (hasEndLocation && end.location?.timeZone) || startZone;
  const startTime = resolveTime(
    { date: start.date, time: start.time, timeZone: startZone },
    savedSegment?.startAt,
    savedSegment?.startTimeZone,
  );
  const endTime = resolveTime(
    { date: end.date, time: end.time, timeZone: endZone },
    savedSegment?.endAt,
    savedSegment?.endTimeZone,
  );
  const isEndBeforeStart =
    startTime.timestamp &&
    endTime.timestamp &&
    toEpochMs(endTime.timestamp) < toEpochMs(startTime.timestamp);
  return {
    start: start.time === '' ? { ...startTime, error: 'timeRequired' } : startTime,
    end: isEndBeforeStart ? { ...endTime, error: 'endBeforeStart' } : endTime,
  };
}
