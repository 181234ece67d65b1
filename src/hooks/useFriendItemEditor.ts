import { useState } from 'react';

import { useFriendsSelector, useServices } from '../context/AppContext';
import type { ResolvedItem } from '../domain/effectiveVerdict';
import type { Rating } from '../domain/entry';
import { useGetPhotoUri } from './useGetPhotoUri';

/** A tap on a friend's item opens the entry that decides it, or else an ItemRatingSheet. */
export function useFriendItemEditor(friendId: string, openEntry: (entryId: string) => void) {
  const { haptics } = useServices();
  const getPhotoUri = useGetPhotoUri();
  const rateItem = useFriendsSelector((state) => state.rateItem);
  const [item, setItem] = useState<ResolvedItem | null>(null);

  function openItem(pressedItem: ResolvedItem): void {
    if (pressedItem.decidingEntryId) openEntry(pressedItem.decidingEntryId);
    else setItem(pressedItem);
  }

  const sheetProps = item && {
    item,
    photoUri: getPhotoUri(item),
    onClose: () => setItem(null),
    onRate(rating: Rating) {
      haptics.playSelection();
      setItem(null);
      void rateItem(friendId, item.id, rating);
    },
  };
  return { openItem, sheetProps };
}
