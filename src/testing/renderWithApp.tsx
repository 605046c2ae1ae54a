import { NavigationContainer } from '@react-navigation/native';
import { act, render } from '@testing-library/react-native';
import type { ReactNode } from 'react';

import { PreviewTimePicker } from '../../dev/PreviewTimePicker';
import { AppProviders } from '../navigation/AppProviders';
import type { RootParamList } from '../navigation/params';
import { RootNavigator } from '../navigation/RootNavigator';
import { Stack } from '../navigation/stack';
import type { PlatformServices } from '../platform/services';
import { createTestRuntime, type TestDevice, type TestRuntimeOptions } from './createTestRuntime';
import { FakeMapView } from './FakeMapView';

export interface RenderOptions extends TestRuntimeOptions {
  platform?: Partial<PlatformServices>;
  /** Renders on this device instead of a new one. */
  device?: TestDevice;
}

/** Before the factories' trip. A test that needs another time calls `jest.setSystemTime`. */
const DEFAULT_TIME = Date.parse('2027-04-01T12:00:00Z');

// Navigators and lists set state from timers. A fake timer fires only when a test or a `findBy`
// query advances it, which happens inside act().
beforeEach(() =>
  jest.useFakeTimers({
    now: DEFAULT_TIME,
    doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'],
  }),
);

const TEST_PLATFORM: Partial<PlatformServices> = {
  MapView: FakeMapView,
  isMapAvailable: true,
  location: {
    hasPermission: async () => false,
    requestPosition: async () => ({ status: 'denied' }),
  },
  TimePicker: PreviewTimePicker,
};

async function renderInProviders(element: ReactNode, options: RenderOptions): Promise<TestDevice> {
  const device = options.device ?? (await createTestRuntime(options));
  render(
    <AppProviders
      runtime={device.runtime}
      platform={{ ...device.services, ...TEST_PLATFORM, ...options.platform }}
    >
      {element}
    </AppProviders>,
  );
  await act(async () => {});
  return device;
}

/** Renders the whole app as it launches. */
export function renderApp(options: RenderOptions = {}): Promise<TestDevice> {
  return renderInProviders(<RootNavigator />, options);
}

/** Renders the whole app with the screen `name` open above the tabs. */
export function renderScreen<Name extends keyof RootParamList>(
  name: Name,
  params?: RootParamList[Name],
  options: RenderOptions = {},
): Promise<TestDevice> {
  const routes = name === 'Tabs' ? [{ name, params }] : [{ name: 'Tabs' }, { name, params }];
  return renderInProviders(<RootNavigator initialState={{ routes }} />, options);
}

/** Renders `element` alone on a screen, inside every provider. */
export function renderWithApp(
  element: ReactNode,
  options: RenderOptions = {},
): Promise<TestDevice> {
  return renderInProviders(
    <NavigationContainer>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs">{() => element}</Stack.Screen>
      </Stack.Navigator>
    </NavigationContainer>,
    options,
  );
}
