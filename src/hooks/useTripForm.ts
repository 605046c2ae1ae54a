import { zodResolver } from '@hookform/resolvers/zod';
import { useMemo } from 'react';
import { useForm, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { Trip, TripDraft } from '../domain/models';
import type { CitySelection } from '../domain/search/selections';
import {
  createTripFormSchema,
  toTripFormValues,
  type TripFormValues,
} from '../domain/trips/tripForm';
import { useErrorMessage } from './useErrorMessage';
import { useItineraryActions } from './useItinerary';

export type TripFormControl = Control<TripFormValues, unknown, TripDraft>;

interface TripForm {
  control: TripFormControl;
  isDirty: boolean;
  isSaving: boolean;
  saveError: string | undefined;
  /** Also names a trip that has no title after the city. */
  setDestination: (destination: CitySelection) => void;
  submit: (onSaved: (tripId: string) => void) => Promise<void>;
}

export function useTripForm(trip: Trip | undefined): TripForm {
  const { t } = useTranslation();
  const { saveTrip } = useItineraryActions();
  const getErrorMessage = useErrorMessage();
  const schema = useMemo(() => createTripFormSchema(t), [t]);
  const { control, formState, getValues, handleSubmit, setError, setValue } = useForm({
    resolver: zodResolver(schema),
    defaultValues: toTripFormValues(trip),
  });

  const setDestination = (destination: CitySelection) => {
    const options = { shouldDirty: true, shouldValidate: formState.isSubmitted };
    const title = getValues('title').trim();
    if (!title || title === getValues('destination')?.name)
      setValue('title', destination.name, options);
    setValue('destination', destination, options);
  };

  const submit: TripForm['submit'] = (onSaved) =>
    handleSubmit(async (draft) => {
      try {
        onSaved(await saveTrip({ ...draft, id: trip?.id }));
      } catch (error) {
        setError('root', { message: getErrorMessage(error) });
      }
    })();

  return {
    control,
    isDirty: formState.isDirty,
    isSaving: formState.isSubmitting,
    saveError: formState.errors.root?.message,
    setDestination,
    submit,
  };
}
