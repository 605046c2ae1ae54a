import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { normalizeFlightCode } from '../../domain/flightEditor/flightCode';
import { findAirlineName } from '../../domain/flights/airlines';
import type { FlightForm } from '../../hooks/useFlightForm';
import { FormRow, TextField } from '../ui';

const COLUMN_WEIGHTS = [2, 1];

export function FlightCodeFields({ form }: { form: FlightForm }): ReactNode {
  const { t } = useTranslation();
  const { control, setFocus } = form;
  const {
    field: { ref: carrierRef, value: carrierCode, onChange: setCarrierCode },
    fieldState: carrierState,
  } = useController({ control, name: 'carrierCode', rules: { deps: 'flightNumber' } });
  const {
    field: { ref: numberRef, value: flightNumber, onChange: setFlightNumber },
    fieldState: numberState,
  } = useController({ control, name: 'flightNumber', rules: { deps: 'carrierCode' } });

  function normalizeFields() {
    const code = normalizeFlightCode({ carrierCode, flightNumber });
    setCarrierCode(code.carrierCode);
    setFlightNumber(code.flightNumber);
  }

  return (
    <FormRow weights={COLUMN_WEIGHTS}>
      <TextField
        ref={carrierRef}
        label={t('flightEditor.airline')}
        placeholder={t('flightEditor.airlinePlaceholder')}
        value={carrierCode}
        detail={findAirlineName(carrierCode.toUpperCase()) ?? undefined}
        error={carrierState.error?.message}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="next"
        submitBehavior="submit"
        onChangeText={setCarrierCode}
        onBlur={normalizeFields}
        onSubmitEditing={() => setFocus('flightNumber')}
      />
      <TextField
        ref={numberRef}
        label={t('flightEditor.number')}
        placeholder={t('flightEditor.numberPlaceholder')}
        value={flightNumber}
        error={numberState.error?.message}
        inputMode="numeric"
        autoComplete="off"
        returnKeyType="done"
        onChangeText={setFlightNumber}
        onBlur={normalizeFields}
      />
    </FormRow>
  );
}
