import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

const SHORT_DURATION_MS = 3_000;
const LONG_DURATION_MS = 7_000;

export interface ToastActions {
  onUndo?: () => void;
}

function presentToast(type: 'success' | 'error', message: string, props: ToastActions): void {
  const visibilityTime = type === 'error' || props.onUndo ? LONG_DURATION_MS : SHORT_DURATION_MS;
  Toast.show({ type, text1: message, props, visibilityTime });
  AccessibilityInfo.announceForAccessibility(message);
}

export function notifySuccess(message: string, actions: ToastActions = {}): void {
  presentToast('success', message, actions);
}

export function notifyFailure(message: string): void {
  presentToast('error', message, {});
}

export function notifyWriteFailure(): void {
  notifyFailure("That change wasn't saved. Check your free space and try again.");
}

export function dismissNotification(): void {
  Toast.hide();
}
