// React Native's URL class does not validate, so the parts are matched here. The host must end in
// a top-level domain, which also rules out other schemes and "user:password@".
const HOST_LABEL_SOURCE = '[a-z0-9\\u00c0-\\uffff-]+';
const URL_PATTERN = new RegExp(
  `^(?:(https?)://)?((?:${HOST_LABEL_SOURCE}\\.)+(?!\\d)${HOST_LABEL_SOURCE}(?::\\d{1,4})?(?:[/?#]\\S*)?)$`,
  'i',
);

/** Returns an absolute HTTP(S) URL, with https for a bare host, or null if `text` is not one. */
export function parseCheckinUrl(text: string): string | null {
  const [, scheme = 'https', address] = URL_PATTERN.exec(text.trim()) ?? [];
  return address ? `${scheme.toLowerCase()}://${address}` : null;
}
