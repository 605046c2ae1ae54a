import { MemoryStorage } from '../../testing/MemoryStorage';
import { createSettingsStore } from '../settingsStore';

async function loadSettings(storage) {
  const store = createSettingsStore(storage);
  await store.getState().loadSettings();
  return store.getState();
}

test('settings survive a restart', async () => {
  const storage = new MemoryStorage();
  (await loadSettings(storage)).updateSettings({ appearance: 'dark', language: 'de' });

  expect(await loadSettings(storage)).toMatchObject({ appearance: 'dark', language: 'de' });
});

test('an invalid setting falls back to its default without resetting the others', async () => {
  const storage = new MemoryStorage();
  storage.values.set('gatefold:v1:settings', '{"language":"xx","appearance":"dark"}');

  expect(await loadSettings(storage)).toMatchObject({ appearance: 'dark', language: null });
});

test('a recent airport moves to the front and is listed once', () => {
  const store = createSettingsStore(new MemoryStorage());

  for (const iata of ['FRA', 'LIS', 'FRA'])
    store.getState().rememberAirport({ iata, timeZone: 'UTC' });

  expect(store.getState().recentAirports.map(({ iata }) => iata)).toEqual(['FRA', 'LIS']);
});
