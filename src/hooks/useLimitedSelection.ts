import { useMemo, useState } from 'react';

/** Applies a format's limit to `selectedItems`, but only after the owner has agreed to it. */
export function useLimitedSelection(selectedItems: readonly { id: string }[], limit: number) {
  const [isLimitAccepted, setIsLimitAccepted] = useState(false);
  const limitedIds = useMemo<ReadonlySet<string>>(
    () => new Set(selectedItems.slice(0, limit).map((item) => item.id)),
    [selectedItems, limit],
  );
  return {
    limitedIds,
    needsConsent: selectedItems.length > limit && !isLimitAccepted,
    limitMessageProps: {
      limit,
      selectedCount: selectedItems.length,
      onAccept: () => setIsLimitAccepted(true),
    },
  };
}
