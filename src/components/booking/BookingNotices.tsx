import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { OfferSearch } from '../../domain/booking/offers';
import { useHasPriceChanged } from '../../hooks/booking/useOffers';
import { useIsOnline } from '../../hooks/useSyncStatus';
import { Banner } from '../ui';

export function PriceChangedNotice({ search }: { search: OfferSearch }): ReactNode {
  const { t } = useTranslation();
  if (!useHasPriceChanged(search)) return null;
  return (
    <Banner
      isAlert
      tone="warning"
      icon="pricetag"
      title={t('booking.priceChanged.title')}
      message={t('booking.priceChanged.message')}
    />
  );
}

export function BookingOfflineNotice(): ReactNode {
  const { t } = useTranslation();
  if (useIsOnline()) return null;
  return (
    <Banner
      icon="cloud-offline-outline"
      title={t('booking.offline.title')}
      message={t('booking.offline.message')}
    />
  );
}
