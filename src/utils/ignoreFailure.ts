/** For cleanup that the next launch repeats, and for effects that the owner can do without. */
export async function ignoreFailure(operation: Promise<unknown>): Promise<void> {
  await operation.catch(() => undefined);
}
