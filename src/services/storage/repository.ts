import type { Entry } from '../../domain/entry';
import type { FriendRecord, ImportedItem } from '../../domain/friend';
import { ignoreFailure } from '../../utils/ignoreFailure';
import type { KeyValuePair, KeyValueStorage } from '../types';
import {
  APP_STATE_KEY,
  ENTRY_DRAFT_KEY,
  ENTRY_KEY_PREFIX,
  FRIEND_ITEMS_KEY_PREFIX,
  FRIEND_KEY_PREFIX,
  type AppState,
  type EntryDraft,
} from './records';

const createPair = (key: string, value: unknown): KeyValuePair => [key, JSON.stringify(value)];
const createEntryPair = (entry: Entry) => createPair(ENTRY_KEY_PREFIX + entry.id, entry);

export type Repository = ReturnType<typeof createRepository>;

/** Each method is a single storage call, which both platforms apply atomically. */
export function createRepository(storage: KeyValueStorage) {
  return {
    writeSeed: (entries: readonly Entry[], appState: AppState) =>
      storage.multiSet([...entries.map(createEntryPair), createPair(APP_STATE_KEY, appState)]),

    writeAppState: (appState: AppState) => storage.multiSet([createPair(APP_STATE_KEY, appState)]),

    writeEntries: (entries: readonly Entry[]) => storage.multiSet(entries.map(createEntryPair)),

    removeEntries: (entryIds: readonly string[]) =>
      storage.multiRemove(entryIds.map((id) => ENTRY_KEY_PREFIX + id)),

    writeEntryDraft: (draft: EntryDraft) => storage.multiSet([createPair(ENTRY_DRAFT_KEY, draft)]),

    removeEntryDraft: () => storage.multiRemove([ENTRY_DRAFT_KEY]),

    writeFriend: (record: FriendRecord) =>
      storage.multiSet([createPair(FRIEND_KEY_PREFIX + record.id, record)]),

    removeFriend: (friendId: string) => storage.multiRemove([FRIEND_KEY_PREFIX + friendId]),

    writeFriendItems: (importId: string, items: readonly ImportedItem[]) =>
      storage.multiSet([createPair(FRIEND_ITEMS_KEY_PREFIX + importId, items)]),

    /** Never rejects: the next launch removes items that no friend record names. */
    discardFriendItems: (importId: string) =>
      ignoreFailure(storage.multiRemove([FRIEND_ITEMS_KEY_PREFIX + importId])),
  };
}
