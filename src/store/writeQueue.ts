export interface WriteQueue {
  /** Runs `write` after every earlier write. Resolves to false, after reporting, if it rejects. */
  enqueue(write: () => Promise<void>): Promise<boolean>;
}

export function createWriteQueue(onWriteError: (error: unknown) => void): WriteQueue {
  let lastWrite: Promise<unknown> = Promise.resolve();
  return {
    enqueue(write) {
      const result = lastWrite.then(write).then(
        () => true,
        (error: unknown) => {
          onWriteError(error);
          return false;
        },
      );
      lastWrite = result;
      return result;
    },
  };
}
