import { useAppContext } from '../context/AppContext';
import { formatEntryCount } from '../utils/format';
import { notifySuccess } from '../utils/notifications';
import { useDialogs } from './useDialogs';

/** Returns a function that asks, deletes, and resolves to whether the entries are gone. */
export function useDeleteEntries() {
  const { catalogStore } = useAppContext();
  const { requestConfirmation, runWithProgress } = useDialogs();

  return async function confirmAndDelete(entryIds: readonly string[]): Promise<boolean> {
    const countText = formatEntryCount(entryIds.length);
    const photoText = entryIds.length === 1 ? 'Its photo is' : 'Their photos are';
    const isConfirmed = await requestConfirmation({
      illustration: 'confirmation',
      title: `Delete ${countText}?`,
      message: `${photoText} deleted too. This can't be undone.`,
      confirmLabel: `Delete ${countText}`,
      isDestructive: true,
    });
    if (!isConfirmed) return false;
    const savedChange = await runWithProgress({ title: 'Deleting', isCancellable: false }, () =>
      catalogStore.getState().deleteEntries(entryIds),
    );
    if (savedChange) notifySuccess(`${countText} deleted`);
    return savedChange !== null;
  };
}
