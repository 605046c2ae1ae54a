import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_TRAVELLER_COUNT } from '../../domain/booking/offers';
import { formatCoordinates } from '../../domain/map/geometry';
import { addDays } from '../../domain/time';
import { getTripCoordinates } from '../../domain/trips/destination';
import type { TaxiForm } from '../../hooks/booking/useTaxiForm';
import { useTrip } from '../../hooks/useItinerary';
import { useToday } from '../../hooks/useNow';
import { usePlatform } from '../../platform/PlatformContext';
import { AddressField } from '../search/AddressField';
import { Button, DateField, FormRow, Stepper, TimeField } from '../ui';

export interface TaxiFieldErrors {
  dropOff?: string;
  time?: string;
}

interface TaxiFieldsProps {
  form: TaxiForm;
  errors: TaxiFieldErrors;
}

export function TaxiFields({ form, errors }: TaxiFieldsProps): ReactNode {
  const { t } = useTranslation();
  const { location } = usePlatform();
  const { tripId, values, updateValues } = form;
  const trip = useTrip(tripId);
  const today = useToday();
  const [locationStatus, setLocationStatus] = useState<'idle' | 'locating' | 'failed'>('idle');
  const searchScope = {
    tripId,
    requiresCoordinates: true,
    pinIcon: 'taxi',
    near: values.pickup?.coordinates ?? values.dropOff?.coordinates ?? getTripCoordinates(trip),
  } as const;

  async function selectCurrentPosition(): Promise<void> {
    setLocationStatus('locating');
    const position = await location.requestPosition();
    setLocationStatus(position.status === 'available' ? 'idle' : 'failed');
    if (position.status !== 'available') return;
    const { coordinates } = position;
    const address = formatCoordinates(coordinates);
    updateValues({ pickup: { name: t('map.yourLocation'), address, coordinates, timeZone: null } });
  }

  return (
    <>
      <AddressField
        {...searchScope}
        label={t('booking.form.pickup')}
        value={values.pickup}
        warning={
          !values.pickup && locationStatus === 'failed' ? t('booking.errors.noPosition') : undefined
        }
        onChange={(pickup) => updateValues({ pickup })}
        onClear={() => updateValues({ pickup: null })}
      />
      {!values.pickup && (
        <Button
          variant="secondary"
          size="compact"
          icon="locate"
          label={t('booking.form.useLocation')}
          isLoading={locationStatus === 'locating'}
          onPress={selectCurrentPosition}
        />
      )}
      <AddressField
        {...searchScope}
        label={t('booking.form.dropOff')}
        value={values.dropOff}
        error={errors.dropOff}
        onChange={(dropOff) => updateValues({ dropOff })}
        onClear={() => updateValues({ dropOff: null })}
      />
      <FormRow>
        <DateField
          label={t('booking.form.date')}
          value={values.date}
          // It may still be yesterday at the pickup.
          minDate={addDays(today, -1)}
          highlightedRange={trip}
          onChange={(date) => updateValues({ date })}
        />
        <TimeField
          label={t('booking.form.time')}
          value={values.time}
          error={errors.time}
          onChange={(time) => updateValues({ time })}
        />
      </FormRow>
      <Stepper
        label={t('booking.form.passengers')}
        min={1}
        max={MAX_TRAVELLER_COUNT}
        value={values.passengerCount}
        onChange={(passengerCount) => updateValues({ passengerCount })}
      />
    </>
  );
}
