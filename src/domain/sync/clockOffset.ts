/** One request, in epoch milliseconds: `sentAt` and `receivedAt` are on the device's clock. */
export interface ClockSample {
  sentAt: number;
  serverTime: number;
  receivedAt: number;
}

/**
 * Returns the server's clock minus the device's. The server read its clock at some moment during
 * the request, so `previousOffsetMs` moves only as far as `sample` requires. A slow response, or an
 * app that was suspended while it waited, therefore does not shift the clock.
 */
export function correctClockOffset(previousOffsetMs: number, sample: ClockSample): number {
  const minOffsetMs = sample.serverTime - sample.receivedAt;
  const maxOffsetMs = sample.serverTime - sample.sentAt;
  return Math.min(Math.max(previousOffsetMs, minOffsetMs), maxOffsetMs);
}
