import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { RouteDestination } from '../../domain/map/routePlanning';
import { createStyles, type ColorToken } from '../../theme';
import { Card, Divider, Icon, Text, Touchable, type IconName } from '../ui';

interface RouteEndpointsCardProps {
  originName: string;
  isOriginPosition: boolean;
  destination: RouteDestination;
  onOriginPress: (() => void) | undefined;
  onDestinationPress: (() => void) | undefined;
}

interface EndpointRowProps {
  icon: IconName;
  color: ColorToken;
  name: string;
  'aria-label': string;
  actionIcon: IconName;
  onPress: (() => void) | undefined;
}

function EndpointRow({
  icon,
  color,
  name,
  actionIcon,
  onPress,
  ...labelProps
}: EndpointRowProps): ReactNode {
  const styles = useStyles();
  const content = (
    <>
      <Icon name={icon} size={18} color={color} />
      <Text variant="bodyMedium" numberOfLines={1} style={styles.name}>
        {name}
      </Text>
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable {...labelProps} onPress={onPress} style={styles.row}>
      {content}
      <Icon name={actionIcon} size={16} color="textSecondary" />
    </Touchable>
  );
}

export function RouteEndpointsCard({
  originName,
  isOriginPosition,
  destination,
  onOriginPress,
  onDestinationPress,
}: RouteEndpointsCardProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Card padding="none" style={styles.card}>
      <EndpointRow
        icon="radio-button-on"
        color={isOriginPosition ? 'userLocation' : 'textPrimary'}
        name={originName}
        aria-label={t('route.changeOrigin', { name: originName })}
        actionIcon="chevron-down"
        onPress={onOriginPress}
      />
      <Divider />
      <EndpointRow
        icon="location"
        color={destination.icon === 'suggestion' ? 'warning' : destination.icon}
        name={destination.name}
        aria-label={t('route.switchDestination', { name: destination.name })}
        actionIcon="swap-horizontal"
        onPress={onDestinationPress}
      />
    </Card>
  );
}

const useStyles = createStyles(({ spacing, sizes, elevation }) => ({
  card: { flex: 1, paddingHorizontal: spacing.md + spacing.xxs, ...elevation.floating },
  row: {
    height: sizes.touchTarget + spacing.xxs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  name: { flex: 1 },
}));
