import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Trip } from '../../domain/models';
import type { AddressSelection } from '../../domain/search/selections';
import { formatSegmentAddress } from '../../domain/segmentEditor/segmentDraft';
import type { GroundSegmentType } from '../../domain/segmentEditor/segmentValues';
import { getTripCoordinates } from '../../domain/trips/destination';
import { useCapabilities } from '../../hooks/useCapabilities';
import { useFarFromTripWarning } from '../../hooks/useFarFromTripWarning';
import type { EndpointControl } from '../../hooks/useSegmentForm';
import { usePlatform } from '../../platform/PlatformContext';
import { createStyles } from '../../theme';
import { LocationPreviewMap } from '../map/LocationPreviewMap';
import { AddressField } from '../search/AddressField';
import { AddressPinPicker } from '../search/AddressPinPicker';
import { Badge, Banner, Button, FullScreenSheet } from '../ui';

interface LocationFieldsProps {
  label: string;
  type: GroundSegmentType;
  trip: Trip;
  endpoint: EndpointControl;
  title: string;
}

/** An address with the preview of its pin, and the way to set that pin by hand. */
export function LocationFields({
  label,
  type,
  trip,
  endpoint: { location, setLocation },
  title,
}: LocationFieldsProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isMapAvailable } = usePlatform();
  const hasGeocoder = useCapabilities()?.hasGeocoder;
  const [isAdjusting, setIsAdjusting] = useState(false);
  const destination = getTripCoordinates(trip);
  const coordinates = location?.coordinates;
  const warning = useFarFromTripWarning(trip, coordinates);
  const displayedLocation = location && {
    ...location,
    name: null,
    address: formatSegmentAddress(location, { type, title }),
  };
  const openPinPicker = () => setIsAdjusting(true);

  function confirmPin(selection: AddressSelection): void {
    setIsAdjusting(false);
    setLocation(selection);
  }

  return (
    <>
      <AddressField
        label={label}
        value={displayedLocation}
        pinIcon={type}
        near={destination}
        tripId={trip.id}
        initialText={type === 'hotel' && !location ? title : undefined}
        warning={warning}
        onChange={setLocation}
        onClear={() => setLocation(null)}
      />
      {coordinates && isMapAvailable && (
        <View>
          <LocationPreviewMap type={type} coordinates={coordinates} />
          {location.isPinManual && (
            <View style={styles.badge}>
              <Badge icon="hand-left" label={t('segmentEditor.manualPin')} tone={type} />
            </View>
          )}
          <Button
            variant="secondary"
            size="compact"
            icon="move"
            label={t('search.pin.adjust')}
            onPress={openPinPicker}
            style={styles.adjustButton}
          />
        </View>
      )}
      {location && !coordinates && (
        <Banner
          icon="location-outline"
          title={t('map.failure.noPosition')}
          message={hasGeocoder === false ? undefined : t('segmentEditor.noPinMessage')}
          action={
            isMapAvailable && destination
              ? { label: t('map.setLocation'), onPress: openPinPicker }
              : undefined
          }
        />
      )}
      {location && (
        <FullScreenSheet
          isVisible={isAdjusting}
          title={coordinates ? t('search.pin.adjust') : t('map.setLocation')}
          onClose={() => setIsAdjusting(false)}
        >
          <AddressPinPicker
            icon={type}
            selection={location}
            areaCenter={destination}
            onConfirm={confirmPin}
          />
        </FullScreenSheet>
      )}
    </>
  );
}

const useStyles = createStyles(({ colors, spacing, elevation }) => ({
  badge: { position: 'absolute', top: spacing.sm, left: spacing.sm },
  // On the right, because the map's logo is at the bottom left.
  adjustButton: {
    position: 'absolute',
    right: spacing.sm,
    bottom: spacing.sm,
    backgroundColor: colors.surface,
    ...elevation.floating,
  },
}));
