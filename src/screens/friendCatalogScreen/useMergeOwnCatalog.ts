import { useAppContext } from '../../context/AppContext';
import { useDialogs } from '../../hooks/useDialogs';
import { useExclusiveMutation } from '../../hooks/useExclusiveMutation';
import { formatCount } from '../../utils/format';
import { notifySuccess } from '../../utils/notifications';

/** "This is my own catalog": copies every item, with the file's verdict, into the catalog. */
export function useMergeOwnCatalog(friendId: string) {
  const { catalogStore, friendsStore } = useAppContext();
  const { requestConfirmation, runWithProgress } = useDialogs();

  return useExclusiveMutation(async () => {
    const friend = friendsStore.getState().friends.find(({ record }) => record.id === friendId);
    if (!friend) return;
    const countText = formatCount(friend.items.length, 'item');
    const isConfirmed = await requestConfirmation({
      illustration: 'incomingFile',
      title: `Add ${countText} to your catalog?`,
      message: "Verdicts and photos come along. Entries you already have take this file's verdict.",
      confirmLabel: 'Add to my catalog',
    });
    if (!isConfirmed) return;
    const items = friend.items.map((item) => ({ ...item, verdict: item.friendVerdict }));
    const savedChange = await runWithProgress(
      { title: 'Adding to your catalog', isCancellable: true },
      (task) => catalogStore.getState().mergeItems(items, task),
    );
    if (!savedChange) return;
    notifySuccess(`${countText} added to your catalog`, { onUndo: () => void savedChange.undo() });
  });
}
