import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MAX_TRAVELLER_COUNT } from '../../domain/booking/offers';
import type { FlightSearchForm } from '../../hooks/booking/useFlightSearchForm';
import { useToday } from '../../hooks/useNow';
import { createStyles } from '../../theme';
import { AirportField } from '../search/AirportField';
import { Chip, DateField, FormRow, IconButton, Stepper } from '../ui';

export function FlightSearchFields({ control }: Pick<FlightSearchForm, 'control'>): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const today = useToday();
  const origin = useController({ control, name: 'origin', rules: { deps: 'destination' } });
  const destination = useController({ control, name: 'destination' });
  const departure = useController({
    control,
    name: 'departureDate',
    rules: { deps: 'returnDate' },
  });
  const isReturn = useController({
    control,
    name: 'isReturn',
    rules: { deps: 'returnDate' },
  }).field;
  const returnDate = useController({ control, name: 'returnDate' });
  const passengerCount = useController({ control, name: 'passengerCount' }).field;

  function swapAirports(): void {
    origin.field.onChange(destination.field.value);
    destination.field.onChange(origin.field.value);
  }

  return (
    <>
      <View style={styles.toolbar}>
        <View role="radiogroup" aria-label={t('booking.form.journeyType')} style={styles.chips}>
          <Chip
            label={t('booking.form.oneWay')}
            isSelected={!isReturn.value}
            onPress={() => isReturn.onChange(false)}
          />
          <Chip
            label={t('booking.form.roundTrip')}
            isSelected={isReturn.value}
            onPress={() => isReturn.onChange(true)}
          />
        </View>
        <IconButton
          variant="plain"
          icon="swap-vertical"
          label={t('booking.form.swapAirports')}
          onPress={swapAirports}
        />
      </View>
      <AirportField
        label={t('booking.form.origin')}
        value={origin.field.value}
        error={origin.fieldState.error?.message}
        onChange={origin.field.onChange}
      />
      <AirportField
        label={t('booking.form.destination')}
        value={destination.field.value}
        error={destination.fieldState.error?.message}
        onChange={destination.field.onChange}
      />
      <FormRow>
        <DateField
          label={t('booking.form.departureDate')}
          value={departure.field.value}
          minDate={today}
          error={departure.fieldState.error?.message}
          onChange={departure.field.onChange}
        />
        {isReturn.value && (
          <DateField
            label={t('booking.form.returnDate')}
            value={returnDate.field.value}
            minDate={departure.field.value ?? today}
            initialDate={departure.field.value ?? today}
            error={returnDate.fieldState.error?.message}
            onChange={returnDate.field.onChange}
          />
        )}
      </FormRow>
      <Stepper
        label={t('booking.form.passengers')}
        min={1}
        max={MAX_TRAVELLER_COUNT}
        value={passengerCount.value}
        onChange={passengerCount.onChange}
      />
    </>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  toolbar: { flexDirection: 'row', alignItems: 'center', marginVertical: -spacing.xs },
  chips: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
}));
