import { View } from 'react-native';

import type { DialogContent } from '../../utils/dialogContent';
import { PillButton } from '../buttons/PillButton';
import { TextButton } from '../buttons/TextButton';
import { Dialog } from './Dialog';

interface ConfirmDialogProps extends DialogContent {
  onRespond: (isConfirmed: boolean) => void;
}

export function ConfirmDialog({
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive,
  onRespond,
  ...content
}: ConfirmDialogProps) {
  return (
    <Dialog {...content} onDismiss={() => onRespond(false)}>
      <PillButton
        label={confirmLabel}
        variant={isDestructive ? 'danger' : 'primary'}
        onPress={() => onRespond(true)}
      />
      {cancelLabel === null ? (
        <View />
      ) : (
        <TextButton label={cancelLabel} color="textPrimary" onPress={() => onRespond(false)} />
      )}
    </Dialog>
  );
}
