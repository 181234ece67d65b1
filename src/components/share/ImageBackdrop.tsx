import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import { interpolateColor } from 'react-native-reanimated';

import { longImageColors } from '../../constants/colors';
import { useImageRenderOptions } from './imageRenderContext';
import { TrackedImage } from './TrackedImage';

/** Above this height a photo repeats. Stretching one copy over 8,000 px would blur it. */
const MAX_PHOTO_TILE_HEIGHT_PX = 2_800;

interface ImageBackdropProps {
  topPx: number;
  heightPx: number;
  sliceHeightPx: number;
}

/** Fills its parent with the part of a slice's background that starts at `topPx`. */
export function ImageBackdrop({ topPx, heightPx, sliceHeightPx }: ImageBackdropProps) {
  const { background, scale } = useImageRenderOptions();

  if (background.type !== 'photo') {
    const range = [background.topColor, background.bottomColor];
    const getColor = (offsetPx: number) =>
      interpolateColor(offsetPx, [0, sliceHeightPx], range, 'RGB', { gamma: 1 });
    return (
      <LinearGradient
        colors={[getColor(topPx), getColor(topPx + heightPx)]}
        style={StyleSheet.absoluteFill}
      />
    );
  }

  const tileHeightPx = Math.ceil(
    sliceHeightPx / Math.ceil(sliceHeightPx / MAX_PHOTO_TILE_HEIGHT_PX),
  );
  const firstTileIndex = Math.floor(topPx / tileHeightPx);
  const tileCount = Math.ceil((topPx + heightPx) / tileHeightPx) - firstTileIndex;
  return (
    <View style={[StyleSheet.absoluteFill, styles.photoArea]}>
      {Array.from({ length: tileCount }, (_, index) => (
        <TrackedImage
          key={index}
          source={{ uri: background.uri }}
          style={{
            position: 'absolute',
            top: ((firstTileIndex + index) * tileHeightPx - topPx) * scale,
            width: '100%',
            // Tiles overlap slightly and every other one is mirrored, so no seam shows.
            height: tileHeightPx * scale + 1,
            transform: [{ scaleY: (firstTileIndex + index) % 2 === 0 ? 1 : -1 }],
          }}
        />
      ))}
      <View style={[StyleSheet.absoluteFill, styles.scrim]} />
    </View>
  );
}

const styles = StyleSheet.create({
  photoArea: { overflow: 'hidden', backgroundColor: longImageColors.textPrimary },
  scrim: { backgroundColor: longImageColors.photoScrim },
});
