import { createStore } from 'zustand/vanilla';

import type { EntryFormValues } from '../domain/entry';
import type { EntryDraft } from '../services/storage/records';
import type { StoreDependencies } from './storeDependencies';

/** The Entry Form's values while a picker is open, during which Android may kill the activity. */
export interface EntryDraftState {
  draft: EntryDraft | null;
  saveDraft(entryId: string, values: EntryFormValues): Promise<boolean>;
  removeDraft(): Promise<boolean>;
}

export function createEntryDraftStore(
  { repository, writeQueue }: StoreDependencies,
  storedDraft: EntryDraft | undefined,
) {
  return createStore<EntryDraftState>()((set, get) => ({
    draft: storedDraft ?? null,

    saveDraft(entryId, values) {
      const draft = { entryId, values, savedAt: new Date().toISOString() };
      set({ draft });
      return writeQueue.enqueueWrite(() => repository.writeEntryDraft(draft));
    },

    async removeDraft() {
      if (get().draft === null) return true;
      set({ draft: null });
      return writeQueue.enqueueWrite(repository.removeEntryDraft);
    },
  }));
}
