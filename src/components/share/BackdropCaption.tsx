import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { longImageColors } from '../../constants/colors';
import { IMAGE_MARGIN_PX } from '../../domain/longImageLayout';
import { useImageRenderOptions } from './imageRenderContext';

/** The color of text that lies directly on the background. */
export function useBackdropTextColor(): string {
  const { background } = useImageRenderOptions();
  return background.isDark ? longImageColors.onPrimary : longImageColors.textPrimary;
}

/** Centers text on the background. On a photo it adds a dark plate, which keeps the text legible. */
export function BackdropCaption({ children }: PropsWithChildren) {
  const { background, scale } = useImageRenderOptions();
  return (
    <View
      className="flex-1 items-center justify-center"
      style={{ paddingHorizontal: IMAGE_MARGIN_PX * scale }}
    >
      <View
        className="max-w-full items-center"
        style={{
          paddingHorizontal: 40 * scale,
          paddingVertical: 20 * scale,
          borderRadius: 52 * scale,
          backgroundColor: background.type === 'photo' ? longImageColors.photoTextPlate : undefined,
        }}
      >
        {children}
      </View>
    </View>
  );
}
