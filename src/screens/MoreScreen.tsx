import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AlertsOffBanner } from '../components/alerts/AlertsOffBanner';
import { AccountCard } from '../components/settings/AccountCard';
import { SignOutButton } from '../components/settings/SignOutButton';
import { ListRow, RowGroup, ScrollScreen, TabHeader } from '../components/ui';
import { useFormat } from '../hooks/useFormat';
import { useBookings } from '../hooks/useItinerary';
import { usePastTrips } from '../hooks/usePastTrips';
import { useSettings } from '../hooks/useSettings';
import { LANGUAGE_NAMES } from '../i18n/languages';
import { useLocale } from '../i18n/useLocale';

export function MoreScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { language } = useLocale();
  const { formatNumber } = useFormat();
  const appearance = useSettings((settings) => settings.appearance);
  const pastTripCount = usePastTrips().length;
  const bookingCount = useBookings().length;
  const formatCount = (count: number) => (count > 0 ? formatNumber(count) : undefined);
  return (
    <ScrollScreen header={<TabHeader title={t('common.tabs.More')} />}>
      <AccountCard />
      <AlertsOffBanner />
      <RowGroup>
        <ListRow
          icon="earth"
          title={t('history.title')}
          value={formatCount(pastTripCount)}
          onPress={() => navigation.navigate('PastTrips')}
        />
        <ListRow
          icon="receipt"
          tone="taxi"
          title={t('settings.bookings')}
          value={formatCount(bookingCount)}
          onPress={() => navigation.navigate('BookingList')}
        />
      </RowGroup>
      <RowGroup>
        <ListRow
          icon="notifications"
          tone="warning"
          title={t('settings.notifications')}
          onPress={() => navigation.navigate('NotificationSettings')}
        />
        <ListRow
          icon="language"
          tone="hotel"
          title={t('settings.language.title')}
          value={LANGUAGE_NAMES[language]}
          onPress={() => navigation.navigate('Language')}
        />
        <ListRow
          icon="contrast"
          tone="success"
          title={t('settings.appearance.title')}
          value={t(`settings.appearance.options.${appearance}`)}
          onPress={() => navigation.navigate('Appearance')}
        />
        <ListRow
          icon="information-circle"
          tone="neutral"
          title={t('settings.about.title')}
          onPress={() => navigation.navigate('About')}
        />
      </RowGroup>
      <SignOutButton />
    </ScrollScreen>
  );
}
