import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  getScheduleRoute,
  hasSameAirportsAndTimes,
  type FlightSchedule,
  type RouteValues,
} from '../../domain/flightEditor/flightRoute';
import { useFormat } from '../../hooks/useFormat';
import type { ScheduleLookup } from '../../hooks/useFlightSchedules';
import { preventWrapping } from '../../i18n/format/joinDetails';
import { createStyles } from '../../theme';
import { Icon, ListRow, RowGroup, Text, type IconName } from '../ui';

const STATUS_ICONS = {
  idle: 'sparkles-outline',
  loading: 'search-outline',
  error: 'cloud-offline-outline',
  notFound: 'information-circle-outline',
  matches: 'checkmark-circle',
  differs: 'information-circle-outline',
  chooseLeg: 'git-branch-outline',
} as const satisfies Record<string, IconName>;

type LookupStatus = keyof typeof STATUS_ICONS;

interface ScheduleLookupResultProps {
  lookup: ScheduleLookup;
  route: RouteValues;
  onSelect: (route: RouteValues) => void;
}

function getLookupStatus(lookup: ScheduleLookup, route: RouteValues): LookupStatus | null {
  if (lookup.status === 'unavailable') return null;
  if (lookup.status !== 'loaded') return lookup.status;
  const routes = lookup.schedules.map(getScheduleRoute);
  if (routes.length === 0) return 'notFound';
  if (routes.some((candidate) => hasSameAirportsAndTimes(candidate, route))) return 'matches';
  return routes.length > 1 ? 'chooseLeg' : 'differs';
}

function ScheduleRow({ schedule, onPress }: { schedule: FlightSchedule; onPress: () => void }) {
  const { t } = useTranslation();
  const { formatTime, formatFlightTime } = useFormat();
  const { departureAirport, departureAt, arrivalAirport, arrivalAt } = schedule;
  return (
    <ListRow
      icon="airplane"
      tone="flight"
      title={t('flightEditor.lookup.leg', { from: departureAirport.city, to: arrivalAirport.city })}
      subtitle={t('flightEditor.lookup.legTimes', {
        from: departureAirport.iata,
        departure: formatTime(departureAt),
        to: arrivalAirport.iata,
        arrival: preventWrapping(formatFlightTime(arrivalAt, departureAt)),
      })}
      trailing={
        <Text variant="label" color="accent">
          {t('flightEditor.lookup.use')}
        </Text>
      }
      onPress={onPress}
    />
  );
}

/** The status line is also shown while idle, so that the fields below stay put while the user types. */
export function ScheduleLookupResult({
  lookup,
  route,
  onSelect,
}: ScheduleLookupResultProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const status = getLookupStatus(lookup, route);
  if (!status) return null;

  const color = status === 'matches' ? 'success' : 'textSecondary';
  const schedules = lookup.status === 'loaded' && status !== 'matches' ? lookup.schedules : [];
  return (
    <>
      <View aria-live="polite" style={styles.status}>
        <Icon name={STATUS_ICONS[status]} size={16} color={color} />
        <Text variant="caption" color={color} style={styles.statusText}>
          {t(`flightEditor.lookup.status.${status}`)}
        </Text>
      </View>
      {schedules.length > 0 && (
        <RowGroup>
          {schedules.map((schedule) => (
            <ScheduleRow
              key={schedule.departureAirport.iata + schedule.departureAt}
              schedule={schedule}
              onPress={() => onSelect(getScheduleRoute(schedule))}
            />
          ))}
        </RowGroup>
      )}
    </>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  status: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xs,
  },
  statusText: { flex: 1 },
}));
