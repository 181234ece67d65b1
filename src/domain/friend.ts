import type { Opinion, Rating, Subject } from './entry';
import { findBestMatch } from './matchKey';
import {
  createIndexedList,
  findItemsByMatchKeys,
  listMatchKeys,
  type IndexedList,
} from './nameIndex';
import { cleanText, exceedsLength } from './text';

export const MAX_LABEL_LENGTH = 40;

/** One item of an import, as stored. */
export interface ImportedItem extends Subject {
  friendVerdict: Opinion;
}

export interface FriendItem extends ImportedItem {
  /** The item's index in its import, as a string. */
  id: string;
}

export interface FriendRecord {
  id: string;
  label: string;
  exportId: string;
  /** Absent when the file had no valid date. */
  exportedAt?: string;
  importId: string;
  importedAt: string;
  itemCount: number;
  /** The owner's ratings by item id. An absent item is unrated. */
  myVerdicts: Readonly<Partial<Record<string, Rating>>>;
  lastScore?: number;
  /** Present once the owner has opened Compare. */
  lastComparableCount?: number;
}

export interface Friend extends IndexedList<FriendItem> {
  record: FriendRecord;
}

export function createFriend(record: FriendRecord, items: readonly ImportedItem[]): Friend {
  return {
    record,
    ...createIndexedList(items.map((item, index) => ({ ...item, id: String(index) }))),
  };
}

/** Returns `incoming` with the id, label, ratings and compared state of the copy it replaces. */
export function carryOverRatings(previous: Friend, incoming: Friend): Friend {
  const candidateLists = findItemsByMatchKeys(previous, listMatchKeys(incoming));
  const myVerdicts: Record<string, Rating> = {};
  incoming.items.forEach((item, index) => {
    const previousItem = findBestMatch(item, candidateLists[index]!);
    const rating = previousItem && previous.record.myVerdicts[previousItem.id];
    if (rating) myVerdicts[item.id] = rating;
  });
  const { id, label, lastScore, lastComparableCount } = previous.record;
  return {
    ...incoming,
    record: { ...incoming.record, id, label, lastScore, lastComparableCount, myVerdicts },
  };
}

export function validateLabel(label: string): 'missing' | 'tooLong' | null {
  const cleanedLabel = cleanText(label);
  if (cleanedLabel === '') return 'missing';
  return exceedsLength(cleanedLabel, MAX_LABEL_LENGTH) ? 'tooLong' : null;
}
