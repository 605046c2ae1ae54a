import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { countTravellerNames } from '../../domain/booking/checkout';
import type { OfferDetails } from '../../domain/booking/offers';
import type { TravellerForm } from '../../hooks/booking/useTravellerForm';
import { FormTextField, SectionHeader } from '../ui';

interface TravellerFieldsProps {
  details: OfferDetails;
  form: TravellerForm;
  isReadOnly: boolean;
}

export function TravellerFields({ details, form, isReadOnly }: TravellerFieldsProps): ReactNode {
  const { t } = useTranslation();
  const nameCount = countTravellerNames(details);
  return (
    <>
      <SectionHeader variant="overline" title={t(`booking.checkout.travellers.${details.kind}`)} />
      {Array.from({ length: nameCount }, (_, index) => {
        const isLast = index === nameCount - 1;
        return (
          <FormTextField
            key={index}
            control={form.control}
            name={`names.${index}`}
            label={
              nameCount > 1
                ? t('booking.checkout.passengerName', { number: index + 1 })
                : t('booking.checkout.fullName')
            }
            hint={
              isLast && details.kind === 'flight' ? t('booking.checkout.passportHint') : undefined
            }
            readOnly={isReadOnly}
            autoCapitalize="words"
            autoCorrect={false}
            autoComplete={index === 0 ? 'name' : 'off'}
            returnKeyType={isLast ? 'done' : 'next'}
            onSubmitEditing={isLast ? undefined : () => form.setFocus(`names.${index + 1}`)}
          />
        );
      })}
    </>
  );
}
