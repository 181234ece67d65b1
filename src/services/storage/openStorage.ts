import { getBatchTimestamp, getPhotoPaths, type Entry } from '../../domain/entry';
import type { Friend } from '../../domain/friend';
import { createStarterEntries } from '../../domain/starterEntries';
import { ignoreFailure } from '../../utils/ignoreFailure';
import type { Services } from '../types';
import { discardPhotos, isEntryPhotoPath } from './photos';
import { readRecords, type StoredRecords } from './readRecords';
import {
  APP_STATE_KEY,
  FRIEND_ITEMS_KEY_PREFIX,
  STORAGE_VERSION,
  type AppState,
  type EntryDraft,
} from './records';
import { createRepository } from './repository';

export interface StorageSnapshot {
  appState: AppState;
  entries: Entry[];
  friends: Friend[];
  entryDraft?: EntryDraft;
  invalidRecordCount: number;
}

export type OpenStorageResult =
  | { status: 'opened'; snapshot: StorageSnapshot }
  /** `storageVersion` exceeds `STORAGE_VERSION`. Nothing was changed. */
  | { status: 'newerVersion' }
  /** Storage is empty although photos exist. Nothing was changed. */
  | { status: 'recordsLost' };

const SEEDED_APP_STATE: AppState = {
  storageVersion: STORAGE_VERSION,
  onboardingDone: false,
  starterSeeded: true,
};

/** Writes the starter entries, and one private entry for each of `recoveredPhotoPaths`. */
async function seedStorage(
  services: Services,
  recoveredPhotoPaths: readonly string[],
): Promise<OpenStorageResult> {
  const timestamp = new Date().toISOString();
  const entries = createStarterEntries(timestamp, services.system.createUuid);
  recoveredPhotoPaths.forEach((photoPath, index) => {
    const createdAt = getBatchTimestamp(timestamp, entries.length);
    entries.push({
      id: services.system.createUuid(),
      nameEn: `Recovered photo ${index + 1}`,
      category: 'other',
      verdict: 'unrated',
      isPrivate: true,
      photoPath,
      source: 'user',
      createdAt,
      updatedAt: createdAt,
    });
  });
  await createRepository(services.storage).writeSeed(entries, SEEDED_APP_STATE);
  const snapshot = { appState: SEEDED_APP_STATE, entries, friends: [], invalidRecordCount: 0 };
  return { status: 'opened', snapshot };
}

/** Leaves `appState` in place, so its `isClearing` flag holds until the seed overwrites it. */
async function eraseUserData(services: Services, keys: readonly string[]): Promise<void> {
  await services.storage.multiRemove(keys.filter((key) => key !== APP_STATE_KEY));
  for (const photoPath of await services.photoFiles.listPaths()) {
    await services.photoFiles.remove(photoPath);
  }
  await services.temporaryFiles.clear();
}

async function discardUnreferencedData(
  services: Services,
  records: StoredRecords,
  photoPaths: readonly string[],
): Promise<void> {
  const referencedPaths = new Set([
    ...getPhotoPaths(records.entries),
    ...records.friends.flatMap((friend) => getPhotoPaths(friend.items)),
    records.entryDraft?.values.photoPath,
  ]);
  const unreferencedPaths = photoPaths.filter((path) => !referencedPaths.has(path));
  await discardPhotos(services, unreferencedPaths);

  const referencedImportIds = new Set(records.friends.map((friend) => friend.record.importId));
  for (const key of records.keys.filter((key) => key.startsWith(FRIEND_ITEMS_KEY_PREFIX))) {
    const importId = key.slice(FRIEND_ITEMS_KEY_PREFIX.length);
    if (referencedImportIds.has(importId)) continue;
    await createRepository(services.storage).discardFriendItems(importId);
  }
}

/** A draft outlives its form when the app is killed between the save and the draft's removal. */
function getUnsavedDraft({ entryDraft, entries }: StoredRecords, photoPaths: readonly string[]) {
  if (!entryDraft) return undefined;
  const { entryId, savedAt, values } = entryDraft;
  if (entries.some((entry) => entry.id === entryId && entry.updatedAt > savedAt)) return undefined;
  const photoPath = photoPaths.find((path) => path === values.photoPath);
  return { ...entryDraft, values: { ...values, photoPath } };
}

/** Loads the stored data, seeding it on a fresh install. Rejects when a read or the seed fails. */
export async function openStorage(
  services: Services,
  { shouldRecoverPhotos = false } = {},
): Promise<OpenStorageResult> {
  const records = await readRecords(services.storage);
  if ((records.storageVersion ?? 0) > STORAGE_VERSION) return { status: 'newerVersion' };

  if (records.appState?.isClearing) {
    await eraseUserData(services, records.keys);
    return seedStorage(services, []);
  }

  await ignoreFailure(services.temporaryFiles.removeStaleFiles());
  const photoPaths = await services.photoFiles.listPaths();

  if (records.keys.length === 0) {
    // Both platforms report a corrupt database as an empty one.
    if (photoPaths.length > 0 && !shouldRecoverPhotos) return { status: 'recordsLost' };
    return seedStorage(services, photoPaths.filter(isEntryPhotoPath));
  }

  const { appState, entries, friends, invalidRecordCount } = records;
  // An unreadable record can reference any photo.
  if (appState && invalidRecordCount === 0) {
    await discardUnreferencedData(services, records, photoPaths);
  }

  const entryDraft = getUnsavedDraft(records, photoPaths);
  if (records.entryDraft && !entryDraft) {
    await ignoreFailure(createRepository(services.storage).removeEntryDraft());
  }
  return {
    status: 'opened',
    snapshot: {
      // Other records prove that the starter entries were seeded.
      appState: appState ?? { ...SEEDED_APP_STATE, onboardingDone: true },
      entries,
      friends,
      entryDraft,
      invalidRecordCount,
    },
  };
}
