import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildFlight, buildSegment, buildTrip, TRIP_ID } from '../../testing/factories';
import { dragMap, pressButton } from '../../testing/interactions';
import { renderScreen } from '../../testing/renderWithApp';

const FRANKFURT_HOTEL = {
  name: 'Hotel am Main',
  address: 'Kaiserstraße 40, Frankfurt',
  lat: 50.11,
  lng: 8.67,
  timeZone: 'Europe/Berlin',
  countryCode: 'DE',
  isApproximate: false,
};

async function chooseFrankfurtHotel(server) {
  server.on('GET /addresses', () => ({ items: [FRANKFURT_HOTEL] }));
  await pressButton(/^Address/);
  fireEvent.changeText(screen.getByRole('searchbox'), 'hotel');
  await pressButton(/^Hotel am Main/);
}

function renderEditor(params, segments = []) {
  const data = { trips: [buildTrip()], segments };
  return renderScreen('SegmentEditor', { tripId: TRIP_ID, type: 'hotel', ...params }, data);
}

function expectSavedSegment(server, expectedFields) {
  return waitFor(() =>
    expect(server.database.listRecords('segments')).toMatchObject([expectedFields]),
  );
}

beforeEach(() => jest.setSystemTime(Date.parse('2027-05-01T12:00:00Z')));

describe('the segment editor', () => {
  it('takes the name, pin and time zone from the chosen hotel', async () => {
    const { server } = await renderEditor();

    await chooseFrankfurtHotel(server);
    await pressButton('Save hotel');

    await expectSavedSegment(server, {
      title: 'Hotel am Main',
      address: 'Kaiserstraße 40, Frankfurt',
      lat: 50.11,
      startAt: '2027-05-10T15:00:00+02:00',
    });
  });

  it('keeps a name that the user typed', async () => {
    const { server } = await renderEditor();
    fireEvent.changeText(screen.getByLabelText('Name'), 'First night');

    await chooseFrankfurtHotel(server);

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('First night');
  });

  it('warns about an address far from the trip', async () => {
    const { server } = await renderEditor();

    await chooseFrankfurtHotel(server);

    expect(screen.getByText(/^This is 1,8\d\d\skm from Lisbon/)).toBeOnTheScreen();
  });

  it('does not warn about an address near an airport of the trip', async () => {
    const { server } = await renderEditor({}, [buildFlight()]);

    await chooseFrankfurtHotel(server);

    expect(screen.queryByText(/from Lisbon/)).toBeNull();
  });

  it('asks for the pick-up time of a taxi', async () => {
    await renderEditor({ type: 'taxi' });

    await pressButton('Save taxi');

    expect(screen.getByText('Choose a time')).toBeOnTheScreen();
  });

  it('warns about a date outside the trip, and still saves', async () => {
    const hotel = buildSegment();
    const { server } = await renderEditor({ segmentId: hotel.id }, [hotel]);

    await pressButton(/^Check-out date/);
    fireEvent.press(screen.getByTestId('calendar-day-2027-05-16'));
    expect(screen.getByText(/outside/)).toBeOnTheScreen();
    await pressButton('Save hotel');

    await expectSavedSegment(server, { endAt: '2027-05-16T11:00:00+01:00' });
  });

  it('asks before discarding a change', async () => {
    await renderEditor();
    fireEvent.changeText(screen.getByLabelText('Notes'), 'Blue door');

    await pressButton('Close');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('says when the segment has been deleted', async () => {
    await renderEditor({ segmentId: 'deleted' });

    expect(screen.getByText('This item is gone')).toBeOnTheScreen();
  });
});

describe('the pin editor', () => {
  function renderPinEditor(segment, endpoint, options = {}) {
    const data = { trips: [buildTrip()], segments: [segment], ...options };
    return renderScreen('PinEditor', { segmentId: segment.id, endpoint }, data);
  }

  it('moves only the chosen end of a taxi', async () => {
    const taxi = buildSegment({ type: 'taxi', endAddress: 'Beco 3' });
    const { server } = await renderPinEditor(taxi, 'end');

    dragMap({ lat: 38.7, lng: -9.2 });
    await pressButton('Save location');

    await expectSavedSegment(server, { lat: taxi.lat, endLat: 38.7, isEndPinManual: true });
  });

  it('moves the one pin of a hotel from either endpoint', async () => {
    const { server } = await renderPinEditor(buildSegment(), 'end');

    dragMap({ lat: 38.7, lng: -9.2 });
    await pressButton('Save location');

    await expectSavedSegment(server, { lat: 38.7, endLat: null, isPinManual: true });
  });

  it('sets the location by search when there is no map', async () => {
    const { server } = await renderPinEditor(buildSegment({ lat: null, lng: null }), 'start', {
      platform: { isMapAvailable: false },
    });

    await chooseFrankfurtHotel(server);
    await pressButton('Save location');

    await expectSavedSegment(server, { lat: 50.11, isPinManual: false });
  });
});
