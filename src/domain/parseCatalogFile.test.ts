import * as fc from 'fast-check';

import { assertProperty, nameArbitrary } from '../../tests/helpers/arbitraries';
import { createFileItem, createFileItems, createFileText } from '../../tests/helpers/catalogFiles';
import { serializeCatalogFile } from './catalogFile';
import { CATEGORIES, OPINIONS } from './entry';
import { parseCatalogFile } from './parseCatalogFile';

const parseFields = (fields) => parseCatalogFile(createFileText(fields));
const parseItems = (...items) => parseFields({ items });
const GBK_NAME = Buffer.from([0xca, 0xd9, 0xcb, 0xbe]).toString('utf8');

describe('rejection', () => {
  it.each([
    ['an empty file', '', 'damaged'],
    ['truncated JSON', createFileText().slice(0, -20), 'damaged'],
    ['a file truncated inside a character', '{"items":[{"nameZh":"\ufffd', 'damaged'],
    ['other JSON', '[1, 2]', 'damaged'],
    ['deep nesting', '['.repeat(200_000) + ']'.repeat(200_000), 'damaged'],
    ['formatVersion 0', createFileText({ formatVersion: 0 }), 'damaged'],
    ['an empty exportId', createFileText({ exportId: '' }), 'damaged'],
    ['a 65-character exportId', createFileText({ exportId: 'x'.repeat(65) }), 'damaged'],
    ['formatVersion 2 in another shape', '{"formatVersion":2}', 'newerVersion'],
    ['1,001 items', createFileText({ items: createFileItems(1_001) }), 'tooManyItems'],
    ['no items', createFileText({ items: [] }), 'noReadableItems'],
    ['only invalid items', createFileText({ items: [null, 3, {}] }), 'noReadableItems'],
    ['GBK text', createFileText({ items: [createFileItem(GBK_NAME)] }), 'notUtf8'],
  ])('names the cause for %s', (_description, text, expectedCause) => {
    expect(parseCatalogFile(text)).toEqual({ isAccepted: false, cause: expectedCause });
  });
});

describe('tolerated forms', () => {
  const cleanText = createFileText();

  it.each([
    ['a byte order mark', `\ufeff${cleanText}`],
    ['CRLF and tabs', JSON.stringify(JSON.parse(cleanText), null, '\t').replace(/\n/g, '\r\n')],
    ['full-width keywords', cleanText.replace(/"like"/g, '"ｌｉｋｅ"')],
    ['a date with a space and a bare offset', cleanText.replace('T10:00:00Z', ' 18:00:00+0800')],
    ['unknown fields', cleanText.replace(/\{/g, '{"note":[1],')],
    ['other letter case', cleanText.replace(/"food"/g, '"Food"').replace(/"like"/g, '"LIKE"')],
  ])('reads a file with %s like the clean one', (_description, text) => {
    expect(parseCatalogFile(text)).toEqual({ ...parseCatalogFile(cleanText), isAccepted: true });
  });

  it('accepts 1,000 items', () => {
    expect(parseFields({ items: createFileItems(1_000) }).file.items).toHaveLength(1_000);
  });

  it.each([[null], [' ']])('treats the name %j as absent', (nameZh) => {
    expect(
      parseItems(createFileItem('Tea', 'like', { nameZh })).file.items[0].nameZh,
    ).toBeUndefined();
  });

  it('puts an unknown category in "other"', () => {
    const item = createFileItem('Dune', 'like', { category: 'book' });

    expect(parseItems(item).file.items[0].category).toBe('other');
  });

  it.each([
    [' ', 'Friend'],
    [null, 'Friend'],
    ['𠮷'.repeat(41), '𠮷'.repeat(40)],
  ])('reads the ownerLabel %j as %j', (ownerLabel, expectedLabel) => {
    expect(parseFields({ ownerLabel }).file.ownerLabel).toBe(expectedLabel);
  });

  it('converts exportedAt to UTC', () => {
    const { file } = parseFields({ exportedAt: '2027-01-02T18:00:00+08:00' });

    expect(file.exportedAt).toBe('2027-01-02T10:00:00.000Z');
  });

  it('accepts a photo with line breaks', () => {
    const item = createFileItem('Tea', 'like', { photoBase64: 'QUJD\r\nREVG' });

    expect(parseItems(item).file.items[0].photoBase64).toBe('QUJDREVG');
  });
});

describe('omissions', () => {
  it.each([
    ['no name', createFileItem(' ')],
    ['an 81-character name', createFileItem('x'.repeat(81))],
    ['a skip verdict', createFileItem('Jazz', 'skip')],
  ])('leaves out and counts an item with %s', (_description, item) => {
    expect(parseItems(createFileItem('Tea'), item)).toMatchObject({
      file: { items: [{ nameEn: 'Tea' }] },
      skippedItemCount: 1,
    });
  });

  it.each([
    ['malformed', 'not base64!', 1],
    ['one byte over 2 MB', Buffer.alloc(2_000_001).toString('base64'), 1],
    ['exactly 2 MB', Buffer.alloc(2_000_000).toString('base64'), 0],
  ])('keeps an item whose photo is %s', (_description, photoBase64, droppedPhotoCount) => {
    const result = parseItems(createFileItem('Tea', 'like', { photoBase64 }));

    expect([result.file.items.length, result.droppedPhotoCount]).toEqual([1, droppedPhotoCount]);
  });
});

describe('properties', () => {
  it('reads back every file that the app writes', () => {
    const item = fc.record({
      nameZh: nameArbitrary,
      nameEn: fc.option(nameArbitrary, { nil: undefined }),
      category: fc.constantFrom(...CATEGORIES),
      verdict: fc.constantFrom(...OPINIONS),
    });
    assertProperty(
      fc.property(fc.array(item, { minLength: 1 }), (items) => {
        const file = { exportId: 'id', ownerLabel: 'Lin', items };
        const savedText = Buffer.from(serializeCatalogFile(file)).toString('utf8');
        expect(parseCatalogFile(savedText).file).toEqual(file);
      }),
    );
  });

  it('returns a result when any field holds any JSON value', () => {
    const fieldName = fc.constantFrom(
      ...['formatVersion', 'exportId', 'ownerLabel', 'exportedAt', 'items'],
      ...['nameZh', 'nameEn', 'category', 'verdict', 'photoBase64'],
    );
    assertProperty(
      fc.property(fieldName, fc.jsonValue(), (name, value) => {
        const items = [createFileItem('Tea', 'like', { [name]: value })];
        expect(parseFields({ items, [name]: value })).toHaveProperty('isAccepted');
      }),
    );
  });

  it('refuses every proper prefix of a file as damaged', () => {
    const bytes = Buffer.from(createFileText());
    assertProperty(
      fc.property(fc.nat(bytes.length - 1), (byteCount) => {
        expect(parseCatalogFile(bytes.subarray(0, byteCount).toString()).cause).toBe('damaged');
      }),
    );
  });
});
