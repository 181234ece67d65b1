import * as fc from 'fast-check';

import { CATEGORIES, OPINIONS, VERDICTS } from '../../src/domain/entry';
import { cleanText } from '../../src/domain/text';
import { createEntry } from './factories';

export function assertProperty(property) {
  return fc.assert(property, { seed: 20_270_110, numRuns: 150 });
}

const TRICKY_CHARACTERS = Array.from('aBé Ｓ寿司重庆绿𠮷🍣’"\\/\u3000\ufffd1');

/** A name as the app stores it. */
export const nameArbitrary = fc
  .oneof(
    fc.string({ unit: fc.constantFrom(...TRICKY_CHARACTERS), maxLength: 12 }),
    fc.string({ unit: 'binary', maxLength: 80 }),
  )
  .map(cleanText)
  .filter((name) => name !== '');

/** Few distinct names, so that entries and items often share a matchKey. */
const collidingSubjectArbitrary = fc.record({
  nameEn: fc.constantFrom('Tea', 'TEA', 'Jazz', 'Rain', 'Cats', 'Chess', 'Snow', 'Opera'),
  nameZh: fc.constantFrom(undefined, '甲', '乙'),
  category: fc.constantFrom(...CATEGORIES.slice(0, 2)),
});

export const entriesArbitrary = fc
  .array(fc.tuple(collidingSubjectArbitrary, fc.constantFrom(...VERDICTS), fc.nat(4)), {
    maxLength: 12,
    size: 'max',
  })
  .map((rows) =>
    rows.map(([subject, verdict, privacyDraw]) =>
      createEntry(subject.nameEn, verdict, { ...subject, isPrivate: privacyDraw === 0 }),
    ),
  );

export const itemsArbitrary = fc
  .array(fc.tuple(collidingSubjectArbitrary, fc.constantFrom(...OPINIONS)), {
    maxLength: 30,
    size: 'max',
  })
  .map((rows) => rows.map(([subject, friendVerdict]) => ({ ...subject, friendVerdict })));
