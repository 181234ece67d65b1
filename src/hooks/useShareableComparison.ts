import { useMemo } from 'react';

import { computeCompatibility, type Compatibility } from '../domain/compatibility';
import { computeShareableCompatibility } from '../domain/shareSelection';
import { formatCount } from '../utils/format';
import { useFriend } from './useFriend';

function describePrivateDifference(full: Compatibility, shareable: Compatibility) {
  const omittedCount = full.comparableCount - shareable.comparableCount;
  if (omittedCount === 0) return undefined;
  const omission = `The image leaves out ${formatCount(omittedCount, 'item')} that you keep private`;
  if (shareable.score === full.score) return `${omission}.`;
  if (shareable.score === null) return `${omission}, so it has too few for a score.`;
  return `${omission}, so it shows ${shareable.score}% instead of ${full.score}%.`;
}

/** The comparison that an image may show, and the notice that explains how it differs. */
export function useShareableComparison(friendId: string) {
  const { record, items, nameIndex, catalog } = useFriend(friendId);
  return useMemo(() => {
    const compatibility = computeShareableCompatibility(items, catalog);
    return {
      friendLabel: record.label,
      itemList: { items, nameIndex },
      compatibility,
      privacyNotice: describePrivateDifference(computeCompatibility(items), compatibility),
    };
  }, [catalog, items, nameIndex, record.label]);
}
