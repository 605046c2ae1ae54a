/**
 * Returns `text` ready for `textTransform: 'uppercase'`, which ignores the app's language and
 * would turn the Turkish "i" into "I" instead of "İ".
 */
export function prepareUpperCase(text: string, language: string): string {
  return language === 'tr' ? text.replaceAll('i', 'İ') : text;
}

/** For a date that starts a heading: many languages write weekdays and months in lower case. */
export function capitalize(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}
