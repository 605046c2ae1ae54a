import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getDeviceDate, toDeviceTimestamp } from '../../domain/time';
import { useFormat } from '../../hooks/useFormat';
import { useItinerary } from '../../hooks/useItinerary';
import { useToday } from '../../hooks/useNow';
import { selectIsOnline } from '../../services/sync/itineraryState';
import { Banner } from '../ui';

/** Renders nothing while online, or before the first sync, when there is no data to date. */
export function OfflineBanner(): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatTime } = useFormat();
  const today = useToday();
  const lastSyncedAt = useItinerary((state) => (selectIsOnline(state) ? null : state.lastSyncedAt));
  if (lastSyncedAt === null) return null;

  const timestamp = toDeviceTimestamp(lastSyncedAt);
  const time = formatTime(timestamp);
  const title =
    getDeviceDate(lastSyncedAt) === today
      ? t('sync.offline.today', { time })
      : t('sync.offline.earlier', { time, date: formatDate(timestamp, 'short') });
  return <Banner size="compact" icon="cloud-offline-outline" title={title} />;
}
