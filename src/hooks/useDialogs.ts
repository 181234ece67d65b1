import { useAppContext } from '../context/AppContext';

/** The dialog actions, which never change, so the caller does not subscribe to the store. */
export function useDialogs() {
  const { requestConfirmation, showMessage, runWithProgress } =
    useAppContext().dialogStore.getState();
  return { requestConfirmation, showMessage, runWithProgress };
}
