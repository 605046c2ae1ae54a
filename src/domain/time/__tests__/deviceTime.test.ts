import { getDeviceDate, getMinutesAheadOfDevice, toDeviceTimestamp } from '..';
import { setDeviceTimeZone } from '../../../testing/intlOverrides';

const INSTANT = Date.parse('2027-05-10T20:00:00Z');

test("the device's date follows a change of zone while the app runs", () => {
  setDeviceTimeZone('Europe/Lisbon');
  const dateBeforeFlight = getDeviceDate(INSTANT);

  setDeviceTimeZone('Asia/Tokyo');

  expect([dateBeforeFlight, getDeviceDate(INSTANT)]).toEqual(['2027-05-10', '2027-05-11']);
});

test("a device timestamp has the offset of the device's zone", () => {
  setDeviceTimeZone('Asia/Kolkata');

  expect(toDeviceTimestamp(INSTANT)).toBe('2027-05-11T01:30:00+05:30');
});

test("a destination's lead is measured from the device's zone", () => {
  setDeviceTimeZone('America/New_York');

  expect(getMinutesAheadOfDevice(INSTANT, 'Europe/Lisbon')).toBe(300);
});
