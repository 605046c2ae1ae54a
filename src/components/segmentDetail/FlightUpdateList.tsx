import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { isAboutCurrentFlight } from '../../domain/alerts/notifications';
import type { FlightSegment } from '../../domain/models';
import { getLocalDate, toDeviceTimestamp } from '../../domain/time';
import { useAlertText } from '../../hooks/useAlerts';
import { useFormat } from '../../hooks/useFormat';
import { useNotifications } from '../../hooks/useItinerary';
import { useToday } from '../../hooks/useNow';
import { getAlertAppearance } from '../alerts/alertAppearance';
import { ListRow, RowGroup, SectionHeader } from '../ui';

/** What has changed on one flight, newest first, whether or not it raised an alert. */
export function FlightUpdateList({ segment }: { segment: FlightSegment }): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatTime } = useFormat();
  const getAlertText = useAlertText();
  const today = useToday();
  const updates = useNotifications().filter((notification) =>
    isAboutCurrentFlight(notification, segment),
  );
  if (updates.length === 0) return null;

  return (
    <>
      <SectionHeader variant="subheading" title={t('segmentDetail.updates')} />
      <RowGroup>
        {updates.map((update) => {
          const sentAt = toDeviceTimestamp(update.sentAt);
          return (
            <ListRow
              key={update.id}
              {...getAlertAppearance(update)}
              title={getAlertText(update).lines.join('\n')}
              value={
                getLocalDate(sentAt) === today ? formatTime(sentAt) : formatDate(sentAt, 'short')
              }
            />
          );
        })}
      </RowGroup>
    </>
  );
}
