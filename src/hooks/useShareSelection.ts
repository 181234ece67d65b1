import { useLayoutEffect, useState } from 'react';

import { useShareDraftSelector } from '../context/AppContext';

/** Starts a share draft with every one of `items` selected. */
export function useShareSelection(items: readonly { id: string }[]) {
  const updateDraft = useShareDraftSelector((draft) => draft.updateDraft);
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string>>(
    () => new Set(items.map((item) => item.id)),
  );
  useLayoutEffect(() => updateDraft({ title: '' }), [updateDraft]);
  useLayoutEffect(() => updateDraft({ selectedIds }), [selectedIds, updateDraft]);
  return { selectedIds, onChangeSelection: setSelectedIds, totalCount: items.length };
}
