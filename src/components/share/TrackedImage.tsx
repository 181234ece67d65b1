import { useLayoutEffect, useRef } from 'react';
import { Image, type ImageProps } from 'react-native';

import { useImageRenderOptions } from './imageRenderContext';

/**
 * An image that a capture waits for. It is React Native's Image without a fade, because Android
 * cannot capture expo-image's hardware bitmaps. With `onError`, the caller must replace it.
 */
export function TrackedImage({ onError, ...props }: ImageProps) {
  const { trackLoad } = useImageRenderOptions();
  const finishLoadRef = useRef<() => void>(undefined);

  useLayoutEffect(() => {
    finishLoadRef.current = trackLoad?.();
    return finishLoadRef.current;
  }, [trackLoad]);

  const finishLoad = () => finishLoadRef.current?.();
  return (
    <Image
      {...props}
      fadeDuration={0}
      resizeMethod="resize"
      onLoad={finishLoad}
      onError={onError ?? finishLoad}
    />
  );
}
