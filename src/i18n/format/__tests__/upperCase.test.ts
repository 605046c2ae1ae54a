import { capitalize } from '../upperCase';

test.each([
  ['środa', 'Środa'],
  ['domingo, 10 de enero', 'Domingo, 10 de enero'],
  ['1月10日日曜日', '1月10日日曜日'],
])('capitalize turns %s into %s', (text, expected) => {
  expect(capitalize(text)).toBe(expected);
});
