import { act } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';

import { settleApp } from './renderApp';

/** Defines a test under the Android preset only, since iOS has no Back button. */
export function defineAndroidTest(title, runTest) {
  if (Platform.OS === 'android') it(title, runTest);
}

export async function pressAndroidBack() {
  act(() => DeviceEventEmitter.emit('hardwareBackPress'));
  await settleApp();
}
