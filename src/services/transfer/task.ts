/** Connects a long operation to its progress dialog. */
export interface TaskControl {
  signal: AbortSignal;
  reportProgress(completedCount: number, totalCount: number): void;
}
