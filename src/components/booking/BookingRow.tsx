import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Booking } from '../../domain/models';
import { useFormatMoney } from '../../hooks/useFormatMoney';
import { createStyles, type Tone } from '../../theme';
import { Badge, Card, Divider, Text, type IconName } from '../ui';
import { OfferHeading } from './OfferHeading';

const STATE_BADGES: Record<Booking['state'], { tone: Tone; icon: IconName }> = {
  paid: { tone: 'success', icon: 'checkmark-circle' },
  pending: { tone: 'warning', icon: 'time' },
  failed: { tone: 'error', icon: 'alert-circle' },
  cancelled: { tone: 'cancelled', icon: 'close-circle' },
};

export const BookingRow = memo(function BookingRow({ booking }: { booking: Booking }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const formatMoney = useFormatMoney();
  const isVoid = booking.state === 'failed' || booking.state === 'cancelled';
  return (
    <Card
      onPress={() => navigation.navigate('BookingDetail', { bookingId: booking.id })}
      style={styles.card}
    >
      <OfferHeading details={booking.details} />
      <Divider />
      <View style={styles.footer}>
        <Badge label={t(`booking.state.${booking.state}`)} {...STATE_BADGES[booking.state]} />
        {booking.providerRef && (
          <Text variant="label" color="textSecondary">
            {booking.providerRef}
          </Text>
        )}
        <Text
          isTabular
          variant="subheading"
          color={isVoid ? 'textSecondary' : 'textPrimary'}
          isStruck={isVoid}
          style={styles.amount}
        >
          {formatMoney(booking)}
        </Text>
      </View>
    </Card>
  );
});

const useStyles = createStyles(({ spacing }) => ({
  card: { paddingVertical: spacing.xxs },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.md,
  },
  amount: { marginLeft: 'auto' },
}));
