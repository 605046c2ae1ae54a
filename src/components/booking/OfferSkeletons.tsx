import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { BookingKind } from '../../domain/booking/offers';
import { createStyles, sizes } from '../../theme';
import { Card, Skeleton, SkeletonGroup } from '../ui';

const CARD_INDEXES = [0, 1, 2];

function FlightSkeleton(): ReactNode {
  const styles = useStyles();
  return (
    <Card style={styles.column}>
      <View style={styles.row}>
        <Skeleton width={30} height={30} />
        <Skeleton width={120} height={12} />
      </View>
      <View style={styles.row}>
        <Skeleton width={56} height={40} />
        <Skeleton height={4} style={styles.fill} />
        <Skeleton width={56} height={40} />
        <Skeleton width={56} height={24} />
      </View>
    </Card>
  );
}

function HotelSkeleton(): ReactNode {
  const styles = useStyles();
  return (
    <Card padding="compact" style={styles.row}>
      <Skeleton width="27%" height={96} radius="field" />
      <View style={[styles.column, styles.fill]}>
        <Skeleton width="80%" height={16} />
        <Skeleton width="55%" height={12} />
        <Skeleton width={64} height={24} style={styles.end} />
      </View>
    </Card>
  );
}

function TaxiSkeleton(): ReactNode {
  const styles = useStyles();
  return (
    <Card padding="compact" style={styles.row}>
      <Skeleton width={sizes.iconTile} height={sizes.iconTile} radius="field" />
      <View style={[styles.column, styles.fill]}>
        <Skeleton width="45%" height={14} />
        <Skeleton width="65%" height={10} />
      </View>
      <Skeleton width={72} height={24} />
    </Card>
  );
}

const SKELETONS = { flight: FlightSkeleton, hotel: HotelSkeleton, taxi: TaxiSkeleton };

export function OfferSkeletons({ kind }: { kind: BookingKind }): ReactNode {
  const CardSkeleton = SKELETONS[kind];
  return (
    <SkeletonGroup>
      {CARD_INDEXES.map((index) => (
        <CardSkeleton key={index} />
      ))}
    </SkeletonGroup>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  column: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  fill: { flex: 1 },
  end: { alignSelf: 'flex-end' },
}));
