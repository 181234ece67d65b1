import { createStore } from 'zustand/vanilla';

import type { TaskControl } from '../services/transfer/task';
import type { DialogContent, ProgressContent } from '../utils/dialogContent';

/** Rendering the dialog for each of 1,000 photos would slow the task itself. */
const MIN_PROGRESS_INTERVAL_MS = 150;

export interface DialogRequest {
  content: DialogContent;
  respond(isConfirmed: boolean): void;
}

export interface DialogState {
  /** The first request is on screen. */
  requests: readonly DialogRequest[];
  /** Running tasks, in order of their start. The last one is on screen. */
  tasks: readonly (ProgressContent & { id: number })[];
  requestConfirmation(content: DialogContent): Promise<boolean>;
  showMessage(content: Pick<DialogContent, 'illustration' | 'title' | 'message'>): Promise<void>;
  /** Blocks the screen with a progress dialog until `run` settles. */
  runWithProgress<Result>(
    options: { title: string; isCancellable: boolean },
    run: (task: TaskControl) => Promise<Result>,
  ): Promise<Result>;
}

export function createDialogStore() {
  let lastTaskId = 0;
  return createStore<DialogState>()((set, get) => ({
    requests: [],
    tasks: [],

    requestConfirmation: (content) =>
      new Promise((resolve) => {
        const request: DialogRequest = {
          content,
          respond(isConfirmed) {
            set({ requests: get().requests.filter((other) => other !== request) });
            resolve(isConfirmed);
          },
        };
        set({ requests: [...get().requests, request] });
      }),

    async showMessage(content) {
      await get().requestConfirmation({ ...content, confirmLabel: 'OK', cancelLabel: null });
    },

    async runWithProgress({ title, isCancellable }, run) {
      const id = ++lastTaskId;
      const controller = new AbortController();
      const onCancel = isCancellable ? () => controller.abort() : undefined;
      set({ tasks: [...get().tasks, { id, title, onCancel }] });
      let lastReportTimeMs = -Infinity;
      const reportProgress = (completedCount: number, totalCount: number) => {
        if (performance.now() - lastReportTimeMs < MIN_PROGRESS_INTERVAL_MS) return;
        lastReportTimeMs = performance.now();

        set({
          tasks: get().tasks.map((task) =>
            task.id === id ? { ...task, completedCount, totalCount } : task,
          ),
        });
      };
      try {
        return await run({ signal: controller.signal, reportProgress });
      } finally {
        set({ tasks: get().tasks.filter((task) => task.id !== id) });
      }
    },
  }));
}
