const { DateTimeFormat } = Intl;

afterEach(() => {
  Intl.DateTimeFormat = DateTimeFormat;
});

function overrideOptions(
  override: (options?: Intl.DateTimeFormatOptions) => Intl.DateTimeFormatOptions | undefined,
): void {
  Intl.DateTimeFormat = new Proxy(DateTimeFormat, {
    construct: (_target, [locale, options]) => new DateTimeFormat(locale, override(options)),
  });
}

/** Makes the formatters created in this test use `hourCycle`, whichever one they ask for. */
export function forceHourCycle(hourCycle: 'h12' | 'h24'): void {
  overrideOptions((options) => ({ ...options, hourCycle }));
}

/** Changes the zone that Intl reports in this test. Date keeps its offset, as it does on Hermes. */
export function setDeviceTimeZone(timeZone: string): void {
  overrideOptions((options) => ({ timeZone, ...options }));
}
