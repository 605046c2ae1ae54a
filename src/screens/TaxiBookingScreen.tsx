import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { TaxiPanel } from '../components/booking/TaxiPanel';
import { Screen, ScreenHeader } from '../components/ui';
import type { ScreenProps } from '../navigation/params';

export function TaxiBookingScreen({ route }: ScreenProps<'TaxiBooking'>): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen header={<ScreenHeader title={t('booking.taxiTitle')} />}>
      <TaxiPanel request={route.params} />
    </Screen>
  );
}
