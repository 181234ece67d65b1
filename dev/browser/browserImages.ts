import { domToBlob } from 'modern-screenshot';

import { computePhotoGeometry } from '../../src/domain/photoGeometry';
import type { ImageProcessor, ViewCapture } from '../../src/services/types';
import { createBlobUri, getBlob } from './blobFiles';

async function decodeImage(uri: string): Promise<ImageBitmap | null> {
  try {
    return await createImageBitmap(getBlob(uri));
  } catch {
    return null;
  }
}

export const imageProcessor: ImageProcessor = {
  async convertToJpeg(uri, options) {
    const bitmap = await decodeImage(uri);
    if (!bitmap) return null;
    const { crop, output } = computePhotoGeometry(bitmap, options);
    const canvas = new OffscreenCanvas(output.width, output.height);
    const sourceRegion = [crop.originX, crop.originY, crop.width, crop.height] as const;
    canvas.getContext('2d')!.drawImage(bitmap, ...sourceRegion, 0, 0, output.width, output.height);
    bitmap.close();
    return createBlobUri(
      await canvas.convertToBlob({ type: 'image/jpeg', quality: options.quality }),
    );
  },
};

/** The computed style of a line-clamped text names another `display`, which loses its ellipsis. */
function restoreLineClamp(node: Node): void {
  if (node instanceof HTMLElement && Number(node.style.webkitLineClamp) > 0)
    node.style.display = '-webkit-box';
}

// react-native-view-shot distorts its web output.
export const viewCapture: ViewCapture = {
  async captureView(view) {
    const element = view as unknown as HTMLElement;
    const { width, height } = element.getBoundingClientRect();
    const blob = await domToBlob(element, {
      type: 'image/jpeg',
      quality: 0.92,
      width,
      height,
      // The output size is rounded down, and a browser rounds a fractional width down as well.
      scale: (Math.round(width * window.devicePixelRatio) + 0.01) / width,
      onCloneEachNode: restoreLineClamp,
    });
    return createBlobUri(new File([blob], 'Tastecat.jpg', { type: blob.type }));
  },
};
