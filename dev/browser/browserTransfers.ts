import type {
  DocumentSource,
  PhotoLibrary,
  PhotoPicker,
  PhotoPickResult,
  ShareSheet,
} from '../../src/services/types';
import { createBlobUri, getBlob } from './blobFiles';

function chooseFile(accept: string): Promise<string | null> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file', accept });
    input.onchange = () => resolve(input.files?.[0] ? createBlobUri(input.files[0]) : null);
    input.oncancel = () => resolve(null);
    input.click();
  });
}

async function choosePhoto(): Promise<PhotoPickResult> {
  const uri = await chooseFile('image/*');
  return uri === null ? { status: 'cancelled' } : { status: 'picked', uri };
}

async function downloadFile(uri: string): Promise<void> {
  const file = getBlob(uri) as File;
  // A separate URL, because the caller may revoke `uri` before the download starts.
  const href = URL.createObjectURL(file);
  Object.assign(document.createElement('a'), { href, download: file.name }).click();
}

export const photoPicker: PhotoPicker = {
  takePhoto: choosePhoto,
  choosePhoto,
  getPendingPhotoUri: async () => null,
};

export const documents: DocumentSource = {
  pickDocument: () => chooseFile(''),

  // Dropping a file on the page takes the place of opening it from another app.
  subscribeToIncoming(listener) {
    const controller = new AbortController();
    const options = { signal: controller.signal };
    const receiveDrop = (event: DragEvent) => {
      event.preventDefault();
      for (const file of event.dataTransfer?.files ?? []) listener(createBlobUri(file));
    };
    window.addEventListener('dragover', (event) => event.preventDefault(), options);
    window.addEventListener('drop', receiveDrop, options);
    return () => controller.abort();
  },
};

export const shareSheet: ShareSheet = { shareFile: downloadFile };

export const photoLibrary: PhotoLibrary = {
  requestPermission: async () => true,
  saveImage: downloadFile,
};
