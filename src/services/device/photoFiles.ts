import { Directory, File, Paths } from 'expo-file-system';

import type { PhotoFiles } from '../types';

/** plugins/withBackupExclusion.js excludes the directory of this name from iCloud backups. */
const PHOTO_DIRECTORY_NAME = 'photos';

// The iOS container path changes on update, so a URI is derived on use and never stored.
const getPhotoFile = (photoPath: string) => new File(Paths.document, photoPath);
const getPhotoDirectory = () => new Directory(Paths.document, PHOTO_DIRECTORY_NAME);

export const photoFiles: PhotoFiles = {
  getUri: (photoPath) => Paths.join(Paths.document, photoPath),

  async listPaths() {
    const directory = getPhotoDirectory();
    if (!directory.exists) return [];
    return directory.list().map((file) => `${PHOTO_DIRECTORY_NAME}/${file.name}`);
  },

  async copyFrom(sourceUri, photoPath) {
    getPhotoDirectory().create({ idempotent: true });
    await new File(sourceUri).copy(getPhotoFile(photoPath));
  },

  async remove(photoPath) {
    const file = getPhotoFile(photoPath);
    if (file.exists) file.delete();
  },
};
