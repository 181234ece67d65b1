import { useServices } from '../context/AppContext';
import { notifyFailure } from '../utils/notifications';

export function useOpenSystemSettings(): () => void {
  const { system } = useServices();
  return () => {
    system.openSettings().catch(() => notifyFailure('Open Settings from your home screen.'));
  };
}
