import { useTranslation } from 'react-i18next';

import { useConfirm, useSuccessFeedback, useToast } from '../components/ui';
import { isFlightSegment, type Trip } from '../domain/models';
import { useErrorMessage } from './useErrorMessage';
import { useItineraryActions, useTripSegments } from './useItinerary';

/** Returns a function that asks for confirmation, deletes `trip` and then calls `onDeleted`. */
export function useTripDeletion(
  trip: Trip | undefined,
  onDeleted: () => void,
): () => Promise<void> {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const showToast = useToast();
  const showSuccess = useSuccessFeedback();
  const getErrorMessage = useErrorMessage();
  const { deleteTrip } = useItineraryActions();
  const segments = useTripSegments(trip?.id);

  return async () => {
    if (!trip) return;
    const paragraphs = [
      segments.length > 0
        ? t('trips.delete.message', { count: segments.length })
        : t('trips.delete.emptyMessage'),
      segments.some(isFlightSegment) && t('trips.delete.alertsStop'),
      segments.length > 0 && t('trips.delete.bookingsRemain'),
    ];
    const isConfirmed = await confirm({
      title: t('trips.delete.title', { title: trip.title }),
      message: paragraphs.filter(Boolean).join('\n\n'),
      confirmLabel: t('trips.delete.action'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    try {
      await deleteTrip(trip.id);
      showSuccess(t('trips.delete.done'));
      onDeleted();
    } catch (error) {
      showToast(getErrorMessage(error), 'error');
    }
  };
}
