import type { PropsWithChildren } from 'react';

import { PillButton } from '../buttons/PillButton';
import { Screen } from './Screen';
import { StateMessage } from './StateMessage';

interface FailureViewProps {
  title: string;
  message: string;
  onRetry: () => void;
}

export function FailureView({ onRetry, children, ...text }: PropsWithChildren<FailureViewProps>) {
  return (
    <Screen>
      <StateMessage illustration="error" {...text}>
        <PillButton label="Retry" icon="refresh" onPress={onRetry} />
        {children}
      </StateMessage>
    </Screen>
  );
}
