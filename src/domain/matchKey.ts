import { getPrimaryName, type Category, type Names } from './entry';

/** Applies NFKC, straightens curly quotes, collapses whitespace and lowercases. */
export function normalizeName(name: string): string {
  return name
    .normalize('NFKC')
    .replace(/[‘’‚‛]/g, "'")
    .replace(/[“”„‟]/g, '"')
    .replace(/\s+/g, ' ')
    .trim()
    .toLowerCase();
}

export function createMatchKey(names: Names): string {
  return normalizeName(getPrimaryName(names));
}

interface MatchCandidate extends Names {
  category: Category;
  updatedAt?: string;
}

/** Ranks a candidate with the same matchKey: 2 for an equal `nameZh` plus 1 for the category. */
export function getMatchRank(target: MatchCandidate, candidate: MatchCandidate): number {
  const hasSameNameZh =
    candidate.nameZh === target.nameZh ||
    normalizeName(candidate.nameZh ?? '') === normalizeName(target.nameZh ?? '');
  return (hasSameNameZh ? 2 : 0) + (candidate.category === target.category ? 1 : 0);
}

/** Among `candidates` with one matchKey, prefers the highest rank, then the latest `updatedAt`. */
export function findBestMatch<Candidate extends MatchCandidate>(
  target: MatchCandidate,
  candidates: readonly Candidate[],
): Candidate | undefined {
  if (candidates.length <= 1) return candidates[0];
  return candidates.reduce((best, candidate) => {
    const rankDifference = getMatchRank(target, candidate) - getMatchRank(target, best);
    const isNewer = (candidate.updatedAt ?? '') > (best.updatedAt ?? '');
    return rankDifference > 0 || (rankDifference === 0 && isNewer) ? candidate : best;
  });
}
