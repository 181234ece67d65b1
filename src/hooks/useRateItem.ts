import { useFriendsSelector, useServices } from '../context/AppContext';
import type { Rating } from '../domain/entry';

export function useRateItem(friendId: string) {
  const { haptics } = useServices();
  const rateItem = useFriendsSelector((state) => state.rateItem);
  return (itemId: string, rating: Rating) => {
    haptics.playSelection();
    return rateItem(friendId, itemId, rating);
  };
}
