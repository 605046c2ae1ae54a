import type { ReactNode } from 'react';
import type { FieldErrors } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  resolveRoute,
  type ResolvedRoute,
  type RouteValues,
} from '../../domain/flightEditor/flightRoute';
import type { Airport, Trip } from '../../domain/models';
import { useFormat } from '../../hooks/useFormat';
import { useOutsideTripWarning } from '../../hooks/useOutsideTripWarning';
import { preventWrapping } from '../../i18n/format/joinDetails';
import { AirportField } from '../search/AirportField';
import { Banner, DateField, FormRow, SectionHeader, Text, TimeField } from '../ui';

interface FlightRouteFieldsProps {
  trip: Trip;
  route: RouteValues;
  /** The errors of the last submit, for fields that were left empty. */
  errors: FieldErrors<RouteValues> | undefined;
  onChange: (route: RouteValues) => void;
}

export function FlightRouteFields({
  trip,
  route,
  errors,
  onChange,
}: FlightRouteFieldsProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatDuration } = useFormat();
  const resolvedRoute = resolveRoute(route);
  const { arrivalDate, durationMinutes, suggestedArrivalDate } = resolvedRoute;
  const duration = durationMinutes === null ? null : formatDuration(durationMinutes);
  const outsideTripWarning = useOutsideTripWarning(trip, [route.departureDate, arrivalDate]);

  function updateRoute(changes: Partial<RouteValues>) {
    onChange({ ...route, ...changes });
  }

  function getError(name: keyof ResolvedRoute['errors']) {
    const error = resolvedRoute.errors[name];
    return error ? t(`flightEditor.errors.${error}`) : errors?.[name]?.message;
  }

  function getTimeLabel(airport: Airport | null) {
    return airport ? t('flightEditor.timeIn', { city: airport.city }) : t('flightEditor.localTime');
  }

  return (
    <>
      <SectionHeader variant="overline" title={t('flightEditor.sections.departure')} />
      <AirportField
        label={t('flightEditor.from')}
        value={route.departureAirport}
        error={errors?.departureAirport?.message}
        onChange={(departureAirport) => updateRoute({ departureAirport })}
      />
      <FormRow>
        <DateField
          label={t('flightEditor.departureDate')}
          value={route.departureDate}
          highlightedRange={trip}
          onChange={(departureDate) => updateRoute({ departureDate, arrivalDate: null })}
        />
        <TimeField
          label={getTimeLabel(route.departureAirport)}
          value={route.departureTime}
          error={getError('departureTime')}
          onChange={(departureTime) => updateRoute({ departureTime })}
        />
      </FormRow>

      <SectionHeader
        variant="overline"
        title={t('flightEditor.sections.arrival')}
        trailing={
          duration && (
            <Text variant="footnote" color="textSecondary">
              {t('flightEditor.duration', { duration })}
            </Text>
          )
        }
      />
      <AirportField
        label={t('flightEditor.to')}
        value={route.arrivalAirport}
        error={getError('arrivalAirport')}
        onChange={(arrivalAirport) => updateRoute({ arrivalAirport })}
      />
      <FormRow>
        <DateField
          label={t('flightEditor.arrivalDate')}
          value={arrivalDate}
          highlightedRange={trip}
          onChange={(date) => updateRoute({ arrivalDate: date })}
        />
        <TimeField
          label={getTimeLabel(route.arrivalAirport)}
          value={route.arrivalTime}
          initialTime={route.departureTime ?? undefined}
          error={getError('arrivalTime')}
          onChange={(arrivalTime) => updateRoute({ arrivalTime })}
        />
      </FormRow>

      {suggestedArrivalDate && duration && (
        <Banner
          isAlert
          tone="warning"
          icon="time-outline"
          title={t('flightEditor.longFlight.title', { duration: preventWrapping(duration) })}
          message={t('flightEditor.longFlight.message')}
          action={{
            label: t('flightEditor.longFlight.action', { date: formatDate(suggestedArrivalDate) }),
            onPress: () => updateRoute({ arrivalDate: null }),
          }}
        />
      )}
      {outsideTripWarning && (
        <Banner
          isAlert
          size="compact"
          tone="warning"
          icon="calendar-outline"
          title={outsideTripWarning}
        />
      )}
    </>
  );
}
