import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { Platform } from 'react-native';

import type { PhotoLibrary } from '../types';

const ANDROID_11_API_LEVEL = 30;

export const photoLibrary: PhotoLibrary = {
  async requestPermission() {
    // From Android 11, adding to the media store needs no permission.
    if (Platform.OS === 'android' && Platform.Version >= ANDROID_11_API_LEVEL) return true;
    const isWriteOnly = true;
    return (await requestPermissionsAsync(isWriteOnly, [])).granted;
  },

  async saveImage(uri) {
    await Asset.create(uri);
  },
};
