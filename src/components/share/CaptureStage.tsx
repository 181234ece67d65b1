import { useCallback, useMemo, useRef } from 'react';
import { PixelRatio, View } from 'react-native';

import { longImageColors } from '../../constants/colors';
import { IMAGE_WIDTH_PX, type ImageSlice } from '../../domain/longImageLayout';
import { ImageBackdrop } from './ImageBackdrop';
import { ImageBlockView } from './ImageBlockView';
import { ImageRenderContext, type ImageRenderOptions } from './imageRenderContext';

export interface CaptureStageProps extends Pick<
  ImageRenderOptions,
  'layout' | 'background' | 'getPhotoUri'
> {
  slice: ImageSlice;
  /** Called once every picture has loaded: view-shot does not wait for images. */
  onReady: (view: View) => void;
}

/** Mounts one slice at one image pixel per device pixel. Render it behind an opaque screen. */
export function CaptureStage({
  layout,
  background,
  getPhotoUri,
  slice,
  onReady,
}: CaptureStageProps) {
  const viewRef = useRef<View>(null);
  const pendingLoadsRef = useRef(new Set<symbol>());
  const scale = 1 / PixelRatio.get();

  const trackLoad = useCallback(() => {
    const pendingLoads = pendingLoadsRef.current;
    const load = Symbol('pendingLoad');
    pendingLoads.add(load);
    return () => {
      if (!pendingLoads.delete(load) || pendingLoads.size > 0) return;
      // In the next frame the last picture is drawn, or a failed photo's replacement is pending.
      requestAnimationFrame(() => {
        if (pendingLoads.size === 0 && viewRef.current) onReady(viewRef.current);
      });
    };
  }, [onReady]);

  const options = useMemo(
    () => ({ layout, background, getPhotoUri, scale, trackLoad }),
    [layout, background, getPhotoUri, scale, trackLoad],
  );

  return (
    <View aria-hidden className="pointer-events-none absolute inset-0 overflow-hidden">
      <ImageRenderContext value={options}>
        <View
          ref={viewRef}
          testID="capture-stage"
          collapsable={false}
          style={{
            width: IMAGE_WIDTH_PX * scale,
            height: slice.heightPx * scale,
            backgroundColor: longImageColors.background,
          }}
        >
          <ImageBackdrop topPx={0} heightPx={slice.heightPx} sliceHeightPx={slice.heightPx} />
          {slice.blocks.map((block) => (
            <View key={block.topPx} style={{ height: block.heightPx * scale }}>
              <ImageBlockView block={block} sliceIndex={slice.index} />
            </View>
          ))}
        </View>
      </ImageRenderContext>
    </View>
  );
}
