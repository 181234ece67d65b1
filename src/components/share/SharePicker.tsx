import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import { formatNumber } from '../../utils/format';
import { notifyFailure } from '../../utils/notifications';
import { toggleMember } from '../../utils/toggleMember';
import { PillButton } from '../buttons/PillButton';
import { TextButton } from '../buttons/TextButton';
import { Screen } from '../layout/Screen';
import { ScreenHeader } from '../layout/ScreenHeader';
import { ItemList } from '../lists/ItemList';
import { NoMatches } from '../lists/NoMatches';
import { AppText } from '../theme/AppText';
import { StepLabel } from './StepLabel';

interface SharePickerProps<Item> {
  title: string;
  /** The items that pass the search and the filters. "Select all" and "Select none" act on them. */
  visibleItems: readonly Item[];
  totalCount: number;
  selectedIds: ReadonlySet<string>;
  scrollResetKey: unknown;
  renderRow: (item: Item, selection: { isSelected: boolean; onPress: () => void }) => ReactElement;
  onChangeSelection: (selectedIds: ReadonlySet<string>) => void;
  onResetFilters: () => void;
  onContinue: () => void;
  onClose: () => void;
}

/** The first step of both share flows. The children are the search field and the filters. */
export function SharePicker<Item extends { id: string }>(
  props: PropsWithChildren<SharePickerProps<Item>>,
) {
  const { visibleItems, selectedIds, onChangeSelection } = props;
  const selectedCountText = formatNumber(selectedIds.size);

  function setVisibleSelection(isSelected: boolean): void {
    const nextIds = new Set(selectedIds);
    for (const { id } of visibleItems) {
      if (isSelected) nextIds.add(id);
      else nextIds.delete(id);
    }
    onChangeSelection(nextIds);
  }

  function continueWithSelection(): void {
    if (selectedIds.size === 0) notifyFailure('Pick at least one entry to share.');
    else props.onContinue();
  }

  const controls = (
    <View className="gap-2">
      {props.children}
      <View className="-mt-1 flex-row flex-wrap items-center gap-x-2">
        <AppText size="caption" color="textMuted" className="grow">
          {`${selectedCountText} of ${formatNumber(props.totalCount)} selected`}
        </AppText>
        <View className="flex-row flex-wrap gap-x-3">
          <TextButton size="caption" label="Select all" onPress={() => setVisibleSelection(true)} />
          <TextButton
            size="caption"
            label="Select none"
            onPress={() => setVisibleSelection(false)}
          />
        </View>
      </View>
    </View>
  );

  return (
    <Screen
      hasList
      header={
        <ScreenHeader title={props.title} onClose={props.onClose}>
          <StepLabel step={1} />
        </ScreenHeader>
      }
      footer={
        <PillButton label={`Continue with ${selectedCountText}`} onPress={continueWithSelection} />
      }
    >
      <ItemList
        data={visibleItems}
        scrollResetKey={props.scrollResetKey}
        renderItem={({ item }) =>
          props.renderRow(item, {
            isSelected: selectedIds.has(item.id),
            onPress: () => onChangeSelection(toggleMember(selectedIds, item.id)),
          })
        }
        ListHeaderComponent={controls}
        ListEmptyComponent={<NoMatches onReset={props.onResetFilters} />}
      />
    </Screen>
  );
}
