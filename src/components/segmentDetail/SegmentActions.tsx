import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { isCancelledFlight } from '../../domain/flights/flightPhase';
import type { Segment } from '../../domain/models';
import { useCheckIn } from '../../hooks/useCheckIn';
import { useIsOnline } from '../../hooks/useSyncStatus';
import { createStyles } from '../../theme';
import { ActionTile, FieldMessage } from '../ui';

/** The row of main actions, with the reason for each one that is disabled. */
export function SegmentActions({ segment }: { segment: Segment }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const checkIn = useCheckIn(segment);
  const target = { tripId: segment.tripId, segmentId: segment.id };
  const offlineReason = isOnline ? undefined : t('segmentDetail.offlineReason');

  return (
    <View style={styles.actions}>
      <View style={styles.tiles}>
        {segment.flight && (
          <ActionTile
            icon="open-outline"
            label={t('segmentDetail.checkIn.action')}
            isPrimary={checkIn.isDue}
            isDisabled={checkIn.disabledReason !== undefined}
            disabledReason={checkIn.disabledReason}
            onPress={checkIn.openCheckInPage}
          />
        )}
        <ActionTile
          icon="navigate-outline"
          label={t('map.directions')}
          isPrimary={!checkIn.isDue && !isCancelledFlight(segment)}
          isDisabled={!isOnline}
          disabledReason={offlineReason}
          onPress={() => navigation.navigate('Route', target)}
        />
        <ActionTile
          icon="car-outline"
          label={t('segmentDetail.bookTaxi')}
          isDisabled={!isOnline}
          disabledReason={offlineReason}
          onPress={() => navigation.navigate('TaxiBooking', target)}
        />
        {!segment.flight && (
          <ActionTile
            icon="chatbox-ellipses-outline"
            label={t('map.addressCard.title')}
            onPress={() => navigation.navigate('DriverAddress', { segmentId: segment.id })}
          />
        )}
      </View>
      <FieldMessage hint={checkIn.disabledReason} />
      <FieldMessage hint={offlineReason} />
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  actions: { gap: spacing.sm },
  tiles: { flexDirection: 'row', gap: spacing.sm },
}));
