import { correctClockOffset } from '../clockOffset';

test.each([
  [
    'a slow response leaves a correct clock alone',
    { sentAt: 0, serverTime: 10, receivedAt: 9000 },
    0,
  ],
  [
    'a fast clock gets a negative offset',
    { sentAt: 5000, serverTime: 10, receivedAt: 5020 },
    -4990,
  ],
  ['a slow clock gets a positive offset', { sentAt: 0, serverTime: 5010, receivedAt: 20 }, 4990],
])('%s', (_name, sample, expectedOffsetMs) => {
  expect(correctClockOffset(0, sample)).toBe(expectedOffsetMs);
});
