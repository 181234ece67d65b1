import { randomUUID } from 'expo-crypto';
import { File } from 'expo-file-system';
import { captureRef, releaseCapture } from 'react-native-view-shot';

import type { ViewCapture } from '../types';
import { createWorkingFile } from './temporaryFiles';

export const viewCapture: ViewCapture = {
  async captureView(view) {
    // No size options: they are points on iOS and pixels on Android.
    const capturePath = await captureRef(view, { format: 'jpg', quality: 0.92, result: 'tmpfile' });
    try {
      // iOS returns a bare path. Android may write to the external cache, which other apps can
      // read on old versions and which the launch cleanup does not cover.
      const captureUri = capturePath.startsWith('file://') ? capturePath : `file://${capturePath}`;
      const file = createWorkingFile(`Tastecat-${randomUUID().slice(0, 8)}.jpg`);
      await new File(captureUri).copy(file);
      return file.uri;
    } finally {
      releaseCapture(capturePath);
    }
  },
};
