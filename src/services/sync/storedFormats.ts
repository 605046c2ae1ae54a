import { z, type ZodType } from 'zod';

import type { Edit } from '../../domain/sync/edits';
import type { CollectionName, RecordTypes } from '../../domain/sync/records';
import { defineFormat } from '../storage';

const id = z.string();
const instant = z.iso.datetime({ offset: true });
const date = z.iso.date();

const tripFields = z.object({
  id,
  title: z.string(),
  startDate: date,
  endDate: date,
  updatedAt: instant,
});

const segmentFields = z.object({
  id,
  tripId: id,
  type: z.string(),
  title: z.string(),
  startAt: z.string(),
  updatedAt: instant,
  flight: z.object({ status: z.string() }).nullable(),
});

export const RECORD_FORMATS: { [Name in CollectionName]: ZodType<RecordTypes[Name]> } = {
  trips: defineFormat(tripFields),
  segments: defineFormat(segmentFields),
  notifications: defineFormat(z.object({ id, segmentId: id, kind: z.string(), key: z.string() })),
  bookings: defineFormat(z.object({ id, state: z.string() })),
};

const editFields = z.object({
  id,
  sequence: z.number(),
  operation: z.enum(['create', 'update', 'delete']),
  rejection: z.object({ reason: z.string(), code: z.string() }).nullable(),
});

export const EDIT_FORMAT = defineFormat<Edit>(
  z.discriminatedUnion('recordType', [
    editFields.extend({ recordType: z.literal('trip'), record: tripFields }),
    editFields.extend({ recordType: z.literal('segment'), record: segmentFields }),
  ]),
);

export const CHECKPOINT_FORMAT = z.object({
  /** Null if the cache is incomplete, so that the next pull asks for everything. */
  cursor: z.string().nullable(),
  lastSyncedAt: z.number().nullable(),
  /** The server's clock minus the device's. */
  clockOffsetMs: z.number(),
});

export type Checkpoint = z.infer<typeof CHECKPOINT_FORMAT>;
