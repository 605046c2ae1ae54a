import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { BookingOfflineNotice } from '../components/booking/BookingNotices';
import { OfferHeading } from '../components/booking/OfferHeading';
import { OfferItinerary } from '../components/booking/OfferItinerary';
import { PaymentSheet } from '../components/booking/PaymentSheet';
import {
  DuplicateBookingBanner,
  PaymentStatusBanner,
} from '../components/booking/PaymentStatusBanner';
import { TotalRow } from '../components/booking/TotalRow';
import { TravellerFields } from '../components/booking/TravellerFields';
import { TripPickerRow } from '../components/booking/TripPickerRow';
import {
  Banner,
  Button,
  DetailRow,
  FormScreen,
  RowGroup,
  ScreenHeader,
  useDiscardGuard,
} from '../components/ui';
import { useCheckout } from '../hooks/booking/useCheckout';
import { useCheckoutExit } from '../hooks/booking/useCheckoutExit';
import { useFormatMoney } from '../hooks/useFormatMoney';
import type { ScreenProps } from '../navigation/params';

export function CheckoutScreen({ route }: ScreenProps<'Checkout'>): ReactNode {
  const { t } = useTranslation();
  const formatMoney = useFormatMoney();
  const { search, offer, destination, isSample } = route.params;
  const { details, currency } = offer;
  const checkout = useCheckout(route.params);
  const { availability, status, isLocked, travellerForm, cardForm } = checkout;
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isFinished = status.name === 'paid' || status.name === 'offerExpired';
  const isSupported = availability !== 'unsupported';
  const dirtyFlags = [travellerForm.formState.isDirty, cardForm.formState.isDirty];
  useDiscardGuard(!isLocked && dirtyFlags.includes(true));
  useCheckoutExit(search, status);

  const openSheet = travellerForm.handleSubmit(() => {
    Keyboard.dismiss();
    setIsSheetOpen(true);
  });

  return (
    <FormScreen
      header={
        <ScreenHeader
          title={t('booking.checkout.title')}
          subtitle={isSample ? t('booking.sample.offer') : undefined}
        />
      }
      footer={
        <Button
          icon="card"
          label={t('booking.checkout.continue')}
          isLoading={availability === 'loading'}
          isDisabled={availability !== 'available'}
          onPress={openSheet}
        />
      }
    >
      {!isSheetOpen && <PaymentStatusBanner status={status} />}
      {!isSheetOpen && <BookingOfflineNotice />}
      {!isSupported && (
        <Banner
          icon="information-circle"
          title={t('booking.checkout.unsupported.title')}
          message={
            isSample
              ? t('booking.checkout.unsupported.sampleMessage')
              : t('booking.checkout.unsupported.message')
          }
        />
      )}
      {checkout.isDuplicate && <DuplicateBookingBanner />}
      <RowGroup>
        <OfferHeading details={details} />
        <OfferItinerary details={details} />
        {isSupported && (
          <TripPickerRow
            details={details}
            newTripTitle={destination.name}
            trips={checkout.trips}
            selectedTrip={checkout.trip}
            isDisabled={isLocked}
            onSelect={checkout.selectTrip}
          />
        )}
        <DetailRow
          label={t(`booking.checkout.basePrice.${details.kind}`)}
          value={formatMoney({ amountMinor: offer.amountMinor - offer.taxMinor, currency })}
        />
        <DetailRow
          label={t('booking.checkout.taxes')}
          value={formatMoney({ amountMinor: offer.taxMinor, currency })}
        />
        <TotalRow total={offer} />
      </RowGroup>
      {isSupported && (
        <TravellerFields details={details} form={travellerForm} isReadOnly={isLocked} />
      )}
      <PaymentSheet
        isVisible={isSheetOpen && !isFinished}
        total={offer}
        checkout={checkout}
        onClose={() => setIsSheetOpen(false)}
      />
    </FormScreen>
  );
}
