import type { Catalog } from './catalog';
import { isOpinion, type Opinion, type Subject, type Verdict } from './entry';
import type { Friend } from './friend';
import { findBestMatch } from './matchKey';
import { findItemsByMatchKeys, listMatchKeys } from './nameIndex';

/** A friend's item as the owner may see it. */
export interface ResolvedItem extends Subject {
  id: string;
  matchKey: string;
  effectiveVerdict: Verdict;
  /** The catalog entry that supplies `effectiveVerdict`, if any. */
  decidingEntryId?: string;
  /** Absent until `effectiveVerdict` is like or dislike. */
  revealedVerdict?: Opinion;
}

/** Resolves every item, in file order. A rated catalog entry takes precedence over `myVerdicts`. */
export function resolveFriendItems(friend: Friend, catalog: Catalog): ResolvedItem[] {
  const matchKeys = listMatchKeys(friend);
  const entryLists = findItemsByMatchKeys(catalog, matchKeys);
  return friend.items.map((item, index) => {
    const ratedEntries = entryLists[index]!.filter((entry) => entry.verdict !== 'unrated');
    const decidingEntry = findBestMatch(item, ratedEntries);
    const effectiveVerdict =
      decidingEntry?.verdict ?? friend.record.myVerdicts[item.id] ?? 'unrated';
    return {
      id: item.id,
      nameZh: item.nameZh,
      nameEn: item.nameEn,
      category: item.category,
      photoPath: item.photoPath,
      matchKey: matchKeys[index]!,
      effectiveVerdict,
      decidingEntryId: decidingEntry?.id,
      revealedVerdict: isOpinion(effectiveVerdict) ? item.friendVerdict : undefined,
    };
  });
}
