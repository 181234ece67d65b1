import * as fc from 'fast-check';

import { assertProperty, nameArbitrary } from '../../tests/helpers/arbitraries';
import { createMatchKey } from './matchKey';

const createKey = (nameEn) => createMatchKey({ nameEn });

it.each([
  ['  Hot   POT ', 'hot pot'],
  ['Ｓｕｓｈｉ', 'sushi'],
  ['McDonald’s', "mcdonald's"],
  ['“Heroes”', '"heroes"'],
])('normalizes %j to %j', (nameEn, expectedKey) => {
  expect(createKey(nameEn)).toBe(expectedKey);
});

it('prefers nameEn', () => {
  expect(createMatchKey({ nameZh: '寿司', nameEn: 'Sushi' })).toBe('sushi');
});

it('falls back to nameZh', () => {
  expect(createMatchKey({ nameZh: '卡拉OK' })).toBe('卡拉ok');
});

it('gives the same key for every Unicode normalization form', () => {
  assertProperty(
    fc.property(nameArbitrary, fc.constantFrom('NFC', 'NFD', 'NFKC', 'NFKD'), (name, form) => {
      expect(createKey(name.normalize(form))).toBe(createKey(name));
    }),
  );
});

it('ignores the amount and kind of whitespace', () => {
  assertProperty(
    fc.property(nameArbitrary, nameArbitrary, (first, second) => {
      expect(createKey(` ${first}\u3000\t${second} `)).toBe(createKey(`${first} ${second}`));
    }),
  );
});
