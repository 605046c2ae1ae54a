import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';

import { App } from './App';
import { bindNativeAppearance } from './src/platform/appearance/nativeAppearance';
import { registerBackgroundSync } from './src/platform/background/backgroundSync';
import { expoLocationService } from './src/platform/location/expoLocationService';
import { GoogleMapView, hasGoogleMapsKey } from './src/platform/map/GoogleMapView';
import { createNetInfoNetworkMonitor } from './src/platform/network/netInfoNetworkMonitor';
import { createNotifeePushGateway } from './src/platform/push/notifeePushGateway';
import type { PlatformServices } from './src/platform/services';
import { NativeTimePicker } from './src/platform/timePicker/NativeTimePicker';
import { secureTokenStorage } from './src/platform/tokenStorage/secureTokenStorage';
import { createAppRuntime } from './src/stores/appRuntime';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL was not set when this bundle was built.');

const platform: PlatformServices = {
  apiUrl,
  tokenStorage: secureTokenStorage,
  network: createNetInfoNetworkMonitor(),
  pushGateway: createNotifeePushGateway(),
  MapView: GoogleMapView,
  isMapAvailable: hasGoogleMapsKey(),
  location: expoLocationService,
  TimePicker: NativeTimePicker,
};
const runtime = createAppRuntime(platform);

bindNativeAppearance(runtime.settingsStore);
void preventAutoHideAsync();
void registerBackgroundSync(runtime.synchronizeInBackground);
registerRootComponent(() => createElement(App, { runtime, platform }));
