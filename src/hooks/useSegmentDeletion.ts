import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useConfirm, useSuccessFeedback, useToast } from '../components/ui';
import type { Segment } from '../domain/models';
import { useErrorMessage } from './useErrorMessage';
import { useBookings, useItineraryActions } from './useItinerary';
import { useSegmentTitle } from './useSegmentTitle';

/** Returns the function that asks for confirmation, deletes `segment` and leaves its screen. */
export function useSegmentDeletion(segment: Segment): () => Promise<void> {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const showSuccess = useSuccessFeedback();
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();
  const { deleteSegment } = useItineraryActions();
  const title = useSegmentTitle(segment);
  const isBooked = useBookings().some((booking) => booking.segmentId === segment.id);

  return async () => {
    const sentences = [
      segment.flight ? t('segmentDetail.delete.flightMessage') : t('segmentDetail.delete.message'),
      (isBooked || segment.bookingRef) && t('trips.delete.bookingsRemain'),
    ];
    const isConfirmed = await confirm({
      title: t('trips.delete.title', { title }),
      message: sentences.filter(Boolean).join(' '),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    // Leaving first keeps the "deleted" state off the screen; a failure keeps the segment.
    navigation.goBack();
    try {
      await deleteSegment(segment.id);
      showSuccess(t('segmentDetail.delete.done'));
    } catch (error) {
      showToast(getErrorMessage(error), 'error');
    }
  };
}
