import { CATEGORIES, type Category, type Verdict } from './entry';

export interface OpinionCounts {
  likeCount: number;
  dislikeCount: number;
}

export function countOpinions(entries: readonly { verdict: Verdict }[]): OpinionCounts {
  let likeCount = 0;
  let dislikeCount = 0;
  entries.forEach(({ verdict }) => {
    if (verdict === 'like') likeCount += 1;
    else if (verdict === 'dislike') dislikeCount += 1;
  });
  return { likeCount, dislikeCount };
}

export function adjustOpinionCounts(
  counts: OpinionCounts,
  removedEntries: readonly { verdict: Verdict }[],
  addedEntries: readonly { verdict: Verdict }[],
): OpinionCounts {
  const removed = countOpinions(removedEntries);
  const added = countOpinions(addedEntries);
  return {
    likeCount: counts.likeCount - removed.likeCount + added.likeCount,
    dislikeCount: counts.dislikeCount - removed.dislikeCount + added.dislikeCount,
  };
}

export function countOpinionsByCategory(
  entries: readonly { verdict: Verdict; category: Category }[],
): (OpinionCounts & { category: Category })[] {
  return CATEGORIES.map((category) => ({
    category,
    ...countOpinions(entries.filter((entry) => entry.category === category)),
  }));
}
