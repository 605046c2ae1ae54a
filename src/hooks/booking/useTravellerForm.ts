import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { countTravellerNames } from '../../domain/booking/checkout';
import type { OfferDetails } from '../../domain/booking/offers';
import { createTravellerSchema, type TravellerValues } from '../../domain/booking/travellerForm';
import { useBookings } from '../useItinerary';

export type TravellerForm = UseFormReturn<TravellerValues>;

/** The first name is prefilled from the latest booking: a display name is rarely the legal one. */
export function useTravellerForm(details: OfferDetails): TravellerForm {
  const { t } = useTranslation();
  const leadName = useBookings()[0]?.travellerNames[0] ?? '';
  const names = Array.from({ length: countTravellerNames(details) }, (_, index) =>
    index === 0 ? leadName : '',
  );
  return useForm({ resolver: zodResolver(createTravellerSchema(t)), defaultValues: { names } });
}
