import type { StateIllustration } from '../constants/illustrations';

export interface DialogContent {
  illustration: StateIllustration;
  title: string;
  message?: string;
  confirmLabel: string;
  isDestructive?: boolean;
  /** Defaults to "Cancel". Null leaves only the confirm button. */
  cancelLabel?: string | null;
}

export interface ProgressContent {
  title: string;
  /** Both counts are absent while the total is unknown. */
  completedCount?: number;
  totalCount?: number;
  onCancel?: () => void;
}
