import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { isFlightSegment, type FlightSegment } from '../../domain/models';
import type { TimelineEvent } from '../../domain/timeline/events';
import { useEventCountdown, useEventTime } from '../../hooks/useEventText';
import { useFlightAccessibleName } from '../../hooks/useFlightAccessibleName';
import { useFormat } from '../../hooks/useFormat';
import { useTripSegments } from '../../hooks/useItinerary';
import { useNextEvent } from '../../hooks/useNextEvent';
import { useSegmentTitle } from '../../hooks/useSegmentTitle';
import { joinDetails } from '../../i18n/format/joinDetails';
import { createStyles } from '../../theme';
import { FlightSummary } from '../flights/FlightSummary';
import { SegmentTypeIcon } from '../segments/SegmentTypeIcon';
import { Icon, ListRow, Text, Touchable } from '../ui';

function GroundEventSummary({ event }: { event: TimelineEvent }): ReactNode {
  const styles = useStyles();
  const { formatDate } = useFormat();
  const countdown = useEventCountdown(event);
  const time = useEventTime(event);
  const title = useSegmentTitle(event.segment);
  return (
    <View style={styles.row}>
      <SegmentTypeIcon type={event.segment.type} />
      <View style={styles.text}>
        <Text variant="label" color={event.segment.type}>
          {countdown}
        </Text>
        <Text variant="subheading" numberOfLines={2}>
          {title}
        </Text>
        <Text variant="caption" color="textSecondary">
          {joinDetails(formatDate(event.at), time)}
        </Text>
      </View>
      <Icon name="chevron-forward" size={16} color="textSecondary" />
    </View>
  );
}

function FlightPanel({
  segment,
  onPress,
}: {
  segment: FlightSegment;
  onPress: () => void;
}): ReactNode {
  const styles = useStyles();
  const accessibleName = useFlightAccessibleName(segment);
  return (
    <Touchable aria-label={accessibleName} onPress={onPress} style={styles.panel}>
      <FlightSummary segment={segment} />
    </Touchable>
  );
}

/** The foot of the featured card: the trip's next event, which opens its Segment Detail. */
export function NextEventPanel({ tripId }: { tripId: string }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const segments = useTripSegments(tripId);
  const event = useNextEvent(segments);

  if (!event) {
    const hasSegments = segments.length > 0;
    return (
      <ListRow
        icon="add"
        title={hasSegments ? t('trips.next.none') : t('trips.next.addFirst')}
        subtitle={hasSegments ? t('trips.next.addAnotherHint') : t('trips.next.addFirstHint')}
        onPress={() => navigation.navigate('TripDetail', { tripId, isAddingItem: true })}
        style={styles.panel}
      />
    );
  }

  const { segment } = event;
  const openSegment = () => navigation.navigate('SegmentDetail', { segmentId: segment.id });
  if (isFlightSegment(segment)) return <FlightPanel segment={segment} onPress={openSegment} />;
  return (
    <Touchable onPress={openSegment} style={styles.panel}>
      <GroundEventSummary event={event} />
    </Touchable>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  panel: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md + spacing.xxs },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
}));
