import { parseCheckinUrl } from '../checkinUrl';

describe('parseCheckinUrl', () => {
  test.each([
    ['flytap.com/check-in', 'https://flytap.com/check-in'],
    [
      ' https://www.lufthansa.com/de?pnr=X7K2QP#start\n',
      'https://www.lufthansa.com/de?pnr=X7K2QP#start',
    ],
    ['Https://flytap.com', 'https://flytap.com'],
    ['http://checkin.example.com:8443/', 'http://checkin.example.com:8443/'],
  ])('reads %j as %s', (text, expectedUrl) => {
    expect(parseCheckinUrl(text)).toBe(expectedUrl);
  });

  test.each([
    'javascript:alert(1)',
    'javascript://flytap.com/%0Aalert(1)',
    'mailto:help@flytap.com',
    'https://flytap.com@example.com',
    'flytap',
    'flytap.com/check in',
    'https://',
  ])('refuses %s', (text) => {
    expect(parseCheckinUrl(text)).toBeNull();
  });
});
