let clock: jest.SpyInstance | undefined;

afterEach(() => clock?.mockRestore());

/** Fixes Date.now() at `instant` until the test ends, and leaves the timers real. */
export function freezeClock(instant: string): void {
  clock = jest.spyOn(Date, 'now').mockReturnValue(Date.parse(instant));
}
