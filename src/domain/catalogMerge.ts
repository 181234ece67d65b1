import type { Catalog } from './catalog';
import type { Entry, Subject } from './entry';
import { createMatchKey, findBestMatch, getMatchRank } from './matchKey';
import { findItemsByMatchKey } from './nameIndex';

const RANKS_BEST_FIRST = [3, 2, 1, 0];

/**
 * Finds the entry that the catalog already has for each of `subjects`. An entry is assigned at most
 * once, closest match first, so two subjects with one matchKey never collapse into one entry.
 */
export function assignExistingEntries(
  catalog: Catalog,
  subjects: readonly Subject[],
): (Entry | undefined)[] {
  const candidateLists = subjects.map((subject) =>
    findItemsByMatchKey(catalog, createMatchKey(subject)),
  );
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
