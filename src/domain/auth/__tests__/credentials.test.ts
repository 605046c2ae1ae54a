import { emailSchema, parseCodeInput } from '../credentials';

describe('emailSchema', () => {
  test.each([
    [' Name@Example.COM ', 'name@example.com'],
    ['name+trips@example.co.uk\n', 'name+trips@example.co.uk'],
    ['ｎａｍｅ＠ｅｘａｍｐｌｅ．ｊｐ', 'name@example.jp'],
    ['jörg@münchen.example', 'jörg@münchen.example'],
  ])('normalizes %j', (text, expectedEmail) => {
    expect(emailSchema.parse(text)).toBe(expectedEmail);
  });

  test.each(['', 'name', 'name@example', 'name@@example.com', 'first last@example.com'])(
    'rejects %j',
    (text) => {
      expect(emailSchema.safeParse(text).success).toBe(false);
    },
  );
});

describe('parseCodeInput', () => {
  test.each([
    ' 004 217\n',
    '004-217',
    '００４２１７',
    'Your code is 004217. It expires in 10 minutes.',
  ])('reads the pasted text %j', (text) => {
    expect(parseCodeInput(text, '')).toBe('004217');
  });

  test('appends a typed digit', () => {
    expect(parseCodeInput('004', '00')).toBe('004');
  });

  test('a code pasted after some digits replaces them', () => {
    expect(parseCodeInput('12004217', '12')).toBe('004217');
  });

  test('a digit typed after a complete code starts a new one', () => {
    expect(parseCodeInput('4819267', '481926')).toBe('7');
  });
});
