// The fixture is data as version 1 wrote it. Never edit it: add a migration and a new fixture.
import fixture from '../../../tests/fixtures/storage-version-1.json';
import { createPhotoBytes } from '../../../tests/helpers/inMemoryFiles';
import {
  createTestDevice,
  createTestServices,
  readStoredRecords,
} from '../../../tests/helpers/testDevice';
import { createPurchaseStore } from '../../store/purchaseStore';
import { openStorage } from './openStorage';

const createVersion1Device = () => ({
  ...createTestDevice(),
  records: new Map(Object.entries(fixture.records)),
  secureRecords: new Map(Object.entries(fixture.secureRecords)),
  photos: new Map(fixture.photoPaths.map((path) => [path, createPhotoBytes(path)])),
});
const readFixture = (keyPrefix) => readStoredRecords(createVersion1Device(), keyPrefix);

it('loads every version 1 record whole', async () => {
  const { snapshot } = await openStorage(createTestServices(createVersion1Device()));

  expect({ ...snapshot, entries: new Set(snapshot.entries) }).toMatchObject({
    appState: readFixture('appState')[0],
    entries: new Set(readFixture('entry:')),
    friends: [{ record: readFixture('friend:')[0], items: readFixture('friendItems:')[0] }],
    entryDraft: readFixture('entryDraft')[0],
    invalidRecordCount: 0,
  });
});

it('keeps every version 1 photo', async () => {
  const device = createVersion1Device();

  await openStorage(createTestServices(device));

  expect([...device.photos.keys()]).toEqual(fixture.photoPaths);
});

it('reads the version 1 purchase', async () => {
  const store = createPurchaseStore(createTestServices(createVersion1Device()));

  await store.getState().initializePurchases();

  expect(store.getState().purchase).toEqual(JSON.parse(fixture.secureRecords.purchase));
});
