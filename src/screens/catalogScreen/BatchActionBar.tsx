import { useEffect, useState } from 'react';
import { View } from 'react-native';

import { CategoryPicker } from '../../components/inputs/CategoryPicker';
import { DarkBar, DarkBarButton } from '../../components/layout/DarkBar';
import { Sheet } from '../../components/overlays/Sheet';
import { useAndroidBack } from '../../components/overlays/useAndroidBack';
import type { ColorName } from '../../constants/colors';
import { RATING_LABELS, VERDICT_APPEARANCES, type IconName } from '../../constants/labels';
import { RATINGS } from '../../domain/entry';
import { formatEntryCount } from '../../utils/format';
import { dismissSuccessNotification } from '../../utils/notifications';
import { useBatchActions } from './useBatchActions';

interface BatchActionBarProps {
  selectedIds: ReadonlySet<string>;
  onExit: () => void;
}

export function BatchActionBar({ selectedIds, onExit }: BatchActionBarProps) {
  const actions = useBatchActions(selectedIds, onExit);
  const [isCategorySheetOpen, setIsCategorySheetOpen] = useState(false);
  useAndroidBack(onExit);
  useEffect(dismissSuccessNotification, []);

  const isDisabled = selectedIds.size === 0;
  const renderAction = (
    label: string,
    icon: IconName,
    onPress: () => void,
    color: ColorName = 'tabBarText',
  ) => (
    <DarkBarButton
      key={label}
      label={label}
      icon={icon}
      color={isDisabled ? 'switchTrack' : color}
      disabled={isDisabled}
      onPress={onPress}
      className="w-1/4"
    />
  );

  return (
    <DarkBar>
      {RATINGS.map((rating) =>
        renderAction(RATING_LABELS[rating], VERDICT_APPEARANCES[rating].icon, () =>
          actions.setVerdict(rating),
        ),
      )}
      {renderAction('Category', 'pricetag', () => setIsCategorySheetOpen(true))}
      {renderAction('Private', 'lock-closed', actions.markPrivate)}
      {renderAction('Public', 'lock-open', actions.markPublic)}
      <View className="w-1/4" />
      {renderAction('Delete', 'trash-outline', actions.deleteSelection, 'tabBarDanger')}
      {isCategorySheetOpen && (
        <Sheet
          title={`Move ${formatEntryCount(selectedIds.size)} to`}
          onClose={() => setIsCategorySheetOpen(false)}
        >
          <CategoryPicker
            value={null}
            onChange={(category) => {
              setIsCategorySheetOpen(false);
              actions.setCategory(category);
            }}
          />
        </Sheet>
      )}
    </DarkBar>
  );
}
