import { randomUUID } from 'node:crypto';

import {
  createDevice,
  createEntries,
  createEntry,
  createItem,
  createTestFriend,
} from '../../../tests/helpers/factories';
import { createPhotoBytes } from '../../../tests/helpers/inMemoryFiles';
import { createTestDevice, createTestServices } from '../../../tests/helpers/testDevice';
import { createCatalog } from '../../domain/catalog';
import { cleanNames } from '../../domain/entry';
import { STARTER_SUBJECTS } from '../../domain/starterEntries';
import { createStores } from '../../store/createStores';
import { openStorage } from './openStorage';

const ORPHAN_PATH = 'photos/entry-orphan.jpg';
const openSnapshot = async (device) => (await openStorage(createTestServices(device))).snapshot;

function createDeviceWithOrphan(options) {
  const device = createDevice(options);
  device.photos.set(ORPHAN_PATH, createPhotoBytes('orphan'));
  return device;
}

async function openStores(device) {
  const failTest = (error) => {
    throw error;
  };
  return createStores(createTestServices(device), await openSnapshot(device), failTest);
}

describe('seeding', () => {
  it('keeps the starter order across a restart', async () => {
    const device = createTestDevice();
    await openSnapshot(device);

    const { entries } = await openSnapshot(device);

    expect(createCatalog(entries).items).toMatchObject(STARTER_SUBJECTS);
  });

  it('does not reseed after every entry was deleted', async () => {
    expect((await openSnapshot(createDevice())).entries).toEqual([]);
  });

  it('does not reseed when only appState is unreadable', async () => {
    const device = createDevice({ entries: createEntries(2) });
    device.records.set('appState', '{');

    expect((await openSnapshot(device)).entries).toHaveLength(2);
  });
});

describe('invalid records', () => {
  const invalidRecords = [
    ['entry:bad', '{"id":'],
    ['entry:bad', JSON.stringify(createEntry('Tea', 'adore'))],
    ['entry:bad', JSON.stringify(createEntry(undefined))],
    ['entry:bad', JSON.stringify(createEntry('Tea', 'like', { photoPath: '../secret.jpg' }))],
    ['friend:bad', JSON.stringify(createTestFriend([]).record)],
  ];

  it.each(invalidRecords)('loads the rest and counts %s = %s', async (key, value) => {
    const entries = [createEntry('Jazz')];
    const device = createDevice({ entries });
    device.records.set(key, value);

    expect(await openSnapshot(device)).toMatchObject({
      entries,
      friends: [],
      invalidRecordCount: 1,
    });
  });

  it('leaves the record and every photo untouched', async () => {
    const device = createDeviceWithOrphan();
    device.records.set('entry:bad', '{"id":');

    await openSnapshot(device);

    expect([device.records.get('entry:bad'), device.photos.size]).toEqual(['{"id":', 1]);
  });
});

describe('cleanup', () => {
  it('removes only the photo that no record references', async () => {
    const device = createDeviceWithOrphan({
      entries: [createEntry('Tea', 'like', { photoPath: 'photos/entry-tea.jpg' })],
      friends: [
        createTestFriend([createItem('Jazz', 'like', { photoPath: 'photos/friend-jazz.jpg' })]),
      ],
    });

    await openSnapshot(device);

    expect([...device.photos.keys()]).toEqual(['photos/entry-tea.jpg', 'photos/friend-jazz.jpg']);
  });

  it('removes no photo when appState is absent', async () => {
    const device = createDeviceWithOrphan({ entries: createEntries(1) });
    device.records.delete('appState');

    await openSnapshot(device);

    expect(device.photos.has(ORPHAN_PATH)).toBe(true);
  });

  it('removes the items of an import that never got its friend record', async () => {
    const device = createDevice();
    device.records.set('friendItems:abandoned', '[]');

    await openSnapshot(device);

    expect([...device.records.keys()]).toEqual(['appState']);
  });

  it('deletes the files that the previous launch exported', async () => {
    const device = createDevice();
    device.cache.set('file:///cache/Lin.tastecat', Buffer.from('{}'));

    await openSnapshot(device);

    expect(device.cache.size).toBe(0);
  });
});

describe('limits', () => {
  const LONGEST_NAMES = { nameZh: '𠮷'.repeat(80), nameEn: '🍣'.repeat(80) };

  it.each(['𠮷', '"', '\u0001x', '\ud800x'])(
    'keeps an entry of 80 × %j under 1,024 characters',
    async (text) => {
      const device = createDevice();
      const { catalogStore } = await openStores(device);
      const name = Array.from(text.repeat(80)).slice(0, 80).join('');
      const names = cleanNames({ nameZh: name, nameEn: name });
      const id = randomUUID();
      const fields = { ...names, category: 'moment', verdict: 'dislike', isPrivate: false };

      await catalogStore
        .getState()
        .saveEntry(id, { ...fields, photoPath: `photos/entry-${id}.jpg` });

      expect(device.records.get(`entry:${id}`).length).toBeLessThan(1_024);
    },
  );

  it('saves and reloads 10,000 entries and 20 friends of 1,000 items within Android limits', async () => {
    const device = createDevice();
    const { catalogStore, friendsStore } = await openStores(device);
    const createSubjects = (length, fields) =>
      Array.from({ length }, () => ({ ...LONGEST_NAMES, category: 'moment', ...fields }));

    await catalogStore.getState().mergeItems(createSubjects(10_000, { verdict: 'dislike' }));
    for (let index = 0; index < 20; index++) {
      const photoPath = `photos/friend-${randomUUID()}.jpg`;
      const items = createSubjects(1_000, { friendVerdict: 'dislike', photoPath });
      await friendsStore
        .getState()
        .importFriend({ exportId: `id-${index}`, ownerLabel: 'Mika' }, items);
    }
    const { entries, friends } = await openSnapshot(device);

    const subjects = [...entries, ...friends.flatMap((friend) => friend.items)];
    expect(subjects.filter(({ nameZh }) => nameZh === LONGEST_NAMES.nameZh)).toHaveLength(30_000);
  });

  it('reads at most 500 keys at a time', async () => {
    const services = createTestServices(createDevice({ entries: createEntries(1_100) }));
    const multiGet = jest.spyOn(services.storage, 'multiGet');

    await openStorage(services);

    expect(multiGet.mock.calls.map(([keys]) => keys.length)).toEqual([500, 500, 101]);
  });
});
