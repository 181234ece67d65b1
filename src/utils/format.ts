import { CATEGORY_LABELS } from '../constants/labels';
import { getPrimaryName, getSecondaryName, type Subject } from '../domain/entry';
import { MAX_LABEL_LENGTH, validateLabel } from '../domain/friend';
import type { OpinionCounts } from '../domain/statistics';

const numberFormat = new Intl.NumberFormat('en-US');
const dateFormat = new Intl.DateTimeFormat('en-GB', {
  day: 'numeric',
  month: 'short',
  year: 'numeric',
});

export function formatNumber(value: number): string {
  return numberFormat.format(value);
}

export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

export function formatEntryCount(count: number): string {
  return formatCount(count, 'entry', 'entries');
}

export function formatOpinionCounts({ likeCount, dislikeCount }: OpinionCounts): string {
  return `${formatCount(likeCount, 'like')} · ${formatCount(dislikeCount, 'dislike')}`;
}

export function formatDate(timestamp: string): string {
  return dateFormat.format(new Date(timestamp));
}

export function joinParts(parts: readonly (string | false | undefined)[], separator: string) {
  return parts.filter(Boolean).join(separator);
}

/** The accessibility label of an entry or a friend's item. */
export function describeSubject(subject: Subject, ...details: (string | false | undefined)[]) {
  const names = [getPrimaryName(subject), getSecondaryName(subject)];
  return joinParts([...names, CATEGORY_LABELS[subject.category], ...details], ', ');
}

export function formatLengthLimit(maxLength: number): string {
  return `Use ${maxLength} characters or fewer`;
}

/** Returns undefined when `label` is a valid name for the owner or a friend. */
export function getLabelErrorMessage(label: string): string | undefined {
  const error = validateLabel(label);
  if (error === null) return undefined;
  return error === 'missing' ? 'Add a name' : formatLengthLimit(MAX_LABEL_LENGTH);
}
