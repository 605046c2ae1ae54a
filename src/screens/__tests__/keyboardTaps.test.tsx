// Touches in a Modal pass through its React ancestors. With the keyboard open, a ScrollView among
// them takes the first tap on a search result, unless `keyboardShouldPersistTaps` is set.
import { fireEvent, screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';

import { buildSegment, buildTrip, TRIP_ID } from '../../testing/factories';
import { renderScreen } from '../../testing/renderWithApp';

const hotel = buildSegment();

function listAncestorTapModes(element) {
  if (!element) return [];
  const modes = element.type === ScrollView ? [element.props.keyboardShouldPersistTaps] : [];
  return [...modes, ...listAncestorTapModes(element.parent)];
}

test.each([
  ['Tabs', { screen: 'Book' }, /^From/],
  ['TaxiBooking', { tripId: TRIP_ID }, /^Pick/],
  ['Route', { tripId: TRIP_ID, segmentId: hotel.id }, /address/],
  ['TripEditor', undefined, /^Destination/],
])('the search on %s receives the first tap', async (screenName, params, fieldName) => {
  await renderScreen(screenName, params, { trips: [buildTrip()], segments: [hotel] });

  fireEvent.press(await screen.findByRole('button', { name: fieldName }));

  expect(listAncestorTapModes(await screen.findByRole('searchbox'))).toEqual(['handled']);
});
