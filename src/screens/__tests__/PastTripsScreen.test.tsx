import { act, fireEvent, screen } from '@testing-library/react-native';

import { applyLanguage } from '../../i18n/i18n';
import { buildFlight, buildTrip } from '../../testing/factories';
import { FakeServer } from '../../testing/FakeServer';
import { freezeClock } from '../../testing/freezeClock';
import { pressButton } from '../../testing/interactions';
import { renderScreen } from '../../testing/renderWithApp';

const pragueTrip = buildTrip({
  id: '00000000-0000-4000-8000-000000000002',
  title: 'Advent markets',
  destinationCity: 'Prague',
  destinationCountryCode: 'CZ',
  startDate: '2026-12-05',
  endDate: '2026-12-05',
});

function renderHistory() {
  return renderScreen('PastTrips', undefined, {
    trips: [buildTrip(), pragueTrip],
    segments: [buildFlight()],
  });
}

async function searchFor(query) {
  await pressButton('Search past trips');
  fireEvent.changeText(screen.getByLabelText('Title or destination'), query);
}

beforeEach(() => freezeClock('2027-06-01T12:00:00Z'));

test('shows the totals of trips, flights and countries', async () => {
  await renderHistory();

  expect(screen.getByLabelText('2 Trips')).toBeOnTheScreen();
  expect(screen.getByLabelText('1 Flight')).toBeOnTheScreen();
  expect(screen.getByLabelText('2 Countries')).toBeOnTheScreen();
});

test('lists the years from the latest', async () => {
  await renderHistory();

  const headings = screen.getAllByRole('heading', { name: /^20\d\d$/ });

  expect(headings.map(({ children }) => children[0])).toEqual(['2027', '2026']);
});

test('the map names the visited countries in the language of the app', async () => {
  await renderHistory();

  await act(async () => applyLanguage('de'));

  expect(screen.getByRole('img', { name: /Portugal, Tschechien/ })).toBeOnTheScreen();
});

test('a search keeps only the matching trips', async () => {
  await renderHistory();

  await searchFor('prague');

  expect(screen.getByText('Advent markets')).toBeOnTheScreen();
  expect(screen.queryByText('Spring in Lisbon')).toBeNull();
});

test('a search without a match says so', async () => {
  await renderHistory();

  await searchFor('Lima');

  expect(screen.getByText('No trips found')).toBeOnTheScreen();
});

test('the empty state opens the Trip Editor', async () => {
  await renderScreen('PastTrips');

  await pressButton('Plan a trip');

  expect(screen.getByRole('button', { name: /^Start/ })).toBeOnTheScreen();
});

test('a failed first sync is not shown as an empty history', async () => {
  const server = new FakeServer().refuse('GET /sync', 500, 'internal_error');

  await renderScreen('PastTrips', undefined, { server });

  expect(await screen.findByRole('button', { name: 'Try again' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Plan a trip' })).toBeNull();
});
