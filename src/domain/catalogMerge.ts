import type { Catalog } from './catalog';
import type { CatalogChange, EntryPatch } from './catalogChange';
import { getBatchTimestamp, type Entry, type Rating, type Subject } from './entry';
import { createMatchKey, findBestMatch, getMatchRank } from './matchKey';
import { findItemsByMatchKeys } from './nameIndex';

const RANKS_BEST_FIRST = [3, 2, 1, 0];

/**
 * Finds the entry that the catalog already has for each of `subjects`. An entry is assigned at most
 * once, closest match first, so two subjects with one matchKey never collapse into one entry.
 */
export function assignExistingEntries(
  catalog: Catalog,
  subjects: readonly Subject[],
): (Entry | undefined)[] {
  const candidateLists = findItemsByMatchKeys(catalog, subjects.map(createMatchKey));
  const assignments: (Entry | undefined)[] = subjects.map(() => undefined);
  const assignedEntries = new Set<Entry>();
  for (const rank of RANKS_BEST_FIRST) {
    subjects.forEach((subject, index) => {
      if (assignments[index]) return;
      const candidates = candidateLists[index]!.filter(
        (entry) => !assignedEntries.has(entry) && getMatchRank(subject, entry) === rank,
      );
      const entry = findBestMatch(subject, candidates);
      if (!entry) return;
      assignments[index] = entry;
      assignedEntries.add(entry);
    });
  }
  return assignments;
}

export interface MergeItem extends Subject {
  verdict: Rating;
}

/** An existing entry keeps its names, category, privacy and photo; it gains a missing photo. */
export function createMergeChange(
  items: readonly MergeItem[],
  existingEntries: readonly (Entry | undefined)[],
  timestamp: string,
  createId: () => string,
): CatalogChange {
  const additions: Entry[] = [];
  const patches: EntryPatch[] = [];
  items.forEach(({ nameZh, nameEn, category, photoPath, verdict }, index) => {
    const entry = existingEntries[index];
    if (entry) {
      const fields = { verdict, photoPath: entry.photoPath ?? photoPath };
      patches.push({ id: entry.id, fields, updatedAt: timestamp });
      return;
    }
    const createdAt = getBatchTimestamp(timestamp, index);
    additions.push({
      id: createId(),
      nameZh,
      nameEn,
      category,
      photoPath,
      verdict,
      isPrivate: false,
      source: 'friendImport',
      createdAt,
      updatedAt: createdAt,
    });
  });
  return { additions, patches };
}
