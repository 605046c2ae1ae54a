// Node has these Intl APIs and Hermes lacks them. Removing them makes a test fail where the phone would.
for (const name of ['PluralRules', 'RelativeTimeFormat', 'DisplayNames', 'ListFormat', 'Locale']) {
  Reflect.deleteProperty(Intl, name);
}
Reflect.deleteProperty(Intl.DateTimeFormat.prototype, 'formatRange');
Reflect.deleteProperty(Intl.DateTimeFormat.prototype, 'formatRangeToParts');
Reflect.deleteProperty(Intl.NumberFormat.prototype, 'formatToParts');
