import Ionicons from '@expo/vector-icons/Ionicons';
import { useState } from 'react';
import { View } from 'react-native';

import { CATEGORY_TINTS, longImageColors } from '../../constants/colors';
import { getIllustration } from '../../constants/illustrations';
import { getPrimaryName, getSecondaryName } from '../../domain/entry';
import type { ImageCell } from '../../domain/longImageContent';
import { useImageRenderOptions } from './imageRenderContext';
import { ImageText } from './ImageText';
import { TrackedImage } from './TrackedImage';

function LikedByTag({ label }: { label: string }) {
  const { layout, scale } = useImageRenderOptions();
  const sizePx = Math.round(layout.grid.fontSizePx * 0.8);
  return (
    <View
      className="absolute max-w-[90%] flex-row items-center rounded-full"
      style={{
        bottom: 10 * scale,
        gap: 6 * scale,
        paddingHorizontal: 16 * scale,
        paddingVertical: 4 * scale,
        backgroundColor: longImageColors.surfaceRaised,
      }}
    >
      <Ionicons name="heart" size={sizePx * scale} color={longImageColors.likeText} />
      <ImageText isBold sizePx={sizePx} color={longImageColors.likeText} style={{ flexShrink: 1 }}>
        {label}
      </ImageText>
    </View>
  );
}

export function ImageCellView({ cell }: { cell: ImageCell }) {
  const { layout, scale, getPhotoUri } = useImageRenderOptions();
  const { cellSizePx, fontSizePx, lineHeightPx } = layout.grid;
  const [failedUri, setFailedUri] = useState<string>();
  const photoUri = getPhotoUri(cell);
  const secondaryName = getSecondaryName(cell);
  const size = cellSizePx * scale;

  return (
    <View style={{ width: size }}>
      <View
        className="items-center justify-center overflow-hidden"
        style={{
          height: size,
          marginBottom: 10 * scale,
          borderRadius: size * 0.15,
          backgroundColor: CATEGORY_TINTS[cell.category],
        }}
      >
        {photoUri !== undefined && photoUri !== failedUri ? (
          <TrackedImage
            key="photo"
            source={{ uri: photoUri }}
            onError={() => setFailedUri(photoUri)}
            style={{ width: size, height: size, borderRadius: size * 0.15 }}
          />
        ) : (
          <TrackedImage
            key="illustration"
            source={getIllustration(cell)}
            style={{ width: size * 0.68, height: size * 0.68 }}
          />
        )}
        {cell.likedBy && <LikedByTag label={cell.likedBy} />}
      </View>
      <ImageText isBold sizePx={fontSizePx} lineHeightPx={lineHeightPx} numberOfLines={2}>
        {getPrimaryName(cell)}
      </ImageText>
      {secondaryName && (
        <ImageText
          sizePx={fontSizePx - 2}
          lineHeightPx={lineHeightPx}
          color={longImageColors.textMuted}
        >
          {secondaryName}
        </ImageText>
      )}
    </View>
  );
}
