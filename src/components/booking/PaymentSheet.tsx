import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import type { Money } from '../../domain/money';
import type { Checkout } from '../../hooks/booking/useCheckout';
import { useFormatMoney } from '../../hooks/useFormatMoney';
import { Button, Sheet } from '../ui';
import { BookingOfflineNotice } from './BookingNotices';
import { CardFields } from './CardFields';
import { PaymentStatusBanner } from './PaymentStatusBanner';

interface PaymentSheetProps {
  isVisible: boolean;
  total: Money;
  checkout: Checkout;
  onClose: () => void;
}

export function PaymentSheet({
  isVisible,
  total,
  checkout,
  onClose,
}: PaymentSheetProps): ReactNode {
  const { t } = useTranslation();
  const formatMoney = useFormatMoney();
  const { status, availability, isLocked, cardForm, submitPayment } = checkout;
  const isUnanswered = status.name === 'unanswered';

  function getButtonLabel(): string {
    if (isUnanswered) return t('common.retry');
    if (isLocked) return t('booking.payment.processing');
    return t('booking.payment.pay', { amount: formatMoney(total) });
  }

  return (
    <Sheet
      isVisible={isVisible}
      title={t('booking.payment.title')}
      isDismissible={status.name !== 'submitting'}
      onClose={onClose}
    >
      <PaymentStatusBanner status={status} />
      <BookingOfflineNotice />
      <CardFields control={cardForm.control} isReadOnly={isLocked} />
      <Button
        icon={isUnanswered ? 'refresh' : 'lock-closed'}
        label={getButtonLabel()}
        isLoading={isLocked && !isUnanswered}
        isDisabled={availability !== 'available'}
        onPress={() => {
          Keyboard.dismiss();
          submitPayment();
        }}
      />
    </Sheet>
  );
}
