import { formatNumber } from '../../utils/format';
import { PillButton } from '../buttons/PillButton';
import { TextButton } from '../buttons/TextButton';
import { StateMessage } from '../layout/StateMessage';

interface LimitMessageProps {
  format: 'image' | 'file';
  selectedCount: number;
  limit: number;
  /** Names the part that is kept. */
  order: 'newest' | 'first';
  onAccept: () => void;
  onBack: () => void;
}

export function LimitMessage(props: LimitMessageProps) {
  const limitText = formatNumber(props.limit);
  const formatName = props.format === 'image' ? 'A long image' : 'A catalog file';
  return (
    <StateMessage
      illustration="confirmation"
      title={`Too many for one ${props.format}`}
      message={`${formatName} holds up to ${limitText} entries, and you picked ${formatNumber(props.selectedCount)}.`}
    >
      <PillButton label={`Use the ${props.order} ${limitText}`} onPress={props.onAccept} />
      <TextButton label="Go back and pick" onPress={props.onBack} />
    </StateMessage>
  );
}
