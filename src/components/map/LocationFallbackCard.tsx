import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { needsManualPin, type SegmentLocation } from '../../domain/map/segmentLocations';
import type { MapFailure } from '../../hooks/useMapStatus';
import { useOpenInMaps } from '../../hooks/useOpenInMaps';
import { createStyles } from '../../theme';
import { Button, Card, IconTile, Text } from '../ui';
import { MAP_FAILURE_ICONS } from './MapFailureNotice';

interface LocationFallbackCardProps {
  location: SegmentLocation;
  failure: MapFailure;
}

/** Takes the place of a segment's map: why it is missing, the address, and what to do. */
export function LocationFallbackCard({ location, failure }: LocationFallbackCardProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { openLocation } = useOpenInMaps();
  const { segment, endpoint, name, address, coordinates } = location;
  const target = coordinates ?? address;
  const canSetLocation = needsManualPin(location);

  return (
    <Card style={styles.card}>
      <View style={styles.summary}>
        <IconTile icon={MAP_FAILURE_ICONS[failure]} tone={segment.type} />
        <View accessible style={styles.text}>
          <Text variant="caption" color="textSecondary">
            {t(`map.failure.${failure}`)}
          </Text>
          <Text variant="bodyStrong">{address ?? (coordinates ? name : t('map.noAddress'))}</Text>
        </View>
      </View>
      <View style={styles.actions}>
        {canSetLocation && (
          <Button
            label={t('map.setLocation')}
            size="compact"
            style={styles.action}
            onPress={() => navigation.navigate('PinEditor', { segmentId: segment.id, endpoint })}
          />
        )}
        {target && (
          <Button
            label={t('map.openInMaps')}
            icon={canSetLocation ? undefined : 'open-outline'}
            variant="secondary"
            size="compact"
            style={styles.action}
            onPress={() => openLocation(target, name)}
          />
        )}
      </View>
    </Card>
  );
}

const useStyles = createStyles(({ spacing, elevation }) => ({
  card: { gap: spacing.md, ...elevation.floating },
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1, gap: spacing.xxs },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: { flexGrow: 1 },
}));
