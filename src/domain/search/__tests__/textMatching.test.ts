import { filterByQuery } from '../textMatching';

test.each(['sao', 'PAULO', 'são-pau', ''])('matches São Paulo with "%s"', (query) => {
  expect(filterByQuery(['São Paulo'], query, String)).toEqual(['São Paulo']);
});

test('does not match from the middle of a word', () => {
  expect(filterByQuery(['São Paulo'], 'aulo', String)).toEqual([]);
});
