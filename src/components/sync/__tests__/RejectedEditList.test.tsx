import { act, fireEvent, screen, within } from '@testing-library/react-native';

import { ApiError } from '../../../services/api/ApiError';
import { buildFlight, buildSegment, buildTrip } from '../../../testing/factories';
import { freezeClock } from '../../../testing/freezeClock';
import { renderApp, renderScreen } from '../../../testing/renderWithApp';

const trip = buildTrip();
const hotel = buildSegment();
const flight = buildFlight();
const CONFLICT = new ApiError(409, 'edit_conflict', 'The record was edited later.');

/** Makes edits offline, then has the server answer the first with `error`. */
async function renderRefusal(records, makeEdits, error) {
  freezeClock('2027-05-01T09:00:00Z');
  const device = await renderApp({ ...records, isOnline: false });
  await act(() => makeEdits(device.actions));
  device.server.faults.push(error);
  await act(async () => device.setOnline(true));
  return device;
}

const renderTripConflict = () =>
  renderRefusal(
    { trips: [trip] },
    ({ saveTrip }) => saveTrip({ ...trip, title: 'My title' }),
    CONFLICT,
  );

const pressLastButton = (name) => fireEvent.press(screen.getAllByRole('button', { name }).at(-1));

test('explains a conflict', async () => {
  await renderTripConflict();

  expect(screen.getByText('“My title” wasn’t saved')).toBeOnTheScreen();
  expect(screen.getByText('A later change from another device replaced yours.')).toBeOnTheScreen();
});

test('names the limit that refused a trip, and the items that went with it', async () => {
  const saveTripWithHotel = async (actions) => {
    await actions.saveTrip(trip);
    await actions.saveSegment(hotel);
  };

  await renderRefusal({}, saveTripWithHotel, new ApiError(422, 'trip_limit_reached', 'Limit'));

  expect(screen.getByText(/limit of 2,000 trips/)).toBeOnTheScreen();
  expect(screen.getByText('Its item will be saved with it.')).toBeOnTheScreen();
});

test('reopens a refused trip in the editor', async () => {
  await renderTripConflict();

  pressLastButton('Reopen my version');

  expect(await screen.findByDisplayValue('My title')).toBeOnTheScreen();
});

test.each([
  ['hotel', hotel],
  ['flight', flight],
])('reopens a refused %s in its editor', async (_type, segment) => {
  const saveSegment = (actions) => actions.saveSegment({ ...segment, bookingRef: 'X7K2QP' });
  await renderRefusal({ trips: [trip] }, saveSegment, new ApiError(422, 'validation_failed', ''));

  pressLastButton('Reopen my version');

  expect(await screen.findByDisplayValue('X7K2QP')).toBeOnTheScreen();
});

describe('an item whose trip was deleted on another device', () => {
  const otherTrip = buildTrip({ id: 'other-trip', title: 'Porto weekend' });

  async function renderOrphanedSegment(segment) {
    freezeClock('2027-05-01T09:00:00Z');
    const device = await renderApp({ trips: [trip, otherTrip], isOnline: false });
    await act(() => device.actions.saveSegment({ ...segment, bookingRef: 'X7K2QP' }));
    device.server.database.writeChanges({ deletedTripIds: [trip.id] });
    await act(async () => device.setOnline(true));
    return device;
  }

  test.each([
    ['hotel', hotel],
    ['flight', flight],
  ])('is saved to another trip as the %s that was typed', async (type, segment) => {
    const { server } = await renderOrphanedSegment(segment);

    pressLastButton('Reopen my version');
    const sheet = within(screen.getByLabelText('Add to which trip?'));
    fireEvent.press(sheet.getByText('Porto weekend'));
    await screen.findByDisplayValue('X7K2QP');
    await act(async () => pressLastButton(`Save ${type}`));

    expect(server.database.listRecords('segments')).toMatchObject([
      { tripId: otherTrip.id, bookingRef: 'X7K2QP' },
    ]);
  });

  test('stays in its open editor', async () => {
    freezeClock('2027-05-01T09:00:00Z');
    const params = { tripId: trip.id, type: 'hotel', segmentId: hotel.id };
    const { server } = await renderScreen('SegmentEditor', params, {
      trips: [trip],
      segments: [hotel],
    });

    await act(async () => server.publishChanges({ deletedTripIds: [trip.id] }));

    expect(screen.getByDisplayValue(hotel.title)).toBeOnTheScreen();
  });
});

test('discards a refused edit after a confirmation', async () => {
  const device = await renderTripConflict();

  pressLastButton('Discard');
  await screen.findByText('Discard your version?');
  await act(async () => pressLastButton('Discard'));

  expect(device.state.rejectedEdits).toEqual([]);
});

test('explains a delete that lost to a later edit', async () => {
  await renderRefusal({ trips: [trip] }, ({ deleteTrip }) => deleteTrip(trip.id), CONFLICT);

  expect(screen.getByText('“Spring in Lisbon” wasn’t deleted')).toBeOnTheScreen();
});

test('reports full storage', async () => {
  const { storage, server } = await renderApp();
  storage.capacity = storage.size;

  await act(async () => server.publishChanges({ trips: [trip] }));

  expect(screen.getByText('Your phone’s storage is full')).toBeOnTheScreen();
});
