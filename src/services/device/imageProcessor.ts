import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import { computePhotoGeometry } from '../../domain/photoGeometry';
import type { ImageProcessor } from '../types';

export const imageProcessor: ImageProcessor = {
  async convertToJpeg(uri, options) {
    const context = ImageManipulator.manipulate(uri);
    // Contexts and images hold native memory until they are released.
    const nativeObjects: { release(): void }[] = [context];
    try {
      // The first render decodes the source and applies its EXIF orientation.
      const source = await context.renderAsync().catch(() => null);
      if (source === null) return null;
      nativeObjects.push(source);

      const { crop, output } = computePhotoGeometry(source, options);
      const result = await context.crop(crop).resize(output).renderAsync();
      nativeObjects.push(result);
      const saved = await result.saveAsync({ format: SaveFormat.JPEG, compress: options.quality });
      return saved.uri;
    } finally {
      for (const nativeObject of nativeObjects) nativeObject.release();
    }
  },
};
