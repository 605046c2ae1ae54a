import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../ui';

export function CancelledBookingBanner(): ReactNode {
  const { t } = useTranslation();
  return (
    <Banner
      tone="cancelled"
      icon="close-circle"
      title={t('booking.cancelled.title')}
      message={t('booking.cancelled.message')}
    />
  );
}
