import { useAppContext } from '../context/AppContext';
import type { FriendRecord } from '../domain/friend';
import { formatCount } from '../utils/format';
import { notifySuccess } from '../utils/notifications';
import { useDialogs } from './useDialogs';

/** Returns a function that asks, deletes, and resolves to whether the friend is gone. */
export function useDeleteFriend() {
  const { friendsStore } = useAppContext();
  const { requestConfirmation, runWithProgress } = useDialogs();

  return async function confirmAndDelete({ id, label, itemCount }: FriendRecord) {
    const isConfirmed = await requestConfirmation({
      illustration: 'confirmation',
      title: `Delete ${label}'s catalog?`,
      message: `This removes ${formatCount(itemCount, 'item')} and your ratings of them. Entries in your own catalog stay.`,
      confirmLabel: 'Delete catalog',
      isDestructive: true,
    });
    if (!isConfirmed) return false;
    const isDeleted = await runWithProgress({ title: 'Deleting', isCancellable: false }, () =>
      friendsStore.getState().deleteFriend(id),
    );
    if (isDeleted) notifySuccess(`${label}'s catalog deleted`);
    return isDeleted;
  };
}
