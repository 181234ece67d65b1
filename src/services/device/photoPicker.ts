import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerOptions,
  type ImagePickerResult,
} from 'expo-image-picker';

import type { PhotoPicker, PhotoPickResult } from '../types';

// `aspect` applies only on Android; the iOS editor is always square.
const SQUARE_CROP_OPTIONS: ImagePickerOptions = { allowsEditing: true, aspect: [1, 1] };

function convertResult(result: ImagePickerResult): PhotoPickResult {
  const uri = result.assets?.[0]?.uri;
  return uri === undefined ? { status: 'cancelled' } : { status: 'picked', uri };
}

/** Android 9 and earlier also request storage access while launching the camera. */
function isPermissionError(error: unknown): boolean {
  return error instanceof Error && 'code' in error && /PERMISSION/.test(String(error.code));
}

async function launchPicker(launch: () => Promise<ImagePickerResult>): Promise<PhotoPickResult> {
  try {
    return convertResult(await launch());
  } catch (error) {
    if (isPermissionError(error)) return { status: 'denied' };
    throw error;
  }
}

export const photoPicker: PhotoPicker = {
  async takePhoto() {
    const permission = await requestCameraPermissionsAsync();
    if (!permission.granted) return { status: 'denied' };
    return launchPicker(() => launchCameraAsync(SQUARE_CROP_OPTIONS));
  },

  // The system photo picker needs no permission.
  choosePhoto: ({ isSquare }) =>
    launchPicker(() => launchImageLibraryAsync(isSquare ? SQUARE_CROP_OPTIONS : {})),

  async getPendingPhotoUri() {
    const result = await getPendingResultAsync();
    return result && 'assets' in result ? (result.assets?.[0]?.uri ?? null) : null;
  },
};
