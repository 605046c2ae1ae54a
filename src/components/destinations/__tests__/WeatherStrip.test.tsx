import { screen } from '@testing-library/react-native';
import { getLocales } from 'expo-localization';

import { buildTrip } from '../../../testing/factories';
import { FakeServer } from '../../../testing/FakeServer';
import { renderWithApp } from '../../../testing/renderWithApp';
import { WeatherStrip } from '../WeatherStrip';

const MONDAY = { date: '2027-05-10', highCelsius: 25, lowCelsius: 15, icon: 'sunny' };

function createServer() {
  const server = new FakeServer();
  server.on('GET /weather', () => ({ items: [MONDAY], isSample: true }));
  server.on('GET /country', () => ({ countryCode: 'PT', currency: 'EUR' }));
  return server;
}

const renderStrip = (server = createServer()) =>
  renderWithApp(<WeatherStrip trip={buildTrip()} />, { server });

test('a day reads as one phrase', async () => {
  await renderStrip();

  expect(await screen.findByLabelText('Monday: sunny, high 25°, low 15°')).toBeOnTheScreen();
});

test('temperatures follow the unit of the device', async () => {
  jest
    .mocked(getLocales)
    .mockReturnValue([{ languageCode: 'en', regionCode: 'US', temperatureUnit: 'fahrenheit' }]);

  await renderStrip();

  expect(await screen.findByText('77°')).toBeOnTheScreen();
});

test('sample weather is labelled', async () => {
  await renderStrip();

  expect(await screen.findByText(/Sample data$/)).toBeOnTheScreen();
});

test('the heading names the dates of the forecast', async () => {
  await renderStrip();

  expect(await screen.findByText(/^10\sMay/)).toBeOnTheScreen();
});

test('a failure shows "Weather unavailable"', async () => {
  const server = createServer();
  server.refuse('GET /weather', 503, 'weather_unavailable');

  await renderStrip(server);

  expect(await screen.findByText('Weather unavailable')).toBeOnTheScreen();
});

test('the local currency is named', async () => {
  await renderStrip();

  expect(await screen.findByText('Local currency: EUR')).toBeOnTheScreen();
});
