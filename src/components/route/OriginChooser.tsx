import { openSettings } from 'expo-linking';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  createPreviousOrigin,
  type PinnedDestination,
  type RouteOrigin,
} from '../../domain/map/routePlanning';
import type { AddressSelection } from '../../domain/search/selections';
import type { PositionState } from '../../hooks/useCurrentPosition';
import { spacing } from '../../theme';
import { AddressSearchModal } from '../search/AddressSearchModal';
import { SEGMENT_ICONS } from '../segments/SegmentTypeIcon';
import { Button, Divider, ListRow, Spinner, Text } from '../ui';

interface OriginChooserProps {
  tripId: string;
  destination: PinnedDestination;
  positionStatus: PositionState['status'];
  onChoose: (origin: RouteOrigin) => void;
  onChoosePosition: () => void;
  /** Undefined while there is no route to return to. */
  onCancel: (() => void) | undefined;
}

/** Asks where the route starts: at an address, the trip's previous location or the device. */
export function OriginChooser({
  tripId,
  destination,
  positionStatus,
  onChoose,
  onChoosePosition,
  onCancel,
}: OriginChooserProps): ReactNode {
  const { t } = useTranslation();
  const [isSearching, setIsSearching] = useState(false);
  const { previous } = destination;
  const hasPositionFailed = positionStatus === 'denied' || positionStatus === 'unavailable';

  function chooseAddress({ name, address, coordinates }: AddressSelection): void {
    setIsSearching(false);
    if (coordinates) onChoose({ kind: 'address', name: name ?? address, address, coordinates });
  }

  return (
    <View>
      <Text role="heading" variant="heading">
        {t('route.origin.title')}
      </Text>
      <Text variant="caption" color="textSecondary">
        {hasPositionFailed ? t(`route.origin.${positionStatus}`) : t('route.origin.hint')}
      </Text>
      <ListRow
        icon="search"
        title={t('route.origin.enterAddress')}
        onPress={() => setIsSearching(true)}
      />
      <Divider />
      {previous && (
        <>
          <ListRow
            icon={SEGMENT_ICONS[previous.segment.type]}
            tone={previous.segment.type}
            title={previous.name}
            subtitle={t('route.origin.fromTrip')}
            onPress={() => onChoose(createPreviousOrigin(previous))}
          />
          <Divider />
        </>
      )}
      {positionStatus === 'denied' ? (
        <ListRow
          icon="settings-outline"
          tone="neutral"
          title={t('route.origin.allowLocation')}
          onPress={openSettings}
        />
      ) : (
        <ListRow
          icon="locate"
          tone="neutral"
          title={
            positionStatus === 'unavailable' ? t('route.origin.locateAgain') : t('map.yourLocation')
          }
          trailing={positionStatus === 'locating' ? <Spinner /> : undefined}
          onPress={onChoosePosition}
        />
      )}
      {onCancel && (
        <Button
          variant="secondary"
          size="compact"
          label={t('common.cancel')}
          onPress={onCancel}
          style={styles.cancel}
        />
      )}
      <AddressSearchModal
        requiresCoordinates
        isVisible={isSearching}
        title={t('route.origin.searchTitle')}
        tripId={tripId}
        near={destination.coordinates}
        onSelect={chooseAddress}
        onClose={() => setIsSearching(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({ cancel: { marginTop: spacing.sm } });
