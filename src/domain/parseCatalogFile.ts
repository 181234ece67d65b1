import { z } from 'zod';

import {
  FORMAT_VERSION,
  MAX_FILE_ITEM_COUNT,
  MAX_PHOTO_BYTE_COUNT,
  type CatalogFile,
  type CatalogFileItem,
} from './catalogFile';
import { CATEGORIES, MAX_NAME_LENGTH, OPINIONS } from './entry';
import { MAX_LABEL_LENGTH } from './friend';
import { normalizeName } from './matchKey';
import { cleanText, exceedsLength, truncateText } from './text';

const MAX_EXPORT_ID_LENGTH = 64;
const DEFAULT_OWNER_LABEL = 'Friend';

export type RejectionCause =
  'damaged' | 'newerVersion' | 'tooManyItems' | 'tooLarge' | 'noReadableItems' | 'notUtf8';

export interface ParsedCatalogFile {
  file: CatalogFile;
  skippedItemCount: number;
  droppedPhotoCount: number;
}

export type ParseResult =
  ({ isAccepted: true } & ParsedCatalogFile) | { isAccepted: false; cause: RejectionCause };

const nameSchema = z
  .string()
  .transform(cleanText)
  .refine((name) => name !== '' && !exceedsLength(name, MAX_NAME_LENGTH))
  .optional()
  .catch(undefined);

const keywordSchema = z.string().transform(normalizeName);

const itemSchema = z
  .object({
    nameZh: nameSchema,
    nameEn: nameSchema,
    category: keywordSchema.pipe(z.enum(CATEGORIES)).catch('other'),
    verdict: keywordSchema.pipe(z.enum(OPINIONS)),
    photoBase64: z.unknown().optional(),
  })
  .refine((item) => item.nameZh !== undefined || item.nameEn !== undefined);

const versionSchema = z.object({ formatVersion: z.int() });

const envelopeSchema = z.object({
  formatVersion: z.literal(FORMAT_VERSION),
  exportId: z.string().min(1).max(MAX_EXPORT_ID_LENGTH),
  ownerLabel: z
    .string()
    .catch('')
    .transform(
      (label) => truncateText(cleanText(label), MAX_LABEL_LENGTH).trim() || DEFAULT_OWNER_LABEL,
    ),
  exportedAt: z
    .string()
    .pipe(z.coerce.date())
    .transform((date) => date.toISOString())
    .optional()
    .catch(undefined),
  // Not z.array, which would visit every element before the item limit is checked.
  items: z.custom<unknown[]>(Array.isArray),
});

function parseJson(text: string): unknown {
  try {
    // trim() also removes a byte order mark.
    return JSON.parse(text.trim());
  } catch {
    // A SyntaxError, or the RangeError that Hermes throws on deep nesting.
    return undefined;
  }
}

/** Returns base64 without whitespace, or undefined for a malformed or oversized photo. */
function parsePhoto(value: unknown): string | undefined {
  if (typeof value !== 'string') return undefined;
  const base64 = value.replace(/\s+/g, '');
  const paddingLength = base64.endsWith('==') ? 2 : Number(base64.endsWith('='));
  const byteCount = Math.floor(((base64.length - paddingLength) * 3) / 4);
  if (byteCount < 1 || byteCount > MAX_PHOTO_BYTE_COUNT) return undefined;
  return /[^A-Za-z0-9+/=]/.test(base64) ? undefined : base64;
}

export function parseCatalogFile(text: string): ParseResult {
  // Android substitutes U+FFFD for invalid UTF-8. As the last character it marks a truncated file.
  const substitutionIndex = text.indexOf('\ufffd');
  if (substitutionIndex !== -1 && substitutionIndex < text.length - 1) {
    return { isAccepted: false, cause: 'notUtf8' };
  }

  const json = parseJson(text);
  const formatVersion = versionSchema.safeParse(json).data?.formatVersion ?? 0;
  if (formatVersion > FORMAT_VERSION) return { isAccepted: false, cause: 'newerVersion' };

  const envelope = envelopeSchema.safeParse(json).data;
  if (!envelope) return { isAccepted: false, cause: 'damaged' };
  if (envelope.items.length > MAX_FILE_ITEM_COUNT) {
    return { isAccepted: false, cause: 'tooManyItems' };
  }

  const items: CatalogFileItem[] = [];
  let droppedPhotoCount = 0;
  for (const rawItem of envelope.items) {
    const item = itemSchema.safeParse(rawItem).data;
    if (!item) continue;
    const photoBase64 = parsePhoto(item.photoBase64);
    if (item.photoBase64 && photoBase64 === undefined) droppedPhotoCount += 1;
    items.push({ ...item, photoBase64 });
  }
  if (items.length === 0) return { isAccepted: false, cause: 'noReadableItems' };

  const { exportId, ownerLabel, exportedAt } = envelope;
  return {
    isAccepted: true,
    file: { exportId, ownerLabel, exportedAt, items },
    skippedItemCount: envelope.items.length - items.length,
    droppedPhotoCount,
  };
}
