import { openSettings } from 'expo-linking';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Coordinates } from '../../domain/map/geometry';
import { useSettings } from '../../hooks/useSettings';
import type { PositionResult } from '../../platform/location/locationService';
import { createStyles } from '../../theme';
import { IconButton, useConfirm, useToast } from '../ui';

interface MapControlsProps {
  isLocating: boolean;
  requestPosition: () => Promise<PositionResult>;
  onPosition: (position: Coordinates) => void;
  onShowAll: () => void;
}

/** Satellite, fit all and my location. */
export function MapControls({
  isLocating,
  requestPosition,
  onPosition,
  onShowAll,
}: MapControlsProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const confirm = useConfirm();
  const showToast = useToast();
  const isSatellite = useSettings((settings) => settings.isSatellite);
  const updateSettings = useSettings((settings) => settings.updateSettings);

  async function locateUser(): Promise<void> {
    const result = await requestPosition();
    if (result.status === 'available') return onPosition(result.coordinates);
    if (result.status === 'unavailable') return showToast(t('map.position.unavailable'), 'error');

    const shouldOpenSettings = await confirm({
      title: t('map.position.denied'),
      message: t('map.position.deniedMessage'),
      confirmLabel: t('map.position.openSettings'),
    });
    if (shouldOpenSettings) await openSettings();
  }

  return (
    <View style={styles.controls}>
      <IconButton
        variant="floating"
        icon={isSatellite ? 'layers' : 'layers-outline'}
        color={isSatellite ? 'accent' : undefined}
        label={isSatellite ? t('map.trip.showStandard') : t('map.trip.showSatellite')}
        onPress={() => updateSettings({ isSatellite: !isSatellite })}
      />
      <IconButton
        variant="floating"
        icon="scan-outline"
        label={t('map.trip.fitAll')}
        onPress={onShowAll}
      />
      <IconButton
        variant="floating"
        icon="locate-outline"
        label={t('map.trip.locate')}
        isDisabled={isLocating}
        onPress={locateUser}
      />
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  controls: { alignSelf: 'flex-end', gap: spacing.sm + spacing.xxs, marginRight: spacing.gutter },
}));
