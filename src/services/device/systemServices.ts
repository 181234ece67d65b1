import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { Linking } from 'react-native';

import { ignoreFailure } from '../../utils/ignoreFailure';
import type { SystemServices } from '../types';

export function createSystemServices(): SystemServices {
  void ignoreFailure(preventAutoHideAsync());
  return {
    appVersion: Constants.expoConfig?.version ?? '',
    createUuid: () => randomUUID(),
    openSettings: () => Linking.openSettings(),
    hideSplashScreen: () => hide(),
  };
}
