import { PillButton } from '../buttons/PillButton';
import { StateMessage } from '../layout/StateMessage';

export function NoMatches({ onReset }: { onReset: () => void }) {
  return (
    <StateMessage
      isSmall
      illustration="noResults"
      title="No matches"
      message="Try a shorter search, pinyin or another filter."
    >
      <PillButton isSmall variant="secondary" label="Show everything" onPress={onReset} />
    </StateMessage>
  );
}
