import { useMemo } from 'react';

import { useCatalogSelector, useFriendsSelector } from '../context/AppContext';
import { resolveFriendItems } from '../domain/effectiveVerdict';
import { useLastDefinedValue } from './useLastDefinedValue';
import { useValueWhileFocused } from './useValueWhileFocused';

/** A friend's record and items. The items carry no verdict that is still hidden. */
export function useFriend(friendId: string) {
  const storedFriend = useFriendsSelector(({ friends }) =>
    friends.find(({ record }) => record.id === friendId),
  );
  const friend = useValueWhileFocused(useLastDefinedValue(storedFriend, `friendId ${friendId}`));
  const catalog = useValueWhileFocused(useCatalogSelector((state) => state.catalog));
  const items = useMemo(() => resolveFriendItems(friend, catalog), [friend, catalog]);
  return { record: friend.record, items, nameIndex: friend.nameIndex, catalog };
}
