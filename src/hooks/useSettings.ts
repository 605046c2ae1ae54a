import { useStore } from 'zustand';

import { useAppRuntime } from '../stores/AppRuntimeProvider';
import type { SettingsState } from '../stores/settingsStore';

export function useSettings<Value>(selectValue: (state: SettingsState) => Value): Value {
  return useStore(useAppRuntime().settingsStore, selectValue);
}
