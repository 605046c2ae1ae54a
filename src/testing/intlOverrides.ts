import { freezeClock } from './freezeClock';

const { DateTimeFormat } = Intl;
let zoneChangeCount = 0;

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

/**
 * Changes the zone that Intl reports in this test, and freezes the clock at a new minute, which
 * expires the cached zone. Date keeps its offset, as it does on Hermes.
 */
export function setDeviceTimeZone(timeZone: string): void {
  overrideOptions((options) => ({ timeZone, ...options }));
  zoneChangeCount += 1;
  freezeClock(new Date(Date.UTC(2027, 4, 1, 0, zoneChangeCount)).toISOString());
}
