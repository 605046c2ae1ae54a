import { buildFlightDetails, buildOffer, buildOfferList } from '../../../testing/bookingFactories';
import { getOfferDates, sortOffers } from '../offers';

const buildFlightOffer = (id: string, amountMinor: number, departure: string, arrival: string) =>
  buildOffer({
    id,
    amountMinor,
    details: buildFlightDetails({
      departureAt: `2027-05-10T${departure}:00+02:00`,
      arrivalAt: `2027-05-10T${arrival}:00+01:00`,
    }),
  });

test.each([
  ['cheapest', ['cheap', 'early', 'fast']],
  ['fastest', ['fast', 'cheap', 'early']],
  ['earliest', ['early', 'fast', 'cheap']],
] as const)('sorts flights by %s, then by price', (order, expectedIds) => {
  const offerList = buildOfferList([
    buildFlightOffer('early', 20000, '06:00', '08:30'),
    buildFlightOffer('fast', 30000, '09:00', '11:00'),
    buildFlightOffer('cheap', 10000, '18:00', '20:30'),
  ]);

  expect(sortOffers(offerList, order).map(({ id }) => id)).toEqual(expectedIds);
});

test('the dates of a flight that arrives on the day before it leaves are in order', () => {
  const details = buildFlightDetails({
    departureAt: '2027-05-11T00:30:00+09:00',
    arrivalAt: '2027-05-10T12:55:00-10:00',
  });

  expect(getOfferDates(details)).toEqual({ startDate: '2027-05-10', endDate: '2027-05-11' });
});
