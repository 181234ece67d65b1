import type { Catalog } from './catalog';
import { computeCompatibility, type Compatibility } from './compatibility';
import type { ResolvedItem } from './effectiveVerdict';
import { isOpinion, type Entry, type Opinion } from './entry';
import { findItemsByMatchKeys } from './nameIndex';

export type ShareableEntry = Entry & { isPrivate: false; verdict: Opinion };

/** The only way for an entry into an image or a file. Keeps the order of `entries`. */
export function selectShareableEntries(
  entries: readonly Entry[],
  selectedEntryIds?: ReadonlySet<string>,
): ShareableEntry[] {
  return entries.filter(
    (entry): entry is ShareableEntry =>
      !entry.isPrivate && isOpinion(entry.verdict) && (selectedEntryIds?.has(entry.id) ?? true),
  );
}

export function countUnshareableEntries(entries: readonly Entry[]) {
  const privateCount = entries.filter((entry) => entry.isPrivate).length;
  const undecidedCount = entries.length - privateCount - selectShareableEntries(entries).length;
  return { privateCount, undecidedCount };
}

/** The comparison without every item whose matchKey equals a private entry's. */
export function computeShareableCompatibility(
  items: readonly ResolvedItem[],
  catalog: Catalog,
): Compatibility {
  const entryLists = findItemsByMatchKeys(
    catalog,
    items.map((item) => item.matchKey),
  );
  return computeCompatibility(
    items.filter((_, index) => !entryLists[index]!.some((entry) => entry.isPrivate)),
  );
}
