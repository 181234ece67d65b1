import type { Entry } from '../../domain/entry';
import { createFriend, type Friend } from '../../domain/friend';
import type { KeyValueStorage } from '../types';
import {
  APP_STATE_KEY,
  ENTRY_DRAFT_KEY,
  ENTRY_KEY_PREFIX,
  FRIEND_ITEMS_KEY_PREFIX,
  FRIEND_KEY_PREFIX,
  appStateSchema,
  entryDraftSchema,
  entrySchema,
  friendItemsSchema,
  friendRecordSchema,
  parseRecord,
  storageVersionSchema,
  type AppState,
  type EntryDraft,
} from './records';

/** AsyncStorage's multiGet deduplicates its keys in quadratic time. */
const READ_BATCH_SIZE = 500;

export interface StoredRecords {
  keys: readonly string[];
  storageVersion?: number;
  appState?: AppState;
  entries: Entry[];
  friends: Friend[];
  entryDraft?: EntryDraft;
  /** Records that failed validation. They stay in storage unchanged. */
  invalidRecordCount: number;
}

type ValuesByKey = ReadonlyMap<string, string | null>;

function parseFriend(json: string | null, valuesByKey: ValuesByKey): Friend | undefined {
  const record = parseRecord(friendRecordSchema, json);
  if (!record) return undefined;
  const itemsJson = valuesByKey.get(FRIEND_ITEMS_KEY_PREFIX + record.importId);
  const items = parseRecord(friendItemsSchema, itemsJson);
  return items && createFriend(record, items);
}

/** Reads and validates every record. Rejects when the storage itself cannot be read. */
export async function readRecords(storage: KeyValueStorage): Promise<StoredRecords> {
  const keys = await storage.getAllKeys();
  const records: StoredRecords = { keys, entries: [], friends: [], invalidRecordCount: 0 };
  const valuesByKey = new Map<string, string | null>();

  for (let offset = 0; offset < keys.length; offset += READ_BATCH_SIZE) {
    const pairs = await storage.multiGet(keys.slice(offset, offset + READ_BATCH_SIZE));
    pairs.forEach((pair) => {
      if (!pair[0].startsWith(ENTRY_KEY_PREFIX)) {
        valuesByKey.set(pair[0], pair[1]);
        return;
      }
      const entry = parseRecord(entrySchema, pair[1]);
      if (entry) records.entries.push(entry);
      else records.invalidRecordCount += 1;
    });
  }

  for (const [key, json] of valuesByKey) {
    if (key.startsWith(FRIEND_KEY_PREFIX)) {
      const friend = parseFriend(json, valuesByKey);
      if (friend) records.friends.push(friend);
      else records.invalidRecordCount += 1;
    } else if (key === APP_STATE_KEY) {
      records.storageVersion = parseRecord(storageVersionSchema, json)?.storageVersion;
      records.appState = parseRecord(appStateSchema, json);
      if (!records.appState) records.invalidRecordCount += 1;
    } else if (key === ENTRY_DRAFT_KEY) {
      records.entryDraft = parseRecord(entryDraftSchema, json);
      if (!records.entryDraft) records.invalidRecordCount += 1;
    }
  }
  return records;
}
