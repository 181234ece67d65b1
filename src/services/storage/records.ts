import { z } from 'zod';

import {
  CATEGORIES,
  ENTRY_SOURCES,
  OPINIONS,
  RATINGS,
  VERDICTS,
  type Entry,
  type Names,
} from '../../domain/entry';
import type { FriendRecord, ImportedItem } from '../../domain/friend';

export const STORAGE_VERSION = 1;

export const APP_STATE_KEY = 'appState';
export const ENTRY_DRAFT_KEY = 'entryDraft';
export const ENTRY_KEY_PREFIX = 'entry:';
export const FRIEND_KEY_PREFIX = 'friend:';
export const FRIEND_ITEMS_KEY_PREFIX = 'friendItems:';

const idSchema = z.string().min(1);
const timestampSchema = z.iso.datetime();
const nameSchema = z.string().min(1).optional();
const photoPathSchema = z
  .string()
  .regex(/^photos\/[\w-]+\.jpg$/)
  .optional();

const subjectShape = {
  nameZh: nameSchema,
  nameEn: nameSchema,
  category: z.enum(CATEGORIES),
  photoPath: photoPathSchema,
};
const entryFieldsShape = { ...subjectShape, verdict: z.enum(VERDICTS), isPrivate: z.boolean() };

const hasName = (names: Names) => names.nameZh !== undefined || names.nameEn !== undefined;

// The two bulk schemas are compiled, which validates about five times faster at launch.
export const entrySchema: z.ZodType<Entry, Entry> = z.compile(
  z
    .object({
      ...entryFieldsShape,
      id: idSchema,
      source: z.enum(ENTRY_SOURCES),
      createdAt: timestampSchema,
      updatedAt: timestampSchema,
    })
    .refine(hasName),
);

export const friendRecordSchema: z.ZodType<FriendRecord, FriendRecord> = z.object({
  id: idSchema,
  label: z.string().min(1),
  exportId: idSchema,
  exportedAt: z.string().optional(),
  importId: idSchema,
  importedAt: timestampSchema,
  itemCount: z.int(),
  myVerdicts: z.record(z.string(), z.enum(RATINGS)),
  lastScore: z.number().optional(),
  lastComparableCount: z.int().optional(),
});

export const friendItemsSchema: z.ZodType<ImportedItem[], ImportedItem[]> = z.compile(
  z.array(z.object({ ...subjectShape, friendVerdict: z.enum(OPINIONS) }).refine(hasName)),
);

export const entryDraftSchema = z.object({
  entryId: idSchema,
  savedAt: timestampSchema,
  values: z.object({ ...entryFieldsShape, nameZh: z.string(), nameEn: z.string() }),
});

export const storageVersionSchema = z.object({ storageVersion: z.int() });

export const appStateSchema = z.object({
  storageVersion: z.literal(STORAGE_VERSION),
  onboardingDone: z.boolean(),
  starterSeeded: z.boolean(),
  ownerLabel: z.string().optional(),
  exportId: idSchema.optional(),
  /** Set by "Clear all data" before anything is removed, so that an interrupted run resumes. */
  isClearing: z.boolean().optional(),
});

export const purchaseRecordSchema = z.object({
  productId: z.string(),
  unlocked: z.literal(true),
  paymentRef: z.string(),
  unlockedAt: timestampSchema,
});

export type EntryDraft = z.infer<typeof entryDraftSchema>;
export type AppState = z.infer<typeof appStateSchema>;
export type PurchaseRecord = z.infer<typeof purchaseRecordSchema>;

/** Returns undefined when `json` is absent, malformed or fails `schema`. */
export function parseRecord<Value>(
  schema: z.ZodType<Value, Value>,
  json: string | null | undefined,
): Value | undefined {
  try {
    const value: unknown = JSON.parse(json ?? 'null');
    return schema.validate(value) ? value : undefined;
  } catch {
    return undefined;
  }
}
