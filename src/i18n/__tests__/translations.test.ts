import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { LANGUAGES } from '../languages';
import { loadTranslation } from '../loadTranslation';

const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;
const SOURCE_DIRECTORY = path.resolve(__dirname, '../..');

function flattenStrings(node, prefix = ''): [string, string][] {
  return Object.entries(node).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flattenStrings(value, `${prefix}${key}.`),
  );
}

const loadStrings = (language) => new Map(flattenStrings(loadTranslation(language)));
const removePluralSuffix = (key) => key.replace(PLURAL_SUFFIX, '');

/** Lists the {{variables}} and <tags> of `text`, except count, which a plural form may spell out. */
function listPlaceholders(text) {
  const placeholders = new Set(text.match(/{{[^}]+}}|<\/?\w+\/?>/g));
  return [...placeholders].filter((placeholder) => placeholder !== '{{count}}').sort();
}

function readSourceCode() {
  return readdirSync(SOURCE_DIRECTORY, { recursive: true })
    .filter((filePath) => /\.tsx?$/.test(filePath) && !filePath.includes('__tests__'))
    .map((filePath) => readFileSync(path.join(SOURCE_DIRECTORY, filePath), 'utf8'))
    .join('\n');
}

const english = loadStrings('en');
const englishKeys = [...new Set([...english.keys()].map(removePluralSuffix))];
const pluralKeys = englishKeys.filter((key) => english.has(`${key}_other`));

test('every key is used by the source code', () => {
  const sourceCode = readSourceCode();
  const templatePrefixes = [...sourceCode.matchAll(/`(\w+\.[\w.]*)\$\{/g)].map((match) => match[1]);

  const unusedKeys = englishKeys.filter(
    (key) =>
      !sourceCode.includes(`'${key}'`) &&
      !sourceCode.includes(`"${key}"`) &&
      !templatePrefixes.some((prefix) => key.startsWith(prefix)),
  );

  expect(unusedKeys).toEqual([]);
});

describe.each(LANGUAGES)('%s', (language) => {
  const strings = loadStrings(language);

  test('has exactly the English keys', () => {
    const keys = new Set([...strings.keys()].map(removePluralSuffix));

    expect({
      missing: englishKeys.filter((key) => !keys.has(key)),
      extra: [...keys].filter((key) => !englishKeys.includes(key)),
    }).toEqual({ missing: [], extra: [] });
  });

  test('has every plural form', () => {
    const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
    const expectedKeys = pluralKeys.flatMap((key) =>
      pluralCategories.map((category) => `${key}_${category}`),
    );

    expect(expectedKeys.filter((key) => !strings.has(key))).toEqual([]);
  });

  test('has the placeholders of the English text', () => {
    const mismatches = [...strings].filter(([key, text]) => {
      const englishText = english.get(key) ?? english.get(`${removePluralSuffix(key)}_other`) ?? '';
      return listPlaceholders(text).join() !== listPlaceholders(englishText).join();
    });

    expect(mismatches).toEqual([]);
  });

  test('has only typographic apostrophes', () => {
    expect([...strings].filter(([, text]) => text.includes("'"))).toEqual([]);
  });

  test('has no empty text', () => {
    expect([...strings].filter(([, text]) => text.trim() === '')).toEqual([]);
  });
});
