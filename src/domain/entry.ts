import { cleanText, exceedsLength } from './text';

export const CATEGORIES = [
  'food',
  'film',
  'game',
  'music',
  'brand',
  'object',
  'place',
  'moment',
  'other',
] as const;
export const OPINIONS = ['like', 'dislike'] as const;
export const RATINGS = [...OPINIONS, 'skip'] as const;
export const VERDICTS = [...RATINGS, 'unrated'] as const;
export const ENTRY_SOURCES = ['user', 'starter', 'friendImport'] as const;

export const MAX_NAME_LENGTH = 80;

export type Category = (typeof CATEGORIES)[number];
/** A verdict that counts in statistics, comparisons and shares. */
export type Opinion = (typeof OPINIONS)[number];
/** A verdict that the owner can choose. */
export type Rating = (typeof RATINGS)[number];
export type Verdict = (typeof VERDICTS)[number];

export interface Names {
  nameZh?: string;
  nameEn?: string;
}

/** The fields that an entry and a friend's item have in common. */
export interface Subject extends Names {
  category: Category;
  photoPath?: string;
}

export interface EntryFields extends Subject {
  verdict: Verdict;
  isPrivate: boolean;
}

export interface Entry extends EntryFields {
  id: string;
  source: (typeof ENTRY_SOURCES)[number];
  createdAt: string;
  updatedAt: string;
}

/** The Entry Form's values, with the names as typed. */
export interface EntryFormValues extends EntryFields {
  nameZh: string;
  nameEn: string;
}

export type NameErrors = Partial<Record<keyof Names, 'missing' | 'tooLong'>>;

export function isOpinion(verdict: Verdict): verdict is Opinion {
  return verdict === 'like' || verdict === 'dislike';
}

export function getPrimaryName(names: Names): string {
  return names.nameEn ?? names.nameZh ?? '';
}

export function getSecondaryName(names: Names): string | undefined {
  return names.nameEn === undefined ? undefined : names.nameZh;
}

/** A blank name is absent. */
export function cleanNames({ nameZh = '', nameEn = '' }: Names): Names {
  return { nameZh: cleanText(nameZh) || undefined, nameEn: cleanText(nameEn) || undefined };
}

/** Expects the output of `cleanNames`. Returns null when the names can be saved. */
export function validateNames({ nameZh = '', nameEn = '' }: Names): NameErrors | null {
  if (nameZh === '' && nameEn === '') return { nameEn: 'missing' };
  const errors: NameErrors = {};
  if (exceedsLength(nameZh, MAX_NAME_LENGTH)) errors.nameZh = 'tooLong';
  if (exceedsLength(nameEn, MAX_NAME_LENGTH)) errors.nameEn = 'tooLong';
  return Object.keys(errors).length > 0 ? errors : null;
}

/** Storage keys are unordered, so entries created together keep their order 1 ms apart. */
export function getBatchTimestamp(timestamp: string, index: number): string {
  return new Date(Date.parse(timestamp) - index).toISOString();
}

export function getPhotoPaths(subjects: readonly Pick<Subject, 'photoPath'>[]): string[] {
  return subjects.map((subject) => subject.photoPath).filter((path) => path !== undefined);
}
