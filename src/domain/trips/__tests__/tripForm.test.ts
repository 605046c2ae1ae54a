import { i18n } from '../../../i18n/i18n';
import { buildTrip } from '../../../testing/factories';
import { createTripFormSchema, toTripFormValues } from '../tripForm';

function parseForm(overrides = {}) {
  return createTripFormSchema(i18n.t).safeParse({ ...toTripFormValues(buildTrip()), ...overrides });
}

function listErrors(overrides): string[] {
  return parseForm(overrides).error?.issues.map(({ message }) => message) ?? [];
}

test('leaves a trip unchanged by opening and saving it', () => {
  const { id, createdAt, updatedAt, ...fields } = buildTrip();

  expect(parseForm().data).toEqual(fields);
});

test('cleans the whitespace of a pasted title', () => {
  expect(parseForm({ title: '  Spring\nin  Lisbon ' }).data.title).toBe('Spring in Lisbon');
});

test.each([
  ['a same-day trip', { endDate: '2027-05-10' }],
  ['a trip of 366 days', { endDate: '2028-05-09' }],
  ['a title of 80 emoji', { title: '🌍'.repeat(80) }],
])('accepts %s', (_description, overrides) => {
  expect(listErrors(overrides)).toEqual([]);
});

test.each([
  [{ title: '  ' }, 'Give your trip a title'],
  [{ title: 'a'.repeat(81) }, 'Use 80 characters or fewer'],
  [{ destination: null }, 'Choose where you’re going'],
  [{ startDate: null }, 'Choose a start date'],
  [{ endDate: null }, 'Choose an end date'],
  [{ endDate: '2027-05-09' }, 'End date must be after start'],
  [{ endDate: '2028-05-10' }, 'A trip can last up to 366 days'],
])('refuses %j', (overrides, expected) => {
  expect(listErrors(overrides)).toEqual([expected]);
});

test('reports the date order together with other errors', () => {
  expect(listErrors({ title: '', destination: null, endDate: '2027-05-09' })).toContain(
    'End date must be after start',
  );
});
