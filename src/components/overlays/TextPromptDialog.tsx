import { useState } from 'react';

import type { DialogContent } from '../../utils/dialogContent';
import { PillButton } from '../buttons/PillButton';
import { TextButton } from '../buttons/TextButton';
import { TextField } from '../inputs/TextField';
import { Dialog } from './Dialog';

interface TextPromptDialogProps extends Omit<DialogContent, 'illustration' | 'cancelLabel'> {
  fieldLabel: string;
  initialValue?: string;
  /** Returns the message that blocks `text`, or undefined when it is accepted. */
  getErrorMessage: (text: string) => string | undefined;
  onSubmit: (text: string) => void;
  onCancel: () => void;
}

/** Has no illustration, which leaves room for the keyboard on a small phone. */
export function TextPromptDialog({
  title,
  message,
  fieldLabel,
  initialValue = '',
  confirmLabel,
  isDestructive,
  getErrorMessage,
  onSubmit,
  onCancel,
}: TextPromptDialogProps) {
  const [text, setText] = useState(initialValue);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const errorMessage = getErrorMessage(text);

  function submitText(): void {
    setHasSubmitted(true);
    if (errorMessage === undefined) onSubmit(text);
  }

  return (
    <Dialog title={title} message={message} onDismiss={onCancel}>
      <TextField
        autoFocus
        label={fieldLabel}
        initialValue={initialValue}
        errorMessage={hasSubmitted ? errorMessage : undefined}
        onChangeText={setText}
        onSubmitEditing={submitText}
        returnKeyType="done"
      />
      <PillButton
        label={confirmLabel}
        variant={isDestructive ? 'danger' : 'primary'}
        onPress={submitText}
        className="mt-2"
      />
      <TextButton label="Cancel" color="textPrimary" onPress={onCancel} />
    </Dialog>
  );
}
