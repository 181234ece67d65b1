import { ConfirmDialog } from '../components/overlays/ConfirmDialog';
import { ProgressDialog } from '../components/overlays/ProgressDialog';
import { useDialogSelector } from '../context/AppContext';

/** Draws the confirmations and the progress that hooks request through the dialog store. */
export function RequestedDialogs() {
  const request = useDialogSelector(({ requests }) => requests[0]);
  const task = useDialogSelector(({ tasks }) => tasks.at(-1));
  if (request) return <ConfirmDialog {...request.content} onRespond={request.respond} />;
  return task ? <ProgressDialog {...task} /> : null;
}
