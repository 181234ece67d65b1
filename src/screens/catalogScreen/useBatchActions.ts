import { CATEGORY_LABELS, RATING_LABELS } from '../../constants/labels';
import { useAppContext } from '../../context/AppContext';
import { findEntry } from '../../domain/catalog';
import type { Category, EntryFields, Rating } from '../../domain/entry';
import { useDeleteEntries } from '../../hooks/useDeleteEntries';
import { useDialogs } from '../../hooks/useDialogs';
import { useExclusiveMutation } from '../../hooks/useExclusiveMutation';
import { formatCount, formatEntryCount } from '../../utils/format';
import { notifySuccess } from '../../utils/notifications';

/** The seven batch actions. The selection survives a declined or failed one. */
export function useBatchActions(selectedIds: ReadonlySet<string>, onDone: () => void) {
  const { catalogStore, services } = useAppContext();
  const { requestConfirmation, runWithProgress } = useDialogs();
  const confirmAndDelete = useDeleteEntries();
  const batchAction = useExclusiveMutation(async (performAction: () => Promise<boolean>) => {
    services.haptics.playSelection();
    if (await performAction()) onDone();
  });

  async function updateSelection(fields: Partial<EntryFields>, resultText: string) {
    const savedChange = await runWithProgress({ title: 'Saving', isCancellable: false }, () =>
      catalogStore.getState().updateEntries([...selectedIds], fields),
    );
    if (!savedChange) return false;
    notifySuccess(`${formatEntryCount(selectedIds.size)} ${resultText}`, {
      onUndo: () => void savedChange.undo(),
    });
    return true;
  }

  async function confirmAndMarkPublic(): Promise<boolean> {
    const { catalog } = catalogStore.getState();
    const privateCount = [...selectedIds].filter((id) => findEntry(catalog, id)?.isPrivate).length;
    const isConfirmed =
      privateCount === 0 ||
      (await requestConfirmation({
        illustration: 'confirmation',
        title: `Make ${formatCount(privateCount, 'private entry', 'private entries')} public?`,
        message: 'Public entries can appear in the images and files you share.',
        confirmLabel: 'Make public',
      }));
    return isConfirmed && updateSelection({ isPrivate: false }, 'marked Public');
  }

  return {
    setVerdict: (verdict: Rating) =>
      batchAction.run(() => updateSelection({ verdict }, `set to ${RATING_LABELS[verdict]}`)),
    setCategory: (category: Category) =>
      batchAction.run(() => updateSelection({ category }, `moved to ${CATEGORY_LABELS[category]}`)),
    markPrivate: () =>
      batchAction.run(() => updateSelection({ isPrivate: true }, 'marked Private')),
    markPublic: () => batchAction.run(confirmAndMarkPublic),
    deleteSelection: () => batchAction.run(() => confirmAndDelete([...selectedIds])),
  };
}
