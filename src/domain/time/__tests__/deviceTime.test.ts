import { getDeviceDate, getMinutesAheadOfDevice, MINUTE_MS, toDeviceTimestamp } from '..';
import { setDeviceTimeZone } from '../../../testing/intlOverrides';

const INSTANT = Date.parse('2027-05-10T20:00:00Z');

beforeAll(() => jest.useFakeTimers({ now: INSTANT }));

function travelTo(timeZone) {
  setDeviceTimeZone(timeZone);
  jest.advanceTimersByTime(MINUTE_MS);
}

test("the device's date follows a change of zone while the app runs", () => {
  travelTo('Europe/Lisbon');
  const dateBeforeFlight = getDeviceDate(INSTANT);

  travelTo('Asia/Tokyo');

  expect([dateBeforeFlight, getDeviceDate(INSTANT)]).toEqual(['2027-05-10', '2027-05-11']);
});

test("a device timestamp has the offset of the device's zone", () => {
  travelTo('Asia/Kolkata');

  expect(toDeviceTimestamp(INSTANT)).toBe('2027-05-11T01:30:00+05:30');
});

test("a destination's lead is measured from the device's zone", () => {
  travelTo('America/New_York');

  expect(getMinutesAheadOfDevice(INSTANT, 'Europe/Lisbon')).toBe(300);
});
