import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

const SHORT_DURATION_MS = 3_000;
const LONG_DURATION_MS = 7_000;

export interface ToastActions {
  onUndo?: () => void;
}

let lastToastType: 'success' | 'error' | undefined;

function presentToast(type: 'success' | 'error', message: string, props: ToastActions): void {
  const visibilityTime = type === 'error' || props.onUndo ? LONG_DURATION_MS : SHORT_DURATION_MS;
  // A failure leaves the owner on the same screen, so it must not cover the buttons at the bottom.
  const position = type === 'error' ? 'top' : 'bottom';
  lastToastType = type;
  Toast.show({ type, text1: message, props, visibilityTime, position });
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

/** Call when new controls appear where a success toast is. A failure stays until it times out. */
export function dismissSuccessNotification(): void {
  if (lastToastType === 'success') Toast.hide();
}

export function dismissNotification(): void {
  Toast.hide();
}
