import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Booking } from '../../domain/models';
import type { PaymentStatus } from '../../hooks/booking/usePayment';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { TokenizationError } from '../../services/api/tokenizeCard';
import { Banner } from '../ui';

export function PendingPaymentBanner(): ReactNode {
  const { t } = useTranslation();
  return (
    <Banner
      isAlert
      tone="warning"
      icon="time"
      title={t('booking.payment.pending.title')}
      message={t('booking.payment.pending.message')}
    />
  );
}

export function DuplicateBookingBanner(): ReactNode {
  const { t } = useTranslation();
  return (
    <Banner
      isAlert
      tone="warning"
      icon="warning"
      title={t('booking.checkout.duplicate.title')}
      message={t('booking.checkout.duplicate.message')}
    />
  );
}

export function FailedPaymentBanner({ failureCode }: Pick<Booking, 'failureCode'>): ReactNode {
  const { t } = useTranslation();
  const code = failureCode ?? 'provider_unavailable';
  return (
    <Banner
      tone="error"
      icon="alert-circle"
      title={t(`booking.failure.${code}.title`)}
      message={t(`booking.failure.${code}.message`)}
    />
  );
}

export function PaymentStatusBanner({ status }: { status: PaymentStatus }): ReactNode {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  switch (status.name) {
    case 'pending':
      return <PendingPaymentBanner />;
    case 'duplicate':
      return <DuplicateBookingBanner />;
    case 'failed':
      return <FailedPaymentBanner failureCode={status.failureCode} />;
    case 'unanswered':
      return (
        <Banner
          isAlert
          tone="warning"
          icon="help-circle"
          title={t('booking.payment.unanswered.title')}
          message={t('booking.payment.unanswered.message')}
        />
      );
    case 'error':
      return (
        <Banner
          tone="error"
          icon="alert-circle"
          title={t('booking.payment.notCharged')}
          message={
            status.error instanceof TokenizationError
              ? t('booking.payment.tokenizationFailed')
              : getErrorMessage(status.error)
          }
        />
      );
    default:
      return null;
  }
}
