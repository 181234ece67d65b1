import * as fc from 'fast-check';

import { assertProperty, nameArbitrary } from '../../tests/helpers/arbitraries';
import { createEntry } from '../../tests/helpers/factories';
import { createCatalog, upsertEntries } from './catalog';
import { DEFAULT_QUERY, queryCatalog } from './catalogQuery';
import { getPrimaryName } from './entry';

const createChineseEntry = (nameZh) => createEntry(undefined, 'like', { nameZh });
const queryNames = (catalog, fields) =>
  queryCatalog(catalog, { ...DEFAULT_QUERY, ...fields }).map(getPrimaryName);

describe('search', () => {
  const catalog = createCatalog([
    ...['水果', '重庆', '绿茶', '上海', '杭州', '珍珠奶茶'].map(createChineseEntry),
    createEntry('Piñata'),
    createEntry('Sushi', 'like', { nameZh: '寿司' }),
  ]);

  it.each([
    ['水', '水果'],
    ['pinata', 'Piñata'],
    ['ＳＵＳＨＩ', 'Sushi'],
    ['chongqing', '重庆'],
    ['cq', '重庆'],
    ['司', 'Sushi'],
    ['ush', 'Sushi'],
    ['shousi', 'Sushi'],
    ['shou si', 'Sushi'],
    ["shou'si", 'Sushi'],
    ['shòusī', 'Sushi'],
    ['ss', 'Sushi'],
    ['lvcha', '绿茶'],
    ['lücha', '绿茶'],
    ['naich', '珍珠奶茶'],
    ['hang', '杭州'],
  ])('%j finds only %j', (searchText, expectedName) => {
    expect(queryNames(catalog, { searchText })).toEqual([expectedName]);
  });

  it.each(['.*', '(', "'", 'sushi寿司'])('%j finds nothing', (searchText) => {
    expect(queryNames(catalog, { searchText })).toEqual([]);
  });

  it('finds an entry by any substring of its name', () => {
    const characters = fc.constantFrom(...Array.from('aBé Ｓ寿司重庆𠮷🍣’1'));
    const part = fc.string({ unit: characters });
    assertProperty(
      fc.property(part, part, part, (prefix, searchText, suffix) => {
        const entry = createChineseEntry(`x${prefix}${searchText}${suffix}`);
        expect(queryNames(createCatalog([entry]), { searchText })).toHaveLength(1);
      }),
    );
  });

  it('finds an entry by its whole name, in any script', () => {
    assertProperty(
      fc.property(nameArbitrary, (name) => {
        expect(queryNames(createCatalog([createEntry(name)]), { searchText: name })).toEqual([
          name,
        ]);
      }),
    );
  });

  it('finds a renamed entry by its new name', () => {
    const entry = createEntry('Tea');
    const original = createCatalog([entry]);
    queryNames(original, { searchText: 'tea' });

    const renamed = upsertEntries(original, [{ ...entry, nameEn: 'Coffee' }]);

    expect(queryNames(renamed, { searchText: 'coffee' })).toEqual(['Coffee']);
  });
});

describe('sort', () => {
  it('interleaves Chinese names, by pinyin, with English names', () => {
    const entries = [...['三体', '白夜行'].map(createChineseEntry), createEntry('Jazz')];
    const catalog = createCatalog([...entries, createChineseEntry('阿Q正传')]);

    expect(queryNames(catalog, { sortOrder: 'name' })).toEqual([
      '阿Q正传',
      '白夜行',
      'Jazz',
      '三体',
    ]);
  });

  it('sorts by the first displayed name', () => {
    const catalog = createCatalog([
      createEntry('Zoo', 'like', { nameZh: '阿' }),
      createEntry('Tea'),
    ]);

    expect(queryNames(catalog, { sortOrder: 'name' })).toEqual(['Tea', 'Zoo']);
  });

  it('sorts by createdAt under "newest"', () => {
    const [newer, older] = [createEntry('Newer'), createEntry('Older')];

    expect(queryNames(createCatalog([older, newer]), {})).toEqual(['Newer', 'Older']);
  });

  it.each(['newest', 'name'])('breaks ties by id under %j', (sortOrder) => {
    const entry = createEntry('Tea');
    const catalog = createCatalog(['b', 'c', 'a'].map((id) => ({ ...entry, id })));

    const entries = queryCatalog(catalog, { ...DEFAULT_QUERY, sortOrder });

    expect(entries.map(({ id }) => id)).toEqual(['a', 'b', 'c']);
  });
});
