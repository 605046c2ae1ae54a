import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import type { MapFailure } from '../../hooks/useMapStatus';
import { createStyles, sizes } from '../../theme';
import { IconTile, Text, type IconName } from '../ui';

export const MAP_FAILURE_ICONS: Record<MapFailure, IconName> = {
  unavailable: 'map-outline',
  offline: 'cloud-offline-outline',
  timeout: 'map-outline',
  noPosition: 'location-outline',
};

interface MapFailureNoticeProps {
  failure: MapFailure;
  address?: string | null;
  style?: StyleProp<ViewStyle>;
}

/** Says why there is no map. */
export function MapFailureNotice({ failure, address, style }: MapFailureNoticeProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={[styles.notice, style]}>
      <IconTile icon={MAP_FAILURE_ICONS[failure]} size={sizes.button} />
      <Text variant="label" color="textSecondary" align="center">
        {t(`map.failure.${failure}`)}
      </Text>
      {!!address && (
        <Text variant="subheading" align="center">
          {address}
        </Text>
      )}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  notice: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.lg,
  },
}));
