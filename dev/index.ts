import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { enableScreens } from 'react-native-screens';

import { App } from '../App';
import type { PlatformServices } from '../src/platform/services';
import { createAppRuntime } from '../src/stores/appRuntime';
import { browserLocationService } from './browserLocationService';
import { browserNetworkMonitor } from './browserNetworkMonitor';
import { createFakePush, type FakePush } from './fakePush';
import { PreviewMapView } from './map/PreviewMapView';
import { createPreviewControls } from './previewControls';
import { previewSettings } from './previewSettings';
import { PreviewTimePicker } from './PreviewTimePicker';
import { previewTokenStorage } from './previewTokenStorage';

declare global {
  /** Lets an end-to-end test read and press the alerts that a phone would display. */
  var fakePush: FakePush;
}

// As on the phone, this detaches inactive tabs, whose controls would otherwise keep the focus.
enableScreens();

globalThis.fakePush = createFakePush(previewSettings);
globalThis.previewControls = createPreviewControls();

const platform: PlatformServices = {
  apiUrl: previewSettings.apiUrl,
  tokenStorage: previewTokenStorage,
  network: browserNetworkMonitor,
  pushGateway: globalThis.fakePush,
  MapView: PreviewMapView,
  isMapAvailable: previewSettings.mapState !== 'unavailable',
  location: browserLocationService,
  TimePicker: PreviewTimePicker,
};
const runtime = createAppRuntime(platform);

registerRootComponent(() => createElement(App, { runtime, platform }));
