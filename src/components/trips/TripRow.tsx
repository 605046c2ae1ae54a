import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Trip } from '../../domain/models';
import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';
import { useTripSummary } from '../../hooks/useTripSummary';
import { createStyles } from '../../theme';
import { Card, Icon, Text } from '../ui';
import { DetailLine } from './DetailLine';
import { TripCover } from './TripCover';

export const THUMBNAIL_SIZE = 76;
const COMPACT_THUMBNAIL_SIZE = 60;

interface TripRowProps {
  trip: Trip;
  /** False under a heading that names the year. */
  includeYear?: boolean;
  /** The line below the destination and dates. */
  children?: ReactNode;
}

/** A trip in a list. It opens Trip Detail. */
export function TripRow({ trip, includeYear, children }: TripRowProps): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation();
  const summary = useTripSummary(trip, { includeYear });
  const isCompact = useIsCompactLayout();
  return (
    <Card
      padding="none"
      onPress={() => navigation.navigate('TripDetail', { tripId: trip.id })}
      style={styles.row}
    >
      <TripCover trip={trip} style={[styles.thumbnail, isCompact && styles.compactThumbnail]} />
      <View style={styles.text}>
        <Text variant="subheading" numberOfLines={2}>
          {trip.title}
        </Text>
        <DetailLine details={summary} color="textSecondary" />
        <View style={styles.footer}>{children}</View>
      </View>
      {!isCompact && <Icon name="chevron-forward" size={16} color="textSecondary" />}
    </Card>
  );
}

const useStyles = createStyles(({ spacing, radii }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    padding: spacing.sm + spacing.xxs,
  },
  thumbnail: { width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE, borderRadius: radii.field },
  compactThumbnail: { width: COMPACT_THUMBNAIL_SIZE, height: COMPACT_THUMBNAIL_SIZE },
  text: { flex: 1, marginLeft: spacing.sm + spacing.xxs },
  footer: { alignItems: 'flex-start', gap: spacing.xs, marginTop: spacing.xs },
}));
