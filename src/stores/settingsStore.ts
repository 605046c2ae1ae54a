import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand';

import type { Airport } from '../domain/models';
import { LANGUAGES } from '../i18n/languages';
import {
  attemptWrite,
  defineFormat,
  getDeviceKey,
  readValue,
  writeValues,
  type KeyValueStorage,
} from '../services/storage';

const SETTINGS_KEY = getDeviceKey('settings');
const MAX_RECENT_AIRPORT_COUNT = 6;

const AIRPORT_FORMAT = defineFormat<Airport>(z.object({ iata: z.string(), timeZone: z.string() }));

/** Each field falls back to its default by itself. */
const SETTINGS_FORMAT = z.object({
  /** Null follows the device. */
  language: z.enum(LANGUAGES).nullable().catch(null),
  appearance: z.enum(['system', 'light', 'dark']).catch('system'),
  isSatellite: z.boolean().catch(false),
  hasPromptedForAlerts: z.boolean().catch(false),
  checkinUrlsByCarrier: z.record(z.string(), z.string()).catch({}),
  /** Most recent first. */
  recentAirports: z.array(AIRPORT_FORMAT).catch([]),
});

export type Settings = z.infer<typeof SETTINGS_FORMAT>;

export interface SettingsState extends Settings {
  updateSettings(changes: Partial<Settings>): void;
  rememberCheckinUrl(carrierCode: string, checkinUrl: string): void;
  rememberAirport(airport: Airport): void;
  /** Resets the settings that are derived from the user's trips. */
  clearPersonalSettings(): void;
  loadSettings(): Promise<void>;
}

export function createSettingsStore(storage: KeyValueStorage): StoreApi<SettingsState> {
  return createStore<SettingsState>((set, get) => ({
    ...SETTINGS_FORMAT.parse({}),

    updateSettings(changes) {
      set(changes);
      void attemptWrite(writeValues(storage, [[SETTINGS_KEY, SETTINGS_FORMAT.parse(get())]]));
    },

    rememberCheckinUrl(carrierCode, checkinUrl) {
      const checkinUrlsByCarrier = { ...get().checkinUrlsByCarrier, [carrierCode]: checkinUrl };
      get().updateSettings({ checkinUrlsByCarrier });
    },

    rememberAirport(airport) {
      const otherAirports = get().recentAirports.filter(({ iata }) => iata !== airport.iata);
      const recentAirports = [airport, ...otherAirports].slice(0, MAX_RECENT_AIRPORT_COUNT);
      get().updateSettings({ recentAirports });
    },

    clearPersonalSettings() {
      get().updateSettings({ checkinUrlsByCarrier: {}, recentAirports: [] });
    },

    async loadSettings() {
      set((await readValue(storage, SETTINGS_KEY, SETTINGS_FORMAT)) ?? {});
    },
  }));
}
