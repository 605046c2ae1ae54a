import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { BookingSummary } from '../components/booking/BookingSummary';
import {
  BackButton,
  Button,
  EmptyState,
  FormScreen,
  ScreenHeader,
  useAnnouncement,
} from '../components/ui';
import { useAlertPermissionPrompt } from '../hooks/useAlertPermission';
import type { ScreenProps } from '../navigation/params';

export function BookingConfirmationScreen({
  navigation,
  route,
}: ScreenProps<'BookingConfirmation'>): ReactNode {
  const { t } = useTranslation();
  const promptForAlerts = useAlertPermissionPrompt();
  const { booking } = route.params;
  const { tripId } = booking;
  useAnnouncement(t('booking.confirmation.title'));

  // The prompt is a sheet, so it waits until the user has seen the reference and moves on.
  useEffect(() => {
    if (booking.kind === 'flight') return navigation.addListener('beforeRemove', promptForAlerts);
  }, [booking.kind, navigation, promptForAlerts]);

  return (
    <FormScreen
      header={<ScreenHeader leading={<BackButton kind="close" />} />}
      footer={
        tripId && (
          <Button
            label={t('booking.viewInTrip')}
            onPress={() => navigation.popTo('TripDetail', { tripId })}
          />
        )
      }
    >
      <EmptyState
        isCompact
        artwork="bookingConfirmed"
        title={t('booking.confirmation.title')}
        message={t(`booking.confirmation.${booking.kind}`)}
        style={styles.message}
      />
      <BookingSummary booking={booking} />
    </FormScreen>
  );
}

const styles = StyleSheet.create({ message: { flexGrow: 0, paddingTop: 0 } });
