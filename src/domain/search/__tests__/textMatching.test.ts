import { filterByQuery } from '../textMatching';

it.each(['sao', 'PAULO', 'são-pau', ''])('matches São Paulo with "%s"', (query) => {
  expect(filterByQuery(['São Paulo'], query, String)).toEqual(['São Paulo']);
});

it('does not match from the middle of a word', () => {
  expect(filterByQuery(['São Paulo'], 'aulo', String)).toEqual([]);
});
