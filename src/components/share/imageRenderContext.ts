import { createContext, useContext } from 'react';

import type { ImageBackground } from '../../constants/imageBackgrounds';
import type { Subject } from '../../domain/entry';
import type { ImageLayout } from '../../domain/longImageLayout';

export interface ImageRenderOptions {
  layout: ImageLayout;
  background: ImageBackground;
  /** Points per image pixel. Every dimension and font size is multiplied by it. */
  scale: number;
  getPhotoUri: (subject: Subject) => string | undefined;
  /** During a capture, registers a loading picture. Call the result when it has loaded. */
  trackLoad?: () => () => void;
}

export const ImageRenderContext = createContext<ImageRenderOptions | null>(null);

export function useImageRenderOptions(): ImageRenderOptions {
  const options = useContext(ImageRenderContext);
  if (!options) throw new Error('An image block requires an ImageRenderContext ancestor');
  return options;
}
