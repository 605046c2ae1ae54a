import { z } from 'zod';

/** The API's limits for the text fields of every segment type. */
export const SEGMENT_MAX_LENGTHS = { title: 200, bookingRef: 100, notes: 10_000 } as const;

/** Returns the schema of a field that is null until the user chooses a value. */
export function createRequiredSchema<Value>(message: string): z.ZodType<Value, Value | null> {
  return z.custom<Value | null>().refine((value): value is Value => value !== null, message);
}
