import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { listFlightLegs, type OfferDetails } from '../../domain/booking/offers';
import { formatFlightCode } from '../../domain/flights/airlines';
import { useFormat } from '../../hooks/useFormat';
import { joinDetails } from '../../i18n/format/joinDetails';
import { createStyles } from '../../theme';
import { DetailRow, Text } from '../ui';
import { FlightLegRow } from './FlightLegRow';

/** What OfferHeading leaves out: a flight's legs, a hotel's address, a taxi's class. */
export function OfferItinerary({ details }: { details: OfferDetails }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatDate } = useFormat();
  if (details.kind === 'hotel') {
    return <DetailRow label={t('booking.address')} value={details.address} />;
  }
  if (details.kind === 'taxi') {
    const vehicle = t(`booking.vehicle.${details.vehicleClass}`);
    return <DetailRow label={t('booking.vehicle.label')} value={vehicle} />;
  }
  return (
    <View style={styles.legs}>
      {listFlightLegs(details).map((leg) => (
        <View key={leg.departureAt} style={styles.leg}>
          <Text variant="footnote" color="textSecondary">
            {joinDetails(formatDate(leg.departureAt), leg.carrierName, formatFlightCode(leg))}
          </Text>
          <FlightLegRow leg={leg} />
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  legs: { gap: spacing.md, paddingVertical: spacing.md },
  leg: { gap: spacing.xs },
}));
