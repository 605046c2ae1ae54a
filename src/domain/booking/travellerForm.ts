import type { TFunction } from 'i18next';
import { z } from 'zod';

import { collapseWhitespace } from '../text';
import { MAX_TRAVELLER_NAME_LENGTH } from './checkout';

export interface TravellerValues {
  names: string[];
}

/** Validates the form, with messages in the user's language. */
export function createTravellerSchema(t: TFunction): z.ZodType<TravellerValues, TravellerValues> {
  const max = MAX_TRAVELLER_NAME_LENGTH;
  const name = z
    .string()
    .overwrite(collapseWhitespace)
    .min(1, t('booking.errors.nameRequired'))
    .max(max, t('booking.errors.nameTooLong', { max }));
  return z.object({ names: z.array(name) });
}
