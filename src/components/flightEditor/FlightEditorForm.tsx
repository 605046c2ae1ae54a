import { useRef, type ReactNode } from 'react';
import { useWatch, type FieldErrors } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { normalizeFlightCode } from '../../domain/flightEditor/flightCode';
import type { FlightFormValues } from '../../domain/flightEditor/flightForm';
import type { RouteValues } from '../../domain/flightEditor/flightRoute';
import type { FlightSegment, Trip } from '../../domain/models';
import { useFlightForm } from '../../hooks/useFlightForm';
import { useFlightSchedules } from '../../hooks/useFlightSchedules';
import { useFlightRouteAutofill } from '../../hooks/useFlightRouteAutofill';
import { Button, FieldMessage, FormScreen, SectionHeader } from '../ui';
import { FlightBookingFields } from './FlightBookingFields';
import { FlightCodeFields } from './FlightCodeFields';
import { FlightRouteFields } from './FlightRouteFields';
import { ScheduleLookupResult } from './ScheduleLookupResult';

interface FlightEditorFormProps {
  header: ReactNode;
  trip: Trip;
  segment: FlightSegment | undefined;
}

export function FlightEditorForm({ header, trip, segment }: FlightEditorFormProps): ReactNode {
  const { t } = useTranslation();
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const { form, saveFlight, saveError } = useFlightForm(trip, segment);
  const { errors, isSubmitted, isSubmitting } = form.formState;
  const [carrierCode, flightNumber, route] = useWatch({
    control: form.control,
    name: ['carrierCode', 'flightNumber', 'route'],
  });
  const flightCode = normalizeFlightCode({ carrierCode, flightNumber });
  const lookup = useFlightSchedules(flightCode, route.departureDate);
  useFlightRouteAutofill(lookup, route, setRoute);

  function setRoute(nextRoute: RouteValues) {
    form.setValue('route', nextRoute, { shouldDirty: true });
    if (isSubmitted) void form.trigger();
  }

  // The form focuses an invalid text field by itself, but a picker cannot take the focus.
  function scrollToRouteErrors(fieldErrors: FieldErrors<FlightFormValues>) {
    if (fieldErrors.route) scrollRef.current?.scrollTo({ y: 0 });
  }

  const hasFieldErrors = Object.keys(errors).length > 0;
  const footerError = hasFieldErrors ? t('flightEditor.errors.summary') : saveError;
  return (
    <FormScreen
      header={header}
      scrollRef={scrollRef}
      footer={
        <>
          <FieldMessage error={footerError ?? undefined} />
          <Button
            label={t('flightEditor.save')}
            isLoading={isSubmitting}
            onPress={() => void form.handleSubmit(saveFlight, scrollToRouteErrors)()}
          />
        </>
      }
    >
      <SectionHeader variant="overline" title={t('flightEditor.sections.flight')} />
      <FlightCodeFields form={form} />
      <ScheduleLookupResult lookup={lookup} route={route} onSelect={setRoute} />
      <FlightRouteFields trip={trip} route={route} errors={errors.route} onChange={setRoute} />
      <FlightBookingFields form={form} />
    </FormScreen>
  );
}
