const CACHE_URI = 'file:///cache/';
const PHOTO_PREFIX = 'image:';

/** The bytes of a fake photo. The fake image processor decodes nothing else. */
export function createPhotoBytes(name) {
  return Buffer.from(PHOTO_PREFIX + name);
}

/** File services over `device.photos`, keyed by photoPath, and `device.cache`, keyed by URI. */
export function createInMemoryFiles(device) {
  const findFile = (uri) =>
    uri.startsWith(device.documentsUri)
      ? device.photos.get(uri.slice(device.documentsUri.length))
      : device.cache.get(uri);

  function readFile(uri) {
    const bytes = findFile(uri);
    if (!bytes) throw new Error(`No file exists at uri ${uri}`);
    return bytes;
  }

  function writeCacheFile(fileName, content) {
    device.cache.set(CACHE_URI + fileName, Buffer.from(content));
    return CACHE_URI + fileName;
  }

  return {
    readFile,
    writeCacheFile,
    photoFiles: {
      getUri: (photoPath) => device.documentsUri + photoPath,
      listPaths: async () => [...device.photos.keys()],
      copyFrom: async (uri, photoPath) => void device.photos.set(photoPath, readFile(uri)),
      remove: async (photoPath) => void device.photos.delete(photoPath),
    },
    temporaryFiles: {
      async consumeDocument(uri, maxByteCount) {
        const bytes = readFile(uri);
        device.cache.delete(uri);
        if (bytes.length > maxByteCount) return { status: 'tooLarge' };
        return { status: 'read', text: bytes.toString('utf8') };
      },
      readBytes: async (uri) => new Uint8Array(readFile(uri)),
      write: async (fileName, content) => writeCacheFile(fileName, content),
      remove: async (uri) => void device.cache.delete(uri),
      removeStaleFiles: async () => device.cache.clear(),
      clear: async () => device.cache.clear(),
    },
    imageProcessor: {
      async convertToJpeg(uri, options) {
        const bytes = findFile(uri);
        if (bytes?.subarray(0, PHOTO_PREFIX.length).toString() !== PHOTO_PREFIX) return null;
        device.conversions.push(options);
        return writeCacheFile(`converted-${device.conversions.length}.jpg`, bytes);
      },
    },
  };
}
