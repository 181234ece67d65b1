import { PillButton } from '../buttons/PillButton';
import { Screen } from '../layout/Screen';
import { ScreenHeader } from '../layout/ScreenHeader';
import { StateMessage } from '../layout/StateMessage';

export function NothingToShare({ message, onClose }: { message: string; onClose: () => void }) {
  return (
    <Screen header={<ScreenHeader title="Share" onClose={onClose} />}>
      <StateMessage illustration="empty" title="Nothing to share yet" message={message}>
        <PillButton label="Go back" onPress={onClose} />
      </StateMessage>
    </Screen>
  );
}
