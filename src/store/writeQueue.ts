export type WriteQueue = ReturnType<typeof createWriteQueue>;

/** Runs writes one after another and passes each failure to `onWriteError`. */
export function createWriteQueue(onWriteError: (error: unknown) => void) {
  let lastTask: Promise<unknown> = Promise.resolve();

  /** Resolves to the result of `runTask`, or to null when it rejects. */
  function enqueueTask<Result>(runTask: () => Promise<Result>): Promise<Result | null> {
    const result = lastTask.then(runTask).catch((error: unknown) => {
      onWriteError(error);
      return null;
    });
    lastTask = result;
    return result;
  }

  /** Resolves to whether `write` succeeded. */
  async function enqueueWrite(write: () => Promise<void>): Promise<boolean> {
    return (await enqueueTask(() => write().then(() => true))) ?? false;
  }

  return { enqueueTask, enqueueWrite };
}
