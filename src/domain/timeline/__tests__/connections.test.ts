import { buildFlight, buildSegment } from '../../../testing/factories';
import { findConnection } from '../connections';
import { listTimelineEvents } from '../eventOrder';

function buildInboundFlight(estimatedArrivalTime: string) {
  return buildFlight({
    flight: { estimatedArrivalAt: `2027-05-10T${estimatedArrivalTime}:00+01:00` },
  });
}

function listOnwardEvents(flight = {}, startAt = '2027-05-10T17:30:00+01:00') {
  return listTimelineEvents([
    buildFlight({
      startAt,
      flight: { depIata: 'LIS', depCity: 'Lisbon', arrIata: 'FNC', ...flight },
    }),
  ]);
}

test.each([
  ['16:30', 60, 'none'],
  ['16:31', 59, 'tight'],
  ['17:00', 30, 'tight'],
  ['17:01', 29, 'atRisk'],
  ['17:45', -15, 'atRisk'],
])(
  'rates a landing at %s, %i minutes before the next flight, as %s',
  (arrivalTime, minutes, risk) => {
    expect(findConnection(buildInboundFlight(arrivalTime), listOnwardEvents())).toMatchObject({
      kind: 'layover',
      minutes,
      risk,
    });
  },
);

test('counts the delay of the onward flight', () => {
  const onwardEvents = listOnwardEvents({ estimatedDepartureAt: '2027-05-10T18:30:00+01:00' });

  expect(findConnection(buildInboundFlight('17:10'), onwardEvents)).toMatchObject({
    minutes: 80,
    risk: 'none',
  });
});

test.each([
  ['a cancelled flight', listOnwardEvents({ status: 'cancelled' })],
  ['the return flight of a day trip', listOnwardEvents({ arrIata: 'FRA' })],
  ['a flight from another city', listOnwardEvents({ depIata: 'OPO', depCity: 'Porto' })],
  ['a flight over a day later', listOnwardEvents({}, '2027-05-11T17:30:00+01:00')],
])('finds no layover before %s', (_description, onwardEvents) => {
  expect(findConnection(buildFlight(), onwardEvents)).toBeNull();
});

test('flags a taxi that a delay has put before the landing', () => {
  const taxi = buildSegment({ type: 'taxi', startAt: '2027-05-10T16:30:00+01:00' });

  expect(findConnection(buildInboundFlight('16:50'), listTimelineEvents([taxi]))).toMatchObject({
    kind: 'transfer',
    minutes: -20,
    risk: 'tight',
  });
});
