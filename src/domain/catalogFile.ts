import type { Category, Names, Opinion } from './entry';

export const FORMAT_VERSION = 1;
export const MAX_FILE_ITEM_COUNT = 1_000;
export const MAX_EXPORT_BYTE_COUNT = 25_000_000;
export const MAX_IMPORT_BYTE_COUNT = 32_000_000;
export const MAX_PHOTO_BYTE_COUNT = 2_000_000;

export interface CatalogFileHeader {
  exportId: string;
  ownerLabel: string;
  exportedAt?: string;
}

export interface CatalogFileItem extends Names {
  category: Category;
  verdict: Opinion;
  photoBase64?: string;
}

export interface CatalogFile extends CatalogFileHeader {
  items: CatalogFileItem[];
}

/** Writes only the format's fields, whatever else the arguments carry. */
export function serializeCatalogFile(file: CatalogFile): string {
  const json = JSON.stringify({
    formatVersion: FORMAT_VERSION,
    exportId: file.exportId,
    ownerLabel: file.ownerLabel,
    exportedAt: file.exportedAt,
    items: file.items.map(({ nameZh, nameEn, category, verdict, photoBase64 }) => ({
      nameZh,
      nameEn,
      category,
      verdict,
      photoBase64,
    })),
  });
  // A literal U+FFFD marks a decoding error on import, so one in a name is written as an escape.
  return json.replace(/\ufffd/g, '\\ufffd');
}

/** The size of the serialized file in UTF-8 bytes. */
export function measureCatalogFile(file: CatalogFile): number {
  return new TextEncoder().encode(serializeCatalogFile(file)).length;
}

/** The number of bytes that a photo adds to the serialized file. */
export function measurePhotoField(photoBase64: string): number {
  return ',"photoBase64":""'.length + photoBase64.length;
}

const UNSAFE_FILE_NAME_CHARACTERS = /[\\/:*?"<>|#%[\]^{}`\p{Cc}\p{Bidi_Control}]/gu;
const WINDOWS_DEVICE_NAME = /^(con|prn|aux|nul|com\d|lpt\d)(?=\.|$)/i;

export function createCatalogFileName(ownerLabel: string): string {
  const baseName = ownerLabel
    .replace(UNSAFE_FILE_NAME_CHARACTERS, '_')
    .replace(/^\.+|\.+$/g, '_')
    .replace(WINDOWS_DEVICE_NAME, '$1_');
  return `${baseName}.tastecat`;
}
