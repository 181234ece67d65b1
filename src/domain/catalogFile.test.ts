import { createEntry } from '../../tests/helpers/factories';
import { createCatalogFileName, serializeCatalogFile } from './catalogFile';

it("writes only the format's fields", () => {
  const entry = createEntry('Sushi', 'like', { nameZh: '寿司', photoPath: 'photos/entry-1.jpg' });
  const header = { exportId: 'id', ownerLabel: 'Lin', exportedAt: '2027-01-02T10:00:00.000Z' };

  expect(JSON.parse(serializeCatalogFile({ ...header, items: [entry] }))).toEqual({
    formatVersion: 1,
    ...header,
    items: [{ nameZh: '寿司', nameEn: 'Sushi', category: 'food', verdict: 'like' }],
  });
});

it.each([
  ['阿杰 🍣', '阿杰 🍣.tastecat'],
  ['../a/b', '__a_b.tastecat'],
  ['100% <me>?', '100_ _me__.tastecat'],
  ['..', '_.tastecat'],
  ['con', 'con_.tastecat'],
  ['a\u202egpj', 'a_gpj.tastecat'],
])('names the file for the label %j %j', (ownerLabel, expectedFileName) => {
  expect(createCatalogFileName(ownerLabel)).toBe(expectedFileName);
});
