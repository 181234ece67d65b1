import { useState } from 'react';
import type { View } from 'react-native';

import type { ImageBackground } from '../constants/imageBackgrounds';
import { useServices } from '../context/AppContext';
import type { ImageLayout, ImageSlice } from '../domain/longImageLayout';
import type { TaskControl } from '../services/transfer/task';

const IMAGE_LOAD_TIMEOUT_MS = 30_000;

interface Capture {
  layout: ImageLayout;
  background: ImageBackground;
  slice: ImageSlice;
  onReady: (view: View) => void;
}

/** Renders an image slice by slice. The caller mounts `capture` in a CaptureStage. */
export function useSliceCapture() {
  const { viewCapture, temporaryFiles } = useServices();
  const [capture, setCapture] = useState<Capture | null>(null);

  /** Resolves to null when cancelled. A timeout rejects, so no slice has a blank picture. */
  function mountSlice(request: Omit<Capture, 'onReady'>, signal: AbortSignal) {
    let timer: ReturnType<typeof setTimeout>;
    return new Promise<View | null>((resolve, reject) => {
      const message = `Slice ${request.slice.index} did not load in ${IMAGE_LOAD_TIMEOUT_MS} ms`;
      timer = setTimeout(() => reject(new Error(message)), IMAGE_LOAD_TIMEOUT_MS);
      signal.addEventListener('abort', () => resolve(null));
      setCapture({ ...request, onReady: resolve });
    }).finally(() => clearTimeout(timer));
  }

  /** Resolves to one URI per slice, or to null when cancelled. */
  async function captureSlices(
    layout: ImageLayout,
    background: ImageBackground,
    { signal, reportProgress }: TaskControl,
  ): Promise<string[] | null> {
    const uris: string[] = [];
    try {
      for (const slice of layout.slices) {
        reportProgress(slice.index, layout.slices.length);
        const view = await mountSlice({ layout, background, slice }, signal);
        if (view) uris.push(await viewCapture.captureView(view));
        if (signal.aborted) {
          await Promise.all(uris.map((uri) => temporaryFiles.remove(uri)));
          return null;
        }
      }
      return uris;
    } finally {
      setCapture(null);
    }
  }

  return { capture, captureSlices };
}
