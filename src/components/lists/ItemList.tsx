import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useImperativeHandle, useRef, type Ref } from 'react';

import { SCREEN_MARGIN } from '../../constants/layout';
import { useBottomPadding } from '../layout/Screen';

const getItemId = (item: { id: string }) => item.id;
// FlashList would otherwise anchor the visible rows across a change of order.
const NO_SCROLL_ANCHORING = { disabled: true };

interface ItemListProps<Item> extends FlashListProps<Item> {
  /** The list scrolls to the top when this value changes. */
  scrollResetKey?: unknown;
  ref?: Ref<FlashListRef<Item> | null>;
}

/** The virtualized list of a `<Screen hasList>`. */
export function ItemList<Item extends { id: string }>({
  scrollResetKey,
  ref,
  ...props
}: ItemListProps<Item>) {
  const listRef = useRef<FlashListRef<Item>>(null);
  const paddingBottom = useBottomPadding();
  useImperativeHandle<FlashListRef<Item> | null, FlashListRef<Item> | null>(
    ref,
    () => listRef.current,
  );

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [scrollResetKey]);

  return (
    <FlashList
      {...props}
      ref={listRef}
      keyExtractor={getItemId}
      maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={{ paddingHorizontal: SCREEN_MARGIN, paddingTop: 4, paddingBottom }}
    />
  );
}
