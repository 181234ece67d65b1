import {
  MAX_FILE_ITEM_COUNT,
  MAX_IMPORT_BYTE_COUNT,
  type CatalogFile,
} from '../domain/catalogFile';
import type { FriendRecord } from '../domain/friend';
import type { RejectionCause } from '../domain/parseCatalogFile';
import type { DialogContent } from '../utils/dialogContent';
import { formatCount, formatDate, formatNumber, joinParts } from '../utils/format';

export const REJECTION_TITLE = "This file can't be read";

export const REJECTION_MESSAGES: Record<RejectionCause | 'inaccessible', string> = {
  damaged: 'It is damaged or not a catalog. Ask your friend to send it again.',
  newerVersion: 'It was made by a newer version of Tastecat. Update the app and try again.',
  tooManyItems: `It has more than ${formatNumber(MAX_FILE_ITEM_COUNT)} items. Ask your friend for a smaller selection.`,
  tooLarge: `It is larger than ${MAX_IMPORT_BYTE_COUNT / 1e6} MB. Ask your friend to export it without photos.`,
  noReadableItems: 'It has no readable items. Each one needs a name and a Like or Dislike.',
  notUtf8:
    'It is not UTF-8 text, so it is another kind of file or was changed on the way. Ask your friend for the original.',
  inaccessible:
    "Tastecat couldn't open it. Check your free space, save the file to this phone and try again.",
};

export function createImportPrompt(file: CatalogFile): DialogContent {
  return {
    illustration: 'incomingFile',
    title: `Import ${file.ownerLabel}'s catalog?`,
    message: `It has ${formatCount(file.items.length, 'item')}. Your own catalog stays as it is.`,
    confirmLabel: 'Import',
  };
}

export function createReplacePrompt(file: CatalogFile, existing: FriendRecord): DialogContent {
  const olderFileWarning =
    file.exportedAt !== undefined &&
    file.exportedAt < (existing.exportedAt ?? '') &&
    `This file, from ${formatDate(file.exportedAt)}, is older than the copy you have.`;
  const summary = `It has ${formatCount(file.items.length, 'item')}, and your copy has ${formatNumber(existing.itemCount)}. Your ratings are kept for the items in both.`;
  return {
    illustration: olderFileWarning ? 'confirmation' : 'incomingFile',
    title: `Replace ${existing.label}'s catalog?`,
    message: joinParts([olderFileWarning, summary], ' '),
    confirmLabel: 'Replace',
  };
}

export function describeOmissions(skippedItemCount: number, droppedPhotoCount: number): string {
  return joinParts(
    [
      skippedItemCount > 0 &&
        `${formatCount(skippedItemCount, 'item')} left out: no valid name, or no Like or Dislike.`,
      droppedPhotoCount > 0 &&
        `${formatCount(droppedPhotoCount, 'photo')} dropped: unreadable or over 2\u00a0MB.`,
    ],
    '\n',
  );
}
