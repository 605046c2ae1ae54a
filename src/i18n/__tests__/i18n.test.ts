import { getLocales } from 'expo-localization';

import { applyLanguage, i18n } from '../i18n';
import { getLocale } from '../locale';

function setDeviceLocales(...languageTags) {
  jest.mocked(getLocales).mockReturnValue(
    languageTags.map((tag) => ({
      languageCode: tag.split('-')[0],
      regionCode: tag.split('-')[1],
    })),
  );
}

test.each([
  [1, 'one'],
  [2, 'few'],
  [5, 'many'],
  [22, 'few'],
])('Polish count %i takes the plural form "%s"', (count, expectedForm) => {
  const rule = i18n.services.pluralResolver.getRule('pl');

  expect(rule.select(count)).toBe(expectedForm);
});

test('a device in de-AT gets German', () => {
  setDeviceLocales('de-AT');

  applyLanguage(null);

  expect(i18n.language).toBe('de');
});

test('an unsupported first device language falls back to the second', () => {
  setDeviceLocales('sv-SE', 'de-DE');

  applyLanguage(null);

  expect(i18n.language).toBe('de');
});

test('a chosen language overrides the device language', () => {
  setDeviceLocales('de-DE');

  applyLanguage('fr');

  expect(i18n.language).toBe('fr');
});

test('a language is not loaded until it is chosen', () => {
  expect(i18n.hasResourceBundle('ko', 'translation')).toBe(false);
});

test('formats use the language of the app in the region of the device', () => {
  setDeviceLocales('en-AT');

  expect(getLocale('de').formatLocale).toBe('de-AT');
});
