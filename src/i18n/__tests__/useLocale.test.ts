import { renderHook } from '@testing-library/react-native';
import { getCalendars } from 'expo-localization';

import { applyLanguage } from '../i18n';
import { useLocale } from '../useLocale';

test("reads the device's settings once for all components", () => {
  jest.mocked(getCalendars).mockClear();

  renderHook(useLocale);
  renderHook(useLocale);

  expect(getCalendars).toHaveBeenCalledTimes(1);
});

test("reads the device's settings again after applyLanguage", () => {
  renderHook(useLocale);
  jest.mocked(getCalendars).mockReturnValue([{ uses24hourClock: false, firstWeekday: 1 }]);

  applyLanguage('en');

  expect(renderHook(useLocale).result.current.uses24HourClock).toBe(false);
});
