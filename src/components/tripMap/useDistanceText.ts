import { useTranslation } from 'react-i18next';

import { calculateDistanceMeters, type Coordinates } from '../../domain/map/geometry';
import { useFormat } from '../../hooks/useFormat';

/** "900 m from you", or null if either position is unknown. */
export function useDistanceText(
  userPosition: Coordinates | null,
  target: Coordinates | null,
): string | null {
  const { t } = useTranslation();
  const { formatDistance } = useFormat();
  if (!userPosition || !target) return null;
  const distance = formatDistance(calculateDistanceMeters(userPosition, target));
  return t('map.trip.distanceFromYou', { distance });
}
