import type { TemporaryFiles } from '../../src/services/types';

// In a browser, a file URI is an object URL.
const blobByUri = new Map<string, Blob>();

export function createBlobUri(blob: Blob): string {
  const uri = URL.createObjectURL(blob);
  blobByUri.set(uri, blob);
  return uri;
}

export function getBlob(uri: string): Blob {
  const blob = blobByUri.get(uri);
  if (!blob) throw new Error(`No file exists at uri ${uri}`);
  return blob;
}

export function revokeBlobUri(uri: string): void {
  blobByUri.delete(uri);
  URL.revokeObjectURL(uri);
}

export const temporaryFiles: TemporaryFiles = {
  async consumeDocument(uri, maxByteCount) {
    const blob = getBlob(uri);
    revokeBlobUri(uri);
    // Like Android, Blob.text() substitutes U+FFFD for invalid UTF-8.
    return blob.size > maxByteCount
      ? { status: 'tooLarge' }
      : { status: 'read', text: await blob.text() };
  },
  readBytes: async (uri) => new Uint8Array(await getBlob(uri).arrayBuffer()),
  write: async (fileName, content) => createBlobUri(new File([content], fileName)),
  remove: async (uri) => revokeBlobUri(uri),
  // Object URLs end with the page, so nothing is left to delete.
  removeStaleFiles: async () => {},
  clear: async () => {},
};
