import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';

import { notifyFailure } from '../utils/notifications';

/**
 * A mutation that ignores `run` while it is pending and shows `failureMessage` when it rejects.
 * The guard is a ref because a double tap can arrive before React has rendered `isPending`.
 */
export function useExclusiveMutation<Argument = void, Result = unknown>(
  mutationFn: (argument: Argument) => Promise<Result>,
  failureMessage = 'Something went wrong. Please try again.',
) {
  const mutation = useMutation({ mutationFn, onError: () => notifyFailure(failureMessage) });
  const activeRunRef = useRef<object | null>(null);

  function run(argument: Argument): void {
    if (activeRunRef.current) return;
    const activeRun = {};
    activeRunRef.current = activeRun;
    const finishRun = () => {
      if (activeRunRef.current === activeRun) activeRunRef.current = null;
    };
    mutation.mutateAsync(argument).then(finishRun, finishRun);
  }

  /** Stops waiting for the pending call, which continues in the background. */
  function dismiss(): void {
    activeRunRef.current = null;
    mutation.reset();
  }

  return { run, dismiss, isPending: mutation.isPending, result: mutation.data };
}
