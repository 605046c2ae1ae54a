import { getFontStyle } from '../typography';

test.each(['Lisbon', 'Łódź', 'İstanbul', 'São Tomé · 10–14 May', '€14.20'])(
  '%s is set in Sora',
  (text) => {
    expect(getFontStyle('heading', text)).toMatchObject({
      fontFamily: 'Sora_700Bold',
      fontWeight: 'normal',
    });
  },
);

test.each(['東京', 'きょうと', '서울', 'Αθήνα', 'Київ', 'กรุงเทพ', 'Hà Nội', 'Gate C4 へ'])(
  '%s is set in the system font at the weight of its variant',
  (text) => {
    expect(getFontStyle('heading', text)).toMatchObject({
      fontFamily: 'System',
      fontWeight: '700',
    });
  },
);

test('an overline in Japanese is no smaller than a footnote', () => {
  expect(getFontStyle('overline', '搭乗口').fontSize).toBe(12);
});
