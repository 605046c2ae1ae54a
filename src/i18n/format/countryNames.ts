import de from 'i18n-iso-countries/langs/de.json';
import en from 'i18n-iso-countries/langs/en.json';
import es from 'i18n-iso-countries/langs/es.json';
import fr from 'i18n-iso-countries/langs/fr.json';
import it from 'i18n-iso-countries/langs/it.json';
import ja from 'i18n-iso-countries/langs/ja.json';
import ko from 'i18n-iso-countries/langs/ko.json';
import nl from 'i18n-iso-countries/langs/nl.json';
import pl from 'i18n-iso-countries/langs/pl.json';
import pt from 'i18n-iso-countries/langs/pt.json';
import tr from 'i18n-iso-countries/langs/tr.json';
import zh from 'i18n-iso-countries/langs/zh.json';

import type { Language } from '../languages';

// Hermes has no Intl.DisplayNames.
const NAME_TABLES: Record<Language, { countries: Record<string, string | string[]> }> = {
  de,
  en,
  es,
  fr,
  it,
  ja,
  ko,
  nl,
  pl,
  pt,
  tr,
  zh,
};

/** Returns the country's shortest name in `language`, or `countryCode` if it is unknown. */
export function getCountryName(countryCode: string, language: Language): string {
  const names = [NAME_TABLES[language].countries[countryCode] ?? []].flat();
  const [shortestName] = names
    .filter((name) => name !== countryCode)
    .sort((first, second) => first.length - second.length);
  return shortestName ?? countryCode;
}
