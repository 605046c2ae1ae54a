/**
 * Returns `text` ready for `textTransform: 'uppercase'`, which ignores the app's language and
 * would turn the Turkish "i" into "I" instead of "İ".
 */
export function prepareUpperCase(text: string, language: string): string {
  return language === 'tr' ? text.replaceAll('i', 'İ') : text;
}
