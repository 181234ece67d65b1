import { useMemo, useState, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { SCREEN_MARGIN } from '../../constants/layout';
import { IMAGE_WIDTH_PX, type ImageBlock, type ImageSlice } from '../../domain/longImageLayout';
import { describeSubject } from '../../utils/format';
import { ItemList } from '../lists/ItemList';
import { ImageBackdrop } from './ImageBackdrop';
import { ImageBlockView } from './ImageBlockView';
import {
  ImageRenderContext,
  useImageRenderOptions,
  type ImageRenderOptions,
} from './imageRenderContext';

interface PreviewStrip {
  id: string;
  slice: ImageSlice;
  block: ImageBlock;
}

function PreviewStripView({ slice, block }: PreviewStrip) {
  const { scale } = useImageRenderOptions();
  const isLast = block.type === 'footer';
  const cornerClass = block.topPx === 0 ? 'rounded-t-card' : isLast ? 'rounded-b-card' : '';
  const rowLabel =
    block.type === 'row' ? block.cells.map((cell) => describeSubject(cell)).join('; ') : undefined;
  return (
    <View className={isLast ? 'pb-3' : 'pb-0'}>
      <View
        accessible={rowLabel !== undefined}
        role={rowLabel === undefined ? undefined : 'img'}
        aria-label={rowLabel}
        className={`overflow-hidden ${cornerClass}`}
        // Whole points leave no seam between strips.
        style={{ height: Math.round(block.heightPx * scale) }}
      >
        <ImageBackdrop
          topPx={block.topPx}
          heightPx={block.heightPx}
          sliceHeightPx={slice.heightPx}
        />
        <ImageBlockView block={block} sliceIndex={slice.index} />
      </View>
    </View>
  );
}

const renderStrip = ({ item }: { item: PreviewStrip }) => <PreviewStripView {...item} />;
const getStripType = (strip: PreviewStrip) => strip.block.type;

interface ImagePreviewProps extends Pick<
  ImageRenderOptions,
  'layout' | 'background' | 'getPhotoUri'
> {
  /** Scrolls away with the image. */
  header: ReactElement;
}

/** The whole image as a virtualized list of blocks, so only the visible rows are mounted. */
export function ImagePreview({ layout, background, getPhotoUri, header }: ImagePreviewProps) {
  const [width, setWidth] = useState(useWindowDimensions().width);
  const scale = (width - 2 * SCREEN_MARGIN) / IMAGE_WIDTH_PX;
  const options = useMemo(
    () => ({ layout, background, getPhotoUri, scale }),
    [layout, background, getPhotoUri, scale],
  );
  const strips = useMemo(
    () =>
      layout.slices.flatMap((slice) =>
        slice.blocks.map((block) => ({ id: `${slice.index}:${block.topPx}`, slice, block })),
      ),
    [layout],
  );

  return (
    <View
      className="flex-1"
      // A screen that another one covers can report a width of 0.
      onLayout={({ nativeEvent }) => nativeEvent.layout.width && setWidth(nativeEvent.layout.width)}
    >
      <ImageRenderContext value={options}>
        <ItemList
          data={strips}
          renderItem={renderStrip}
          getItemType={getStripType}
          ListHeaderComponent={header}
        />
      </ImageRenderContext>
    </View>
  );
}
