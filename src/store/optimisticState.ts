import type { WriteQueue } from './writeQueue';

export interface Transition<State> {
  state: State;
  persist(): Promise<void>;
}

/** Must be free of side effects: it runs again when an earlier write fails. */
export type Mutation<State> = (state: State) => Transition<State>;

export function skipTransition<State>(state: State): Transition<State> {
  return { state, persist: () => Promise.resolve() };
}

/**
 * Returns a function that publishes a mutation at once and persists it in order.
 * When a write fails, the mutations behind it are replayed on the last persisted state, so the
 * failed change reaches neither the screen nor a later write.
 */
export function createOptimisticCommit<State>(
  initialState: State,
  writeQueue: WriteQueue,
  publishState: (state: State) => void,
): (mutation: Mutation<State>) => Promise<boolean> {
  let persistedState = initialState;
  const pendingChanges: { mutation: Mutation<State>; transition: Transition<State> }[] = [];

  function replayPendingChanges(): void {
    let state = persistedState;
    for (const change of pendingChanges) {
      change.transition = change.mutation(state);
      state = change.transition.state;
    }
    publishState(state);
  }

  return (mutation) => {
    const currentState = pendingChanges.at(-1)?.transition.state ?? persistedState;
    const change = { mutation, transition: mutation(currentState) };
    pendingChanges.push(change);
    const result = writeQueue.enqueueWrite(async () => {
      try {
        await change.transition.persist();
        persistedState = change.transition.state;
        pendingChanges.shift();
      } catch (error) {
        pendingChanges.shift();
        replayPendingChanges();
        throw error;
      }
    });
    publishState(change.transition.state);
    return result;
  };
}
