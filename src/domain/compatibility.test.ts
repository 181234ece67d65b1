import * as fc from 'fast-check';

import { assertProperty, entriesArbitrary, itemsArbitrary } from '../../tests/helpers/arbitraries';
import {
  createEntries,
  createEntry,
  createItem,
  createItems,
  createTestFriend,
} from '../../tests/helpers/factories';
import { createCatalog } from './catalog';
import { computeCategoryAgreements, computeCompatibility, getScoreHeading } from './compatibility';
import { resolveFriendItems } from './effectiveVerdict';

const resolveItems = (entries, items, myVerdicts = {}) =>
  resolveFriendItems(createTestFriend(items, { myVerdicts }), createCatalog(entries));
const compareWith = (...parameters) => computeCompatibility(resolveItems(...parameters));

describe('effective verdict', () => {
  const sushi = createItem('Sushi', 'like', { nameZh: '寿司' });
  const resolveSushi = (entries, myVerdicts) => resolveItems(entries, [sushi], myVerdicts)[0];

  it('takes the catalog verdict over myVerdict', () => {
    expect(resolveSushi([createEntry('Sushi', 'dislike')], { 0: 'like' }).effectiveVerdict).toBe(
      'dislike',
    );
  });

  it('forms one pair from myVerdict when the starter entry is unrated', () => {
    expect(
      compareWith([createEntry('Sushi', 'unrated')], [sushi], { 0: 'like' }).comparableCount,
    ).toBe(1);
  });

  it('forms no pair when the entry is Skip and myVerdict is Like', () => {
    expect(
      compareWith([createEntry('Sushi', 'skip')], [sushi], { 0: 'like' }).comparableCount,
    ).toBe(0);
  });

  it.each([
    ['the same nameZh to the same category', { nameZh: '寿司', category: 'other' }, {}],
    ['the same category to a later updatedAt', {}, { category: 'other', updatedAt: '2030' }],
    ['the later updatedAt', { updatedAt: '2030' }, {}],
  ])('prefers %s', (_description, preferredFields, otherFields) => {
    const other = createEntry('Sushi', 'like', otherFields);
    const preferred = createEntry('Sushi', 'dislike', preferredFields);

    expect(resolveSushi([other, preferred]).decidingEntryId).toBe(preferred.id);
  });

  it.each([[undefined], ['skip']])(
    'omits the friend verdict while myVerdict is %s',
    (myVerdict) => {
      expect(JSON.stringify(resolveSushi([], { 0: myVerdict }))).not.toMatch(/like/);
    },
  );
});

describe('score', () => {
  it('forms two agreeing pairs from two films with one English name', () => {
    const films = [
      ['夜', 'like'],
      ['良夜', 'dislike'],
    ];
    const createFilms = (create) =>
      films.map(([nameZh, verdict]) => create('The Night', verdict, { nameZh, category: 'film' }));

    expect(compareWith(createFilms(createEntry), createFilms(createItem))).toMatchObject({
      comparableCount: 2,
      agreementCount: 2,
    });
  });

  it.each([
    [23, 40, 58],
    [0, 5, 0],
    [5, 5, 100],
    [4, 4, null],
  ])('is, for %i agreements of %i, %s', (agreementCount, comparableCount, expectedScore) => {
    const items = createItems(agreementCount, comparableCount - agreementCount);

    expect(compareWith(createEntries(comparableCount), items).score).toBe(expectedScore);
  });

  it('counts private entries', () => {
    expect(compareWith(createEntries(5, 'like', { isPrivate: true }), createItems(5)).score).toBe(
      100,
    );
  });

  it('is within half a point of the agreement ratio', () => {
    assertProperty(
      fc.property(entriesArbitrary, itemsArbitrary, (entries, items) => {
        const { score, agreementCount, comparableCount } = compareWith(entries, items);
        fc.pre(score !== null);
        expect(Math.abs(score - (agreementCount * 100) / comparableCount)).toBeLessThanOrEqual(0.5);
      }),
    );
  });

  it('does not depend on the order of the entries or the items', () => {
    assertProperty(
      fc.property(entriesArbitrary, itemsArbitrary, (entries, items) => {
        const reversed = compareWith([...entries].reverse(), [...items].reverse());
        expect(reversed.score).toBe(compareWith(entries, items).score);
      }),
    );
  });

  it('forms at most one pair per item', () => {
    assertProperty(
      fc.property(entriesArbitrary, itemsArbitrary, (entries, items) => {
        expect(compareWith(entries, items).comparableCount).toBeLessThanOrEqual(items.length);
      }),
    );
  });
});

it('lists agreement per category, largest first', () => {
  const film = { category: 'film' };
  const items = [createItem('A'), createItem('B', 'like', film), createItem('C', 'dislike', film)];

  const compatibility = compareWith([], items, { 0: 'like', 1: 'like', 2: 'like' });

  expect(computeCategoryAgreements(compatibility)).toEqual([
    { category: 'film', agreementCount: 1, comparableCount: 2 },
    { category: 'food', agreementCount: 1, comparableCount: 1 },
  ]);
});

it.each([
  [70, 'Kindred taste'],
  [69, 'Some common ground'],
  [40, 'Some common ground'],
  [39, 'Opposites attract'],
])('heads a score of %i with %j', (score, expectedHeading) => {
  expect(getScoreHeading(score)).toBe(expectedHeading);
});
