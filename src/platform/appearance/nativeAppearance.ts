import { Appearance } from 'react-native';
import type { StoreApi } from 'zustand';

import type { SettingsState } from '../../stores/settingsStore';

/** Makes what the system draws, such as Android's time dialog, follow the Appearance setting. */
export function bindNativeAppearance(settingsStore: StoreApi<SettingsState>): void {
  settingsStore.subscribe(({ appearance }, previous) => {
    if (appearance === previous.appearance) return;
    Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance);
  });
}
