import { setStringAsync } from 'expo-clipboard';
import { openURL } from 'expo-linking';
import { useTranslation } from 'react-i18next';

import { useSuccessFeedback, useToast } from '../components/ui';
import { getFlightPhase } from '../domain/flights/flightPhase';
import { isFlightSegment, type Segment } from '../domain/models';
import { useClockSelector } from './useNow';

interface CheckIn {
  /** True while checking in is the next thing to do for the flight. */
  isDue: boolean;
  /** Undefined if check-in is possible, and for a segment that is not a flight. */
  disabledReason: string | undefined;
  /** Copies the booking reference, then opens the airline's page. */
  openCheckInPage: () => Promise<void>;
}

export function useCheckIn(segment: Segment): CheckIn {
  const { t } = useTranslation();
  const showSuccess = useSuccessFeedback();
  const showToast = useToast();
  const phase = useClockSelector((now) =>
    isFlightSegment(segment) ? getFlightPhase(segment, now) : null,
  );
  const checkinUrl = segment.flight?.checkinUrl;

  function getDisabledReason(): string | undefined {
    if (phase === 'cancelled') return t('segmentDetail.checkIn.cancelled');
    return phase && !checkinUrl ? t('segmentDetail.checkIn.noLink') : undefined;
  }

  async function openCheckInPage(): Promise<void> {
    if (!checkinUrl) return;
    if (segment.bookingRef && (await setStringAsync(segment.bookingRef))) {
      showSuccess(t('segmentDetail.checkIn.referenceCopied'));
    }
    await openURL(checkinUrl).catch(() => showToast(t('segmentDetail.checkIn.failed'), 'error'));
  }

  return {
    isDue: phase === 'checkInOpen' && Boolean(checkinUrl),
    disabledReason: getDisabledReason(),
    openCheckInPage,
  };
}
