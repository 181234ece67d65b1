import { useMemo, useState } from 'react';
import { View } from 'react-native';

import { SegmentedControl } from '../../components/inputs/SegmentedControl';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { LimitMessage } from '../../components/share/LimitMessage';
import { StepLabel } from '../../components/share/StepLabel';
import {
  useCatalogSelector,
  usePurchaseSelector,
  useShareDraftSelector,
} from '../../context/AppContext';
import { MAX_FILE_ITEM_COUNT } from '../../domain/catalogFile';
import { MAX_IMAGE_ITEM_COUNT } from '../../domain/longImageContent';
import { selectShareableEntries } from '../../domain/shareSelection';
import { useLimitedSelection } from '../../hooks/useLimitedSelection';
import type { StackProps } from '../../navigation/routes';
import { FileStep } from './FileStep';
import { ImageStep } from './ImageStep';

const FORMAT_SEGMENTS = [
  { value: 'image', label: 'Long image' },
  { value: 'file', label: 'Catalog file' },
] as const;

type Format = (typeof FORMAT_SEGMENTS)[number]['value'];

export function ShareFormatScreen({ navigation }: StackProps<'ShareFormat'>) {
  const entries = useCatalogSelector(({ catalog }) => catalog.items);
  const selectedIds = useShareDraftSelector((draft) => draft.selectedIds);
  const isUnlocked = usePurchaseSelector(({ purchase }) => purchase !== null);
  const [requestedFormat, setRequestedFormat] = useState<Format>('image');
  const format = isUnlocked ? requestedFormat : 'image';

  const selectedEntries = useMemo(
    () => selectShareableEntries(entries, selectedIds),
    [entries, selectedIds],
  );
  const imageSelection = useLimitedSelection(selectedEntries, MAX_IMAGE_ITEM_COUNT);
  const fileSelection = useLimitedSelection(selectedEntries, MAX_FILE_ITEM_COUNT);
  const selection = format === 'image' ? imageSelection : fileSelection;

  function changeFormat(nextFormat: Format): void {
    setRequestedFormat(nextFormat);
    if (nextFormat === 'file' && !isUnlocked) navigation.navigate('Purchase');
  }

  const header = (
    <>
      <ScreenHeader title="Share" onBack={navigation.goBack}>
        <StepLabel step={2} />
      </ScreenHeader>
      <View className="px-gutter pb-2 pt-1">
        <SegmentedControl segments={FORMAT_SEGMENTS} value={format} onChange={changeFormat} />
      </View>
    </>
  );

  if (selection.needsConsent) {
    return (
      <Screen header={header}>
        <LimitMessage
          {...selection.limitMessageProps}
          format={format}
          order="newest"
          onBack={navigation.goBack}
        />
      </Screen>
    );
  }

  const Step = format === 'image' ? ImageStep : FileStep;
  return <Step header={header} entries={selectedEntries} selectedEntryIds={selection.limitedIds} />;
}
