import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';

import { ignoreFailure } from '../../utils/ignoreFailure';
import type { TemporaryFiles, TextReadResult } from '../types';

const WORKING_DIRECTORY_NAME = 'tastecat';
const STALE_DIRECTORY_NAMES = [WORKING_DIRECTORY_NAME, 'ImageManipulator', 'DocumentPicker'];
const PICKED_PHOTO_DIRECTORY_NAME = 'ImagePicker';
const IMAGE_FILE_NAME = /\.(jpe?g|png|heic|webp|gif|tiff?|bmp|avif)$/i;

/** iOS copies a file that another app opens with this one to Documents/Inbox. */
const getInboxDirectory = () => new Directory(Paths.document, 'Inbox');

export function createWorkingFile(fileName: string): File {
  const directory = new Directory(Paths.cache, WORKING_DIRECTORY_NAME);
  directory.create({ idempotent: true });
  return new File(directory, fileName);
}

/** iOS reports the same container with and without the /private prefix. */
function isInsideDirectory(uri: string, directory: Directory): boolean {
  const removePrefix = (value: string) => value.replace('file:///private/', 'file:///');
  return removePrefix(uri).startsWith(removePrefix(directory.uri));
}

function deleteIfPresent(item: File | Directory): void {
  if (item.exists) item.delete();
}

/** Leaves a file of another app or of the owner's own directories untouched. */
async function deleteTemporaryFile(uri: string): Promise<void> {
  if (isInsideDirectory(uri, Paths.cache) || isInsideDirectory(uri, getInboxDirectory())) {
    deleteIfPresent(new File(uri));
  }
}

async function readText(file: File): Promise<TextReadResult> {
  try {
    return { status: 'read', text: await file.text() };
  } catch {
    // The copy was just written, so it is readable; iOS throws here on invalid UTF-8.
    return { status: 'notUtf8' };
  }
}

export const temporaryFiles: TemporaryFiles = {
  async consumeDocument(uri, maxByteCount) {
    const copy = createWorkingFile(randomUUID());
    try {
      const source = new File(uri);
      if (source.size > maxByteCount) return { status: 'tooLarge' };
      // A content:// URI may report no size, so the copy is measured as well.
      await source.copy(copy);
      return copy.size > maxByteCount ? { status: 'tooLarge' } : await readText(copy);
    } finally {
      await temporaryFiles.remove(copy.uri);
      await temporaryFiles.remove(uri);
    }
  },

  readBytes: async (uri) => new File(uri).bytes(),

  async write(fileName, content) {
    const file = createWorkingFile(fileName);
    file.write(content);
    return file.uri;
  },

  remove: (uri) => ignoreFailure(deleteTemporaryFile(uri)),

  async removeStaleFiles() {
    for (const name of STALE_DIRECTORY_NAMES) deleteIfPresent(new Directory(Paths.cache, name));
  },

  async clear() {
    await temporaryFiles.removeStaleFiles();
    deleteIfPresent(new Directory(Paths.cache, PICKED_PHOTO_DIRECTORY_NAME));
    // expo-image-picker can write to the cache root, which also holds directories that iOS owns.
    const pickedPhotos = Paths.cache.list().filter((item) => IMAGE_FILE_NAME.test(item.name));
    const inbox = getInboxDirectory();
    [...pickedPhotos, ...(inbox.exists ? inbox.list() : [])].forEach(deleteIfPresent);
  },
};
