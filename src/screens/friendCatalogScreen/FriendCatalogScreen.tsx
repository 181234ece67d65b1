import { useMemo, useState } from 'react';
import { View } from 'react-native';

import { SearchField } from '../../components/inputs/SearchField';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { FriendItemList } from '../../components/lists/FriendItemList';
import { NoMatches } from '../../components/lists/NoMatches';
import { searchList } from '../../domain/catalogQuery';
import { useFriend } from '../../hooks/useFriend';
import { useGetPhotoUri } from '../../hooks/useGetPhotoUri';
import { useRateItem } from '../../hooks/useRateItem';
import type { StackProps } from '../../navigation/routes';
import { FriendMenu } from './FriendMenu';
import { FriendSummary } from './FriendSummary';

export function FriendCatalogScreen({ navigation, route }: StackProps<'FriendCatalog'>) {
  const { friendId } = route.params;
  const { record, items, nameIndex } = useFriend(friendId);
  const getPhotoUri = useGetPhotoUri();
  const rateItem = useRateItem(friendId);
  const [searchText, setSearchText] = useState('');
  const visibleItems = useMemo(
    () => searchList({ items, nameIndex }, searchText),
    [items, nameIndex, searchText],
  );

  return (
    <Screen
      hasList
      header={
        <ScreenHeader title={record.label} onBack={navigation.goBack}>
          <FriendMenu record={record} onDeleted={navigation.goBack} />
        </ScreenHeader>
      }
    >
      <FriendItemList
        items={visibleItems}
        scrollResetKey={searchText}
        friendLabel={record.label}
        getPhotoUri={getPhotoUri}
        onOpenEntry={(entryId) => navigation.navigate('EntryDetail', { entryId })}
        onRate={rateItem}
        header={
          <View className="gap-3 pb-3">
            <FriendSummary
              record={record}
              ratedCount={items.filter((item) => item.effectiveVerdict !== 'unrated').length}
              onRate={() => navigation.navigate('RateFriendItems', { friendId })}
              onCompare={() => navigation.navigate('CompareResult', { friendId })}
            />
            <SearchField searchText={searchText} onChange={setSearchText} />
          </View>
        }
        emptyState={<NoMatches onReset={() => setSearchText('')} />}
      />
    </Screen>
  );
}
