import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { TaxiDetails } from '../../domain/booking/offers';
import type { Money } from '../../domain/money';
import { useFormat } from '../../hooks/useFormat';
import { useFormatMoney } from '../../hooks/useFormatMoney';
import { joinDetails } from '../../i18n/format/joinDetails';
import { createStyles } from '../../theme';
import { Card, Icon, IconTile, Text, type IconName } from '../ui';

const VEHICLE_ICONS: Record<TaxiDetails['vehicleClass'], IconName> = {
  standard: 'car',
  comfort: 'car-sport',
  van: 'bus',
};

interface TaxiOfferCardProps {
  taxi: TaxiDetails;
  price: Money;
  onPress: () => void;
}

export function TaxiOfferCard({ taxi, price, onPress }: TaxiOfferCardProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatDuration } = useFormat();
  const formatMoney = useFormatMoney();
  return (
    <Card padding="compact" onPress={onPress} style={styles.card}>
      <IconTile icon={VEHICLE_ICONS[taxi.vehicleClass]} tone="taxi" />
      <View style={styles.content}>
        <View style={styles.text}>
          <Text variant="subheading">{t(`booking.vehicle.${taxi.vehicleClass}`)}</Text>
          <Text variant="caption" color="textSecondary">
            {joinDetails(
              t('booking.seats', { count: taxi.seatCount }),
              formatDuration(taxi.durationMinutes),
            )}
          </Text>
        </View>
        <Text variant="heading" color="accent" isTabular>
          {formatMoney(price)}
        </Text>
      </View>
      <Icon name="chevron-forward" size={18} color="textSecondary" />
    </Card>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  content: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  text: { flexGrow: 1, flexShrink: 1, paddingRight: spacing.sm },
}));
