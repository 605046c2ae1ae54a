import { openURL } from 'expo-linking';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { useToast } from '../components/ui';
import {
  createDirectionsUrl,
  createLocationUrl,
  type MapsDirections,
  type MapsTarget,
} from '../domain/map/mapsLinks';

interface MapsActions {
  openLocation: (target: MapsTarget, name: string) => void;
  openDirections: (directions: MapsDirections) => void;
}

/** Hands a location or a route over to the phone's own maps app. */
export function useOpenInMaps(): MapsActions {
  const { t } = useTranslation();
  const showToast = useToast();
  const app = Platform.OS === 'ios' ? 'apple' : 'google';

  function openMapsUrl(url: string): void {
    openURL(url).catch(() => showToast(t('map.openFailed'), 'error'));
  }

  return {
    openLocation: (target, name) => openMapsUrl(createLocationUrl(app, target, name)),
    openDirections: (directions) => openMapsUrl(createDirectionsUrl(app, directions)),
  };
}
