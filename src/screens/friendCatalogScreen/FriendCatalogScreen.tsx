import { useMemo, useState } from 'react';
import { View } from 'react-native';

import { SearchField } from '../../components/inputs/SearchField';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { FriendItemRow } from '../../components/lists/FriendItemRow';
import { ItemList } from '../../components/lists/ItemList';
import { NoMatches } from '../../components/lists/NoMatches';
import { ItemRatingSheet } from '../../components/overlays/ItemRatingSheet';
import { searchList } from '../../domain/catalogQuery';
import { useFriend } from '../../hooks/useFriend';
import { useFriendItemEditor } from '../../hooks/useFriendItemEditor';
import { useGetPhotoUri } from '../../hooks/useGetPhotoUri';
import type { StackProps } from '../../navigation/routes';
import { FriendMenu } from './FriendMenu';
import { FriendSummary } from './FriendSummary';

export function FriendCatalogScreen({ navigation, route }: StackProps<'FriendCatalog'>) {
  const { friendId } = route.params;
  const { record, items, nameIndex } = useFriend(friendId);
  const getPhotoUri = useGetPhotoUri();
  const { openItem, sheetProps } = useFriendItemEditor(friendId, (entryId) =>
    navigation.navigate('EntryDetail', { entryId }),
  );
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
      <ItemList
        data={visibleItems}
        scrollResetKey={searchText}
        renderItem={({ item }) => (
          <FriendItemRow
            item={item}
            friendLabel={record.label}
            photoUri={getPhotoUri(item)}
            onPress={() => openItem(item)}
          />
        )}
        ListHeaderComponent={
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
        ListEmptyComponent={<NoMatches onReset={() => setSearchText('')} />}
      />
      {sheetProps && <ItemRatingSheet {...sheetProps} />}
    </Screen>
  );
}
