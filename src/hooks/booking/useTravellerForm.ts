import { zodResolver } from '@hookform/resolvers/zod';
import type { TFunction } from 'i18next';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { countTravellerNames, MAX_TRAVELLER_NAME_LENGTH } from '../../domain/booking/checkout';
import type { OfferDetails } from '../../domain/booking/offers';
import { collapseWhitespace } from '../../domain/text';
import { useBookings } from '../useItinerary';

export interface TravellerValues {
  names: string[];
}

export type TravellerForm = UseFormReturn<TravellerValues>;

function createTravellerSchema(t: TFunction) {
  const max = MAX_TRAVELLER_NAME_LENGTH;
  const name = z
    .string()
    .overwrite(collapseWhitespace)
    .min(1, t('booking.errors.nameRequired'))
    .max(max, t('booking.errors.nameTooLong', { max }));
  return z.object({ names: z.array(name) });
}

/** The first name is prefilled from the latest booking: a display name is rarely the legal one. */
export function useTravellerForm(details: OfferDetails): TravellerForm {
  const { t } = useTranslation();
  const leadName = useBookings()[0]?.travellerNames[0] ?? '';
  const names = Array.from({ length: countTravellerNames(details) }, (_, index) =>
    index === 0 ? leadName : '',
  );
  return useForm({ resolver: zodResolver(createTravellerSchema(t)), defaultValues: { names } });
}
