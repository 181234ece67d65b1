import { useCallback, useState } from 'react';

import type { Entry } from '../../domain/entry';
import { toggleMember } from '../../utils/toggleMember';

/** `selectedIds` is null outside Batch mode, and never holds a row that is not shown. */
export function useBatchSelection(visibleEntries: readonly Entry[]) {
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string> | null>(null);

  const [checkedEntries, setCheckedEntries] = useState(visibleEntries);
  if (selectedIds && checkedEntries !== visibleEntries) {
    setCheckedEntries(visibleEntries);
    const visibleIds = visibleEntries.map(({ id }) => id);
    setSelectedIds(new Set(visibleIds.filter((id) => selectedIds.has(id))));
  }

  return {
    selectedIds,
    /** Also enters Batch mode. */
    toggleEntry: useCallback((entryId: string) => {
      setSelectedIds((ids) => toggleMember(ids ?? new Set<string>(), entryId));
    }, []),
    selectAll: () => setSelectedIds(new Set(visibleEntries.map(({ id }) => id))),
    /** Also enters Batch mode. */
    selectNone: () => setSelectedIds(new Set()),
    exitBatchMode: () => setSelectedIds(null),
  };
}
