import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getRouteMinutes, type DeparturePlan } from '../../domain/map/routePlanning';
import type { Route } from '../../domain/models';
import { getLocalDate } from '../../domain/time';
import { useFormat } from '../../hooks/useFormat';
import { useToday } from '../../hooks/useNow';
import { joinDetails } from '../../i18n/format/joinDetails';
import { createStyles } from '../../theme';
import { Badge, Skeleton, SkeletonGroup, Text } from '../ui';

interface RouteSummaryProps {
  route: Route;
  plan: DeparturePlan | null;
  remoteDistanceMeters: number | null;
}

/** The duration and distance, and when to leave. */
export function RouteSummary({ route, plan, remoteDistanceMeters }: RouteSummaryProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const today = useToday();
  const { formatDate, formatDistance, formatDuration, formatTime } = useFormat();
  const duration = formatDuration(getRouteMinutes(route));

  function getLeaveLabel({ leaveAt, isOverdue }: DeparturePlan): string {
    if (isOverdue) return t('route.leaveNow');
    const time = formatTime(leaveAt);
    return getLocalDate(leaveAt) === today
      ? t('route.leaveBy', { time })
      : t('route.leaveByOn', { time, date: formatDate(leaveAt, 'short') });
  }

  return (
    <View style={styles.summary}>
      <View style={styles.headline}>
        <Text role="heading" variant="title">
          {route.isEstimate ? t('route.about', { duration }) : duration}
        </Text>
        {plan && (
          <Badge
            icon="time"
            tone={plan.isOverdue ? 'warning' : 'success'}
            label={getLeaveLabel(plan)}
          />
        )}
      </View>
      <Text variant="caption" color="textSecondary">
        {joinDetails(
          formatDistance(route.distanceMeters),
          route.summary && t('route.via', { summary: route.summary }),
          route.isEstimate && t('route.estimate'),
        )}
      </Text>
      {remoteDistanceMeters !== null && (
        <Text variant="caption" color="textSecondary">
          {t('route.origin.remote', { distance: formatDistance(remoteDistanceMeters) })}
        </Text>
      )}
      {plan && plan.bufferMinutes > 0 && (
        <Text variant="caption" color="textSecondary">
          {t('route.airportBuffer', {
            time: formatTime(plan.arriveAt),
            buffer: formatDuration(plan.bufferMinutes),
          })}
        </Text>
      )}
    </View>
  );
}

export function RouteSummarySkeleton(): ReactNode {
  return (
    <SkeletonGroup>
      <Skeleton width={112} height={28} />
      <Skeleton width={196} height={14} />
    </SkeletonGroup>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  summary: { gap: spacing.xxs },
  headline: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
}));
