import { useMemo } from 'react';

import type { Segment } from '../domain/models';
import { listTimelineEvents } from '../domain/timeline/eventOrder';
import type { TimelineEvent } from '../domain/timeline/events';
import { findNextEventIndex } from '../domain/timeline/nextEvent';
import { useClockSelector } from './useNow';

/** Returns the event that is under way or next; a tick re-renders only when that changes. */
export function useNextEvent(segments: readonly Segment[]): TimelineEvent | undefined {
  const events = useMemo(() => listTimelineEvents(segments), [segments]);
  return events[useClockSelector((now) => findNextEventIndex(events, now))];
}
