import { getPhotoPaths } from '../../src/domain/entry';
import { createFriend } from '../../src/domain/friend';
import { createPhotoBytes } from './inMemoryFiles';
import { createTestDevice } from './testDevice';

let entryCount = 0;

/** Each entry is 1 ms older than the previous one, so a list shows them in creation order. */
export function createEntry(nameEn, verdict = 'like', fields = {}) {
  entryCount += 1;
  const createdAt = new Date(Date.UTC(2020, 0, 2, 12) - entryCount).toISOString();
  return {
    id: `entry-${String(entryCount).padStart(6, '0')}`,
    nameEn,
    category: 'food',
    verdict,
    isPrivate: false,
    source: 'user',
    createdAt,
    updatedAt: createdAt,
    ...fields,
  };
}

/** Entries named "Item 1", "Item 2" and so on. */
export function createEntries(count, verdict = 'like', fields = {}) {
  return Array.from({ length: count }, (_, index) =>
    createEntry(`Item ${index + 1}`, verdict, fields),
  );
}

export function createItem(nameEn, friendVerdict = 'like', fields = {}) {
  return { nameEn, category: 'food', friendVerdict, ...fields };
}

/** Items named like `createEntries`: `likeCount` likes, then `dislikeCount` dislikes. */
export function createItems(likeCount, dislikeCount = 0) {
  return Array.from({ length: likeCount + dislikeCount }, (_, index) =>
    createItem(`Item ${index + 1}`, index < likeCount ? 'like' : 'dislike'),
  );
}

export function createTestFriend(items, fields = {}) {
  const id = fields.id ?? 'mika';
  const record = {
    id,
    label: 'Mika',
    exportId: `export-${id}`,
    exportedAt: '2027-01-02T10:00:00.000Z',
    importId: `import-${id}`,
    importedAt: '2020-01-03T12:00:00.000Z',
    itemCount: items.length,
    myVerdicts: {},
    ...fields,
  };
  return createFriend(record, items);
}

/** A device that has finished Onboarding. Every referenced photo exists. */
export function createDevice({ entries = [], friends = [], isUnlocked = false, ...fields } = {}) {
  const device = { ...createTestDevice(), ...fields };
  const setRecord = (key, value) => device.records.set(key, JSON.stringify(value));

  setRecord('appState', { storageVersion: 1, onboardingDone: true, starterSeeded: true });
  for (const entry of entries) setRecord(`entry:${entry.id}`, entry);
  for (const { record, items } of friends) {
    setRecord(`friend:${record.id}`, record);
    setRecord(`friendItems:${record.importId}`, items);
  }
  for (const path of getPhotoPaths([...entries, ...friends.flatMap(({ items }) => items)])) {
    device.photos.set(path, createPhotoBytes(path));
  }
  if (isUnlocked) {
    const unlockedAt = '2027-01-09T12:00:00.000Z';
    const purchase = { productId: 'export', unlocked: true, paymentRef: 'payment', unlockedAt };
    device.secureRecords.set('purchase', JSON.stringify(purchase));
  }
  return device;
}
