import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { calculateTotals, type PastTrip } from '../../domain/history/travelHistory';
import { useFormat } from '../../hooks/useFormat';
import { createStyles } from '../../theme';
import { Card, Text } from '../ui';
import { WorldMap } from './WorldMap';

function TotalTile({ kind, count }: { kind: 'trips' | 'flights' | 'countries'; count: number }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const countText = useFormat().formatNumber(count);
  const label = t(`history.totals.${kind}`, { count });
  return (
    <View accessible role="group" aria-label={`${countText} ${label}`} style={styles.tile}>
      <Text variant="title" color="accent" isTabular>
        {countText}
      </Text>
      <Text variant="caption" color="textSecondary" align="center">
        {label}
      </Text>
    </View>
  );
}

export const TravelSummaryCard = memo(function TravelSummaryCard({
  pastTrips,
}: {
  pastTrips: readonly PastTrip[];
}): ReactNode {
  const styles = useStyles();
  const totals = calculateTotals(pastTrips);
  return (
    <Card padding="compact" style={styles.card}>
      <WorldMap pastTrips={pastTrips} />
      <View style={styles.totals}>
        <TotalTile kind="trips" count={totals.tripCount} />
        <TotalTile kind="flights" count={totals.flightCount} />
        <TotalTile kind="countries" count={totals.countryCount} />
      </View>
    </Card>
  );
});

const useStyles = createStyles(({ colors, spacing, radii }) => ({
  card: { gap: spacing.md, paddingTop: spacing.lg },
  totals: { flexDirection: 'row', gap: spacing.sm },
  tile: {
    flex: 1,
    alignItems: 'center',
    paddingVertical: spacing.sm,
    borderRadius: radii.field,
    backgroundColor: colors.surfaceMuted,
  },
}));
