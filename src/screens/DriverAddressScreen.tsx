import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DriverAddressCard } from '../components/map/DriverAddressCard';
import { getEndpointLabel } from '../components/map/endpointLabel';
import { MissingRecordScreen } from '../components/sync/MissingRecordScreen';
import {
  BackButton,
  Button,
  EmptyState,
  ScreenHeader,
  ScrollScreen,
  SegmentedControl,
  Text,
  useCopyText,
} from '../components/ui';
import { findDriverPhrase } from '../domain/map/driverPhrases';
import { formatCoordinates } from '../domain/map/geometry';
import {
  getDriverEndpoint,
  getSegmentLocation,
  listSegmentLocations,
} from '../domain/map/segmentLocations';
import { useSegment, useTrip } from '../hooks/useItinerary';
import { useNow } from '../hooks/useNow';
import { useOpenInMaps } from '../hooks/useOpenInMaps';
import { useOpenSegmentEditor } from '../hooks/useOpenSegmentEditor';
import type { ScreenProps } from '../navigation/params';
import { createStyles } from '../theme';

export function DriverAddressScreen({ route }: ScreenProps<'DriverAddress'>): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const copyText = useCopyText();
  const { openLocation } = useOpenInMaps();
  const openSegmentEditor = useOpenSegmentEditor();
  const now = useNow();
  const segment = useSegment(route.params.segmentId);
  const trip = useTrip(segment?.tripId);
  const [chosenEndpoint, setChosenEndpoint] = useState(route.params.endpoint);
  if (!segment || !trip) return <MissingRecordScreen recordType="segment" />;

  const location = getSegmentLocation(segment, chosenEndpoint ?? getDriverEndpoint(segment, now));
  const { coordinates, endpoint, name } = location;
  const address = location.address ?? (coordinates && formatCoordinates(coordinates));
  const endpointOptions = listSegmentLocations(segment).map((option) => ({
    value: option.endpoint,
    label: getEndpointLabel(t, option),
  }));
  const openEditor = () =>
    openSegmentEditor(segment.type, { tripId: segment.tripId, segmentId: segment.id });

  return (
    <ScrollScreen
      header={
        <ScreenHeader title={t('map.addressCard.title')} leading={<BackButton kind="close" />} />
      }
    >
      {endpointOptions.length > 1 && (
        <SegmentedControl
          label={t('map.addressCard.endpoint')}
          options={endpointOptions}
          value={endpoint}
          onChange={setChosenEndpoint}
        />
      )}
      {address ? (
        <>
          <DriverAddressCard
            location={location}
            address={address}
            localPhrase={findDriverPhrase(location, trip)}
          />
          <Text variant="caption" color="textSecondary" align="center">
            {t('map.addressCard.hint')}
          </Text>
          <View style={styles.actions}>
            <Button
              variant="secondary"
              icon="copy-outline"
              label={t('map.addressCard.copy')}
              style={styles.action}
              onPress={() => copyText(address)}
            />
            <Button
              variant="secondary"
              icon="open-outline"
              label={t('map.openInMaps')}
              style={styles.action}
              onPress={() => openLocation(coordinates ?? address, name)}
            />
          </View>
        </>
      ) : (
        <EmptyState
          artwork="noResults"
          title={t('map.addressCard.emptyTitle')}
          message={t('map.addressCard.emptyMessage')}
          action={{ label: t('map.addressCard.addAddress'), onPress: openEditor }}
        />
      )}
    </ScrollScreen>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: { flexGrow: 1 },
}));
