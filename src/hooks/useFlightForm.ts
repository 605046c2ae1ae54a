import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useDiscardGuard, useSuccessFeedback } from '../components/ui';
import {
  createFlightFormSchema,
  createFlightFormValues,
  getReusableCheckinUrl,
  toFlightFormValues,
  type FlightFormOutput,
  type FlightFormValues,
} from '../domain/flightEditor/flightForm';
import type { FlightSegment, Trip } from '../domain/models';
import { suggestSegmentDates } from '../domain/trips/segmentDates';
import { useAlertPermissionPrompt } from './useAlertPermission';
import { useErrorMessage } from './useErrorMessage';
import { useItineraryActions, useTripSegments } from './useItinerary';
import { useToday } from './useNow';
import { useSettings } from './useSettings';

export type FlightForm = UseFormReturn<FlightFormValues, unknown, FlightFormOutput>;

interface FlightFormState {
  form: FlightForm;
  /** Saves the flight and leaves the editor. On a failure the form keeps its values. */
  saveFlight: (output: FlightFormOutput) => Promise<void>;
  saveError: string | null;
}

/** `segment` is the flight to edit; without it the form adds one to `trip`. */
export function useFlightForm(trip: Trip, segment: FlightSegment | undefined): FlightFormState {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const segments = useTripSegments(trip.id);
  const { saveSegment } = useItineraryActions();
  const checkinUrlsByCarrier = useSettings((state) => state.checkinUrlsByCarrier);
  const rememberCheckinUrl = useSettings((state) => state.rememberCheckinUrl);
  const promptForAlertPermission = useAlertPermissionPrompt();
  const showSuccess = useSuccessFeedback();
  const getErrorMessage = useErrorMessage();
  const [saveError, setSaveError] = useState<string | null>(null);

  const form = useForm<FlightFormValues, unknown, FlightFormOutput>({
    defaultValues: segment
      ? toFlightFormValues(segment)
      : createFlightFormValues(suggestSegmentDates('flight', trip, segments, today).startDate),
    resolver: zodResolver(
      createFlightFormSchema({
        checkinUrlsByCarrier,
        describeError: (error, limit) => t(`flightEditor.errors.${error}`, { limit }),
      }),
    ),
  });
  const { allowLeave } = useDiscardGuard(form.formState.isDirty);

  async function saveFlight(output: FlightFormOutput) {
    try {
      await saveSegment({ ...output, id: segment?.id, tripId: trip.id });
    } catch (error) {
      setSaveError(getErrorMessage(error));
      return;
    }
    const checkinUrl = getReusableCheckinUrl(output);
    if (checkinUrl) rememberCheckinUrl(output.flight.carrierCode, checkinUrl);
    showSuccess(t('flightEditor.saved'));
    allowLeave();
    navigation.goBack();
    promptForAlertPermission();
  }

  return { form, saveFlight, saveError };
}
