import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import type { ImageBackground } from '../../constants/imageBackgrounds';
import { ButtonRow } from '../buttons/ButtonRow';
import { PillButton } from '../buttons/PillButton';
import { Screen } from '../layout/Screen';
import { BackgroundPicker } from './BackgroundPicker';
import { CaptureStage, type CaptureStageProps } from './CaptureStage';
import { ImagePreview } from './ImagePreview';
import type { ImageRenderOptions } from './imageRenderContext';
import { SliceSheet } from './SliceSheet';

interface ImageComposerProps extends Pick<
  ImageRenderOptions,
  'layout' | 'background' | 'getPhotoUri'
> {
  header: ReactNode;
  /** The slice being captured, if any. */
  capture: Omit<CaptureStageProps, 'getPhotoUri'> | null;
  /** The finished slices of an image that is shared in parts, if any. */
  sliceUris: readonly string[] | null;
  isDisabled: boolean;
  onChangeBackground: (background: ImageBackground) => void;
  onChooseBackgroundPhoto: () => void;
  onSave: () => void;
  onShare: () => void;
  onShareSlice: (uri: string) => void;
  onCloseSlices: () => void;
}

/** The image step of both share flows. The children are the fields above the backgrounds. */
export function ImageComposer(props: PropsWithChildren<ImageComposerProps>) {
  const { layout, background, getPhotoUri, capture, sliceUris, isDisabled } = props;

  const controls = (
    <View className="gap-3 pb-3">
      {props.children}
      <BackgroundPicker
        value={background}
        onChange={props.onChangeBackground}
        onChoosePhoto={props.onChooseBackgroundPhoto}
      />
    </View>
  );

  const actions = (
    <ButtonRow>
      <PillButton
        variant="secondary"
        label="Save to Photos"
        isDisabled={isDisabled}
        onPress={props.onSave}
        className="grow"
      />
      <PillButton
        icon="share-outline"
        label="Share"
        isDisabled={isDisabled}
        onPress={props.onShare}
        className="grow"
      />
    </ButtonRow>
  );

  return (
    <View className="flex-1">
      {capture && <CaptureStage key={capture.slice.index} {...capture} getPhotoUri={getPhotoUri} />}
      <Screen hasList header={props.header} footer={actions}>
        <ImagePreview
          layout={layout}
          background={background}
          getPhotoUri={getPhotoUri}
          header={controls}
        />
      </Screen>
      {sliceUris && (
        <SliceSheet uris={sliceUris} onShare={props.onShareSlice} onClose={props.onCloseSlices} />
      )}
    </View>
  );
}
