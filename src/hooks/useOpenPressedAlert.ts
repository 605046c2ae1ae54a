import { useEffect } from 'react';

import { findNotification } from '../domain/alerts/notifications';
import { navigationRef } from '../navigation/navigationRef';
import { useAppRuntime } from '../stores/AppRuntimeProvider';
import { useAlertState } from './useAlerts';

/** Opens the flight of the alert that the user tapped, as soon as the navigator is ready. */
export function useOpenPressedAlert(): void {
  const { alerts, itinerary } = useAppRuntime();
  const pressedAlert = useAlertState((state) => state.pressedAlert);

  useEffect(() => {
    if (!pressedAlert) return;
    const { key, segmentId } = pressedAlert;

    function openFlight(): void {
      const { records } = itinerary.store.getState();
      const notification = findNotification(records, key);
      alerts.store.setState({ pressedAlert: null });
      if (notification) void alerts.markAsRead([notification.id]);
      navigationRef.navigate('SegmentDetail', { segmentId });
    }

    if (navigationRef.isReady()) return openFlight();
    return navigationRef.addListener('ready', openFlight);
  }, [alerts, itinerary, pressedAlert]);
}
