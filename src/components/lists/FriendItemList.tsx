import { useState, type ReactElement } from 'react';

import type { ResolvedItem } from '../../domain/effectiveVerdict';
import type { Rating, Subject } from '../../domain/entry';
import { ItemRatingSheet } from '../overlays/ItemRatingSheet';
import { FriendItemRow } from './FriendItemRow';
import { ItemList } from './ItemList';

interface FriendItemListProps {
  items: readonly ResolvedItem[];
  friendLabel: string;
  header: ReactElement;
  emptyState: ReactElement;
  scrollResetKey?: unknown;
  getPhotoUri: (subject: Subject) => string | undefined;
  onOpenEntry: (entryId: string) => void;
  onRate: (itemId: string, rating: Rating) => void;
}

/** A tap on a row opens the catalog entry that decides it, or else a sheet that rates it. */
export function FriendItemList(props: FriendItemListProps) {
  const { getPhotoUri } = props;
  const [sheetItem, setSheetItem] = useState<ResolvedItem | null>(null);

  return (
    <>
      <ItemList
        data={props.items}
        scrollResetKey={props.scrollResetKey}
        renderItem={({ item }) => (
          <FriendItemRow
            item={item}
            friendLabel={props.friendLabel}
            photoUri={getPhotoUri(item)}
            onPress={() =>
              item.decidingEntryId ? props.onOpenEntry(item.decidingEntryId) : setSheetItem(item)
            }
          />
        )}
        ListHeaderComponent={props.header}
        ListEmptyComponent={props.emptyState}
      />
      {sheetItem && (
        <ItemRatingSheet
          item={sheetItem}
          photoUri={getPhotoUri(sheetItem)}
          onClose={() => setSheetItem(null)}
          onRate={(rating) => {
            setSheetItem(null);
            props.onRate(sheetItem.id, rating);
          }}
        />
      )}
    </>
  );
}
