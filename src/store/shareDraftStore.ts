import { createStore } from 'zustand/vanilla';

import { DEFAULT_BACKGROUND, type ImageBackground } from '../constants/imageBackgrounds';

export interface ShareDraft {
  /** Entry ids, or friend item ids when a comparison is being shared. */
  selectedIds: ReadonlySet<string>;
  background: ImageBackground;
  title: string;
}

export interface ShareDraftState extends ShareDraft {
  updateDraft(fields: Partial<ShareDraft>): void;
}

/** Lives in memory only. */
export function createShareDraftStore() {
  return createStore<ShareDraftState>()((set) => ({
    selectedIds: new Set(),
    background: DEFAULT_BACKGROUND,
    title: '',
    updateDraft: (fields) => set(fields),
  }));
}
