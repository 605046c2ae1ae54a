import type { TFunction } from 'i18next';
import { z } from 'zod';

import type { Trip, TripDraft } from '../models';
import type { CitySelection } from '../search/selections';
import { collapseWhitespace } from '../text';
import type { LocalDate } from '../time';
import { createRequiredSchema } from '../validation';
import type { CoverName } from './covers';
import { getTripDestination, toDestinationFields } from './destination';
import { countTripDays } from './tripDates';

const MAX_TITLE_LENGTH = 80;
const MAX_TRIP_DAYS = 366;

export interface TripFormValues {
  title: string;
  destination: CitySelection | null;
  startDate: LocalDate | null;
  endDate: LocalDate | null;
  /** Null chooses the cover from the destination. */
  cover: CoverName | null;
}

export function toTripFormValues(trip: Trip | undefined): TripFormValues {
  if (!trip) return { title: '', destination: null, startDate: null, endDate: null, cover: null };
  const { title, startDate, endDate, cover } = trip;
  return { title, destination: getTripDestination(trip), startDate, endDate, cover };
}

/** Validates the form, with messages in the user's language, and converts it to a draft. */
export function createTripFormSchema(t: TFunction): z.ZodType<TripDraft, TripFormValues> {
  return z
    .object({
      title: z
        .string()
        .overwrite(collapseWhitespace)
        .min(1, t('trips.editor.errors.titleRequired'))
        // The server counts code points, not UTF-16 units.
        .refine(
          (title) => [...title].length <= MAX_TITLE_LENGTH,
          t('trips.editor.errors.titleTooLong', { max: MAX_TITLE_LENGTH }),
        ),
      destination: createRequiredSchema<CitySelection>(
        t('trips.editor.errors.destinationRequired'),
      ),
      startDate: createRequiredSchema<LocalDate>(t('trips.editor.errors.startDateRequired')),
      endDate: createRequiredSchema<LocalDate>(t('trips.editor.errors.endDateRequired')),
      cover: z.custom<CoverName | null>(),
    })
    .superRefine((dates, context) => {
      if (!dates.startDate || !dates.endDate) return;
      const dayCount = countTripDays(dates);
      const addEndDateIssue = (message: string) =>
        context.addIssue({ code: 'custom', path: ['endDate'], message });
      if (dayCount < 1) addEndDateIssue(t('trips.editor.errors.endBeforeStart'));
      if (dayCount > MAX_TRIP_DAYS)
        addEndDateIssue(t('trips.editor.errors.tooLong', { max: MAX_TRIP_DAYS }));
    })
    .transform(({ destination, ...fields }) => ({
      ...fields,
      ...toDestinationFields(destination),
    }));
}
