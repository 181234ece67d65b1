import type { ResolvedItem } from './effectiveVerdict';
import { CATEGORIES, type Category } from './entry';

export const MIN_COMPARABLE_COUNT = 5;
export const PAIR_GROUPS = ['sharedLikes', 'sharedDislikes', 'disagreements'] as const;

export type PairGroup = (typeof PAIR_GROUPS)[number];

export interface Compatibility extends Record<PairGroup, ResolvedItem[]> {
  /** A whole percentage, or null when `comparableCount` is below `MIN_COMPARABLE_COUNT`. */
  score: number | null;
  comparableCount: number;
  agreementCount: number;
}

export interface CategoryAgreement {
  category: Category;
  agreementCount: number;
  comparableCount: number;
}

export function computeCompatibility(items: readonly ResolvedItem[]): Compatibility {
  const groups: Record<PairGroup, ResolvedItem[]> = {
    sharedLikes: [],
    sharedDislikes: [],
    disagreements: [],
  };
  for (const item of items) {
    if (item.revealedVerdict === undefined) continue;
    if (item.revealedVerdict !== item.effectiveVerdict) groups.disagreements.push(item);
    else if (item.revealedVerdict === 'like') groups.sharedLikes.push(item);
    else groups.sharedDislikes.push(item);
  }
  const agreementCount = groups.sharedLikes.length + groups.sharedDislikes.length;
  const comparableCount = agreementCount + groups.disagreements.length;
  // Multiply before dividing: 23 / 40 * 100 evaluates to 57.4999.
  const score =
    comparableCount < MIN_COMPARABLE_COUNT
      ? null
      : Math.round((agreementCount * 100) / comparableCount);
  return { ...groups, score, comparableCount, agreementCount };
}

export function listPairs(compatibility: Compatibility): ResolvedItem[] {
  return PAIR_GROUPS.flatMap((group) => compatibility[group]);
}

/** Lists the categories that have a comparable pair, largest first. */
export function computeCategoryAgreements(compatibility: Compatibility): CategoryAgreement[] {
  const pairs = listPairs(compatibility);
  return CATEGORIES.map((category) => {
    const { agreementCount, comparableCount } = computeCompatibility(
      pairs.filter((pair) => pair.category === category),
    );
    return { category, agreementCount, comparableCount };
  })
    .filter(({ comparableCount }) => comparableCount > 0)
    .sort((first, second) => second.comparableCount - first.comparableCount);
}

export function getScoreHeading(score: number | null): string {
  if (score === null) return 'Not enough in common yet';
  if (score >= 70) return 'Kindred taste';
  return score >= 40 ? 'Some common ground' : 'Opposites attract';
}
