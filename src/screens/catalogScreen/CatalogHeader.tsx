import { RoundButton } from '../../components/buttons/RoundButton';
import { TextButton } from '../../components/buttons/TextButton';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { useServices } from '../../context/AppContext';
import { formatNumber } from '../../utils/format';

interface CatalogHeaderProps {
  /** Undefined outside Batch mode. */
  selectedCount: number | undefined;
  visibleCount: number;
  batch: Record<'selectAll' | 'selectNone' | 'exitBatchMode', () => void>;
}

export function CatalogHeader({ selectedCount, visibleCount, batch }: CatalogHeaderProps) {
  const { haptics } = useServices();

  if (selectedCount === undefined) {
    return (
      <ScreenHeader title="Catalog">
        <RoundButton
          label="Select entries"
          icon="checkmark-done"
          onPress={() => {
            haptics.playImpact();
            batch.selectNone();
          }}
        />
      </ScreenHeader>
    );
  }
  return (
    <ScreenHeader title={`${formatNumber(selectedCount)} selected`} onClose={batch.exitBatchMode}>
      {selectedCount > 0 && selectedCount === visibleCount ? (
        <TextButton label="Select none" onPress={batch.selectNone} />
      ) : (
        <TextButton label="Select all" onPress={batch.selectAll} />
      )}
    </ScreenHeader>
  );
}
