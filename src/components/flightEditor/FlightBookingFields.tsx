import type { ReactNode } from 'react';
import { Controller, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { getCheckinUrlText } from '../../domain/flightEditor/flightForm';
import type { SeatPreference } from '../../domain/models';
import type { FlightForm } from '../../hooks/useFlightForm';
import { useSettings } from '../../hooks/useSettings';
import { FormTextField, SectionHeader, SegmentedControl, SwitchRow, TextField } from '../ui';

const SEAT_PREFERENCES: readonly SeatPreference[] = ['window', 'aisle', 'none'];

function CheckinUrlField({ control }: Pick<FlightForm, 'control'>) {
  const { t } = useTranslation();
  const checkinUrlsByCarrier = useSettings((state) => state.checkinUrlsByCarrier);
  const [carrierCode, flightNumber, checkinUrl] = useWatch({
    control,
    name: ['carrierCode', 'flightNumber', 'checkinUrl'],
  });
  const text = getCheckinUrlText({ carrierCode, flightNumber, checkinUrl }, checkinUrlsByCarrier);
  const isRemembered = checkinUrl === null && text !== '';
  return (
    <Controller
      control={control}
      name="checkinUrl"
      render={({ field, fieldState }) => (
        <TextField
          ref={field.ref}
          label={t('flightEditor.checkinUrl')}
          placeholder={t('common.optional')}
          value={text}
          error={fieldState.error?.message}
          hint={isRemembered ? t('flightEditor.checkinUrlRemembered') : undefined}
          inputMode="url"
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
          onChangeText={field.onChange}
        />
      )}
    />
  );
}

export function FlightBookingFields({ form: { control } }: { form: FlightForm }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <SectionHeader variant="overline" title={t('flightEditor.sections.booking')} />
      <FormTextField
        control={control}
        name="bookingRef"
        label={t('flightEditor.bookingRef')}
        placeholder={t('common.optional')}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
      />
      <Controller
        control={control}
        name="seatPref"
        render={({ field }) => (
          <SegmentedControl
            label={t('flightEditor.seat')}
            options={SEAT_PREFERENCES.map((value) => ({
              value,
              label: t(`flightEditor.seats.${value}`),
            }))}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      <FormTextField
        control={control}
        name="mealPref"
        label={t('flightEditor.meal')}
        placeholder={t('common.optional')}
      />
      <CheckinUrlField control={control} />
      <Controller
        control={control}
        name="waitlisted"
        render={({ field }) => (
          <SwitchRow
            variant="field"
            label={t('flightEditor.waitlisted')}
            description={t('flightEditor.waitlistedDescription')}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      <FormTextField
        multiline
        control={control}
        name="notes"
        label={t('flightEditor.notes')}
        placeholder={t('common.optional')}
      />
    </>
  );
}
