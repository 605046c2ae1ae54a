import { Appearance } from 'react-native';

import { createSettingsStore } from '../../../stores/settingsStore';
import { MemoryStorage } from '../../../testing/MemoryStorage';
import { bindNativeAppearance } from '../nativeAppearance';

test('the native colour scheme follows the setting, and returns to the system', () => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme').mockImplementation();
  const settingsStore = createSettingsStore(new MemoryStorage());
  bindNativeAppearance(settingsStore);

  settingsStore.getState().updateSettings({ appearance: 'dark' });
  settingsStore.getState().updateSettings({ appearance: 'system' });

  expect(setColorScheme.mock.calls).toEqual([['dark'], ['unspecified']]);
});
