import { PillButton } from '../../components/buttons/PillButton';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { StateMessage } from '../../components/layout/StateMessage';
import { CatalogSummary } from './CatalogSummary';

export function EmptyCatalog({ onAdd }: { onAdd: () => void }) {
  return (
    <Screen hasTabBar header={<ScreenHeader title="Catalog" />}>
      <CatalogSummary likeCount={0} dislikeCount={0} />
      <StateMessage
        illustration="empty"
        title="No entries yet"
        message="A dish, a film, a tiny moment. Add the first thing you like or can't stand."
      >
        <PillButton icon="add" label="Add" onPress={onAdd} />
      </StateMessage>
    </Screen>
  );
}
