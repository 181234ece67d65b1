import { useMemo, useState } from 'react';

import type { ImageBackground } from '../constants/imageBackgrounds';
import { useServices, useShareDraftSelector } from '../context/AppContext';
import { countCells, type ImageContent } from '../domain/longImageContent';
import { computeImageLayout } from '../domain/longImageLayout';
import { convertTemporaryImage } from '../services/storage/photos';
import type { JpegOptions } from '../services/types';
import { notifyFailure, notifySuccess } from '../utils/notifications';
import { useDialogs } from './useDialogs';
import { useExclusiveMutation } from './useExclusiveMutation';
import { useGetPhotoUri } from './useGetPhotoUri';
import { useOpenSystemSettings } from './useOpenSystemSettings';
import { useSliceCapture } from './useSliceCapture';

const BACKGROUND_PHOTO_OPTIONS: JpegOptions = { maxSizePx: 1_920, isSquare: false, quality: 0.85 };

/** The props of an ImageComposer. `content` must be derived from the current catalog. */
export function useImageComposer(content: ImageContent) {
  const services = useServices();
  const { requestConfirmation, runWithProgress } = useDialogs();
  const openSystemSettings = useOpenSystemSettings();
  const getPhotoUri = useGetPhotoUri();
  const background = useShareDraftSelector((draft) => draft.background);
  const updateDraft = useShareDraftSelector((draft) => draft.updateDraft);
  const { capture, captureSlices } = useSliceCapture();
  const [sliceUris, setSliceUris] = useState<readonly string[] | null>(null);
  const layout = useMemo(() => computeImageLayout(content), [content]);

  const renderImage = () =>
    runWithProgress({ title: 'Making your image', isCancellable: true }, (task) =>
      captureSlices(layout, background, task),
    );

  async function saveImage(): Promise<void> {
    if (!(await services.photoLibrary.requestPermission())) {
      const shouldOpenSettings = await requestConfirmation({
        illustration: 'error',
        title: 'Allow access to Photos',
        message: 'Tastecat needs permission to add the image. Share works without it.',
        confirmLabel: 'Open Settings',
        cancelLabel: 'Not now',
      });
      if (shouldOpenSettings) openSystemSettings();
      return;
    }
    const uris = await renderImage();
    if (!uris) return;
    await runWithProgress({ title: 'Saving to Photos', isCancellable: false }, async () => {
      for (const uri of uris) {
        await services.photoLibrary.saveImage(uri);
        await services.temporaryFiles.remove(uri);
      }
    });
    notifySuccess(uris.length === 1 ? 'Saved to Photos' : `${uris.length} images saved to Photos`);
  }

  async function shareImage(): Promise<void> {
    const uris = await renderImage();
    if (uris?.length === 1) await services.shareSheet.shareFile(uris[0]!, 'image');
    else setSliceUris(uris);
  }

  const imageExport = useExclusiveMutation(async (exportImage: () => Promise<void>) => {
    if (countCells(content) === 0) notifyFailure('Pick at least one entry to share.');
    else await exportImage();
  }, "The image couldn't be made. Check your free space and try again.");

  const sliceShare = useExclusiveMutation(
    (uri: string) => services.shareSheet.shareFile(uri, 'image'),
    "The share sheet couldn't open. Please try again.",
  );

  const photoChoice = useExclusiveMutation(async () => {
    const result = await services.photoPicker.choosePhoto({ isSquare: false });
    if (result.status === 'denied') notifyFailure('Allow access to your photos in Settings.');
    if (result.status !== 'picked') return;
    const uri = await convertTemporaryImage(services, result.uri, BACKGROUND_PHOTO_OPTIONS);
    if (uri === null) throw new Error('The picked background is not a decodable image');
    updateDraft({ background: { type: 'photo', uri, isDark: true } });
  }, "That photo couldn't be used. Try another one.");

  return {
    layout,
    background,
    getPhotoUri,
    capture,
    sliceUris,
    onChangeBackground: (value: ImageBackground) => updateDraft({ background: value }),
    onChooseBackgroundPhoto: () => photoChoice.run(),
    onSave: () => imageExport.run(saveImage),
    onShare: () => imageExport.run(shareImage),
    onShareSlice: sliceShare.run,
    onCloseSlices: () => setSliceUris(null),
  };
}
