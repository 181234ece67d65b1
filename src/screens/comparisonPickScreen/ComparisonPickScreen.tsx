import { useMemo, useState } from 'react';

import { SearchField } from '../../components/inputs/SearchField';
import { Notice } from '../../components/layout/Notice';
import { FriendItemRow } from '../../components/lists/FriendItemRow';
import { NothingToShare } from '../../components/share/NothingToShare';
import { SharePicker } from '../../components/share/SharePicker';
import { searchList } from '../../domain/catalogQuery';
import { listPairs } from '../../domain/compatibility';
import { useGetPhotoUri } from '../../hooks/useGetPhotoUri';
import { useShareableComparison } from '../../hooks/useShareableComparison';
import { useShareSelection } from '../../hooks/useShareSelection';
import type { StackProps } from '../../navigation/routes';

export function ComparisonPickScreen({ navigation, route }: StackProps<'ComparisonPick'>) {
  const { friendId } = route.params;
  const { friendLabel, itemList, compatibility, privacyNotice } = useShareableComparison(friendId);
  const getPhotoUri = useGetPhotoUri();
  const pairs = useMemo(() => listPairs(compatibility), [compatibility]);
  const selection = useShareSelection(pairs);
  const [searchText, setSearchText] = useState('');
  const visiblePairs = useMemo(() => {
    const matchingItems = new Set(searchList(itemList, searchText));
    return pairs.filter((pair) => matchingItems.has(pair));
  }, [itemList, pairs, searchText]);

  if (pairs.length === 0) {
    const message = 'Everything in this comparison is private, so it stays on this phone.';
    return <NothingToShare message={message} onClose={navigation.goBack} />;
  }

  return (
    <SharePicker
      {...selection}
      title="Pick items"
      visibleItems={visiblePairs}
      scrollResetKey={searchText}
      renderRow={(item, rowProps) => (
        <FriendItemRow
          {...rowProps}
          item={item}
          friendLabel={friendLabel}
          photoUri={getPhotoUri(item)}
        />
      )}
      onResetFilters={() => setSearchText('')}
      onContinue={() => navigation.navigate('ComparisonImage', { friendId })}
      onClose={navigation.goBack}
    >
      <SearchField searchText={searchText} onChange={setSearchText} />
      {privacyNotice && <Notice icon="lock-closed" message={privacyNotice} />}
    </SharePicker>
  );
}
