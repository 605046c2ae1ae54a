import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  formatCardExpiry,
  formatCardNumber,
  formatSecurityCode,
  getCardBrand,
  type CardInput,
} from '../../domain/booking/paymentCard';
import type { CardForm } from '../../hooks/booking/useCardForm';
import { joinDetails } from '../../i18n/format/joinDetails';
import { FormRow, TextField, type TextFieldProps } from '../ui';

interface CardFieldProps extends TextFieldProps {
  control: CardForm['control'];
  name: keyof CardInput;
  formatText: (text: string) => string;
}

function CardField({ control, name, formatText, ...fieldProps }: CardFieldProps): ReactNode {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name });
  return (
    <TextField
      ref={ref}
      value={value}
      onChangeText={(text) => onChange(formatText(text))}
      error={fieldState.error?.message}
      inputMode="numeric"
      autoCorrect={false}
      {...fieldProps}
    />
  );
}

interface CardFieldsProps {
  control: CardForm['control'];
  isReadOnly: boolean;
}

export function CardFields({ control, isReadOnly }: CardFieldsProps): ReactNode {
  const { t } = useTranslation();
  const brand = getCardBrand(useWatch({ control, name: 'number' }));
  const sharedProps = { control, readOnly: isReadOnly };
  return (
    <>
      <CardField
        {...sharedProps}
        name="number"
        label={joinDetails(t('booking.payment.number'), brand)}
        formatText={formatCardNumber}
        autoComplete="cc-number"
      />
      <FormRow>
        <CardField
          {...sharedProps}
          name="expiry"
          label={t('booking.payment.expiry')}
          placeholder={t('booking.payment.expiryPlaceholder')}
          formatText={formatCardExpiry}
          autoComplete="cc-exp"
        />
        <CardField
          {...sharedProps}
          secureTextEntry
          name="securityCode"
          label={t('booking.payment.securityCode')}
          formatText={formatSecurityCode}
          autoComplete="cc-csc"
        />
      </FormRow>
    </>
  );
}
