import { pinyin } from 'pinyin-pro';

import type { Names } from './entry';
import { normalizeName } from './matchKey';
import { containsChinese } from './text';

const COMBINING_ACCENTS = /[\u0300-\u036f]/g;
const WORD_SEPARATORS = /[\s'·.,:;!?()、。-]+/g;

export interface SearchKeys {
  /** Both folded names and the pinyin initials, one per line. */
  text: string;
  /** Every pinyin spelling without spaces, one per line. Empty without Chinese characters. */
  spelling: string;
  /** The offsets in `spelling` at which a syllable starts. */
  syllableOffsets: number[];
  sortKey: string;
}

function foldText(text: string): string {
  return normalizeName(text).normalize('NFD').replace(COMBINING_ACCENTS, '');
}

/** Splits a name into pinyin syllables and the words between them, with ü spelled v. */
function convertToSyllables(foldedName: string): string[] {
  if (!containsChinese(foldedName)) return [];
  return pinyin(foldedName, { toneType: 'none', nonZh: 'consecutive', v: true })
    .split(WORD_SEPARATORS)
    .filter((syllable) => syllable !== '');
}

/** People type 绿 as "lv" or as "lu". */
function listSpellings(syllables: string[]): string[][] {
  if (syllables.length === 0) return [];
  const alternative = syllables.map((syllable) => syllable.replace(/^([ln])v(e?)$/, '$1u$2'));
  return alternative.join('') === syllables.join('') ? [syllables] : [syllables, alternative];
}

function createSearchKeys({ nameEn, nameZh }: Names): SearchKeys {
  const foldedNames = [nameEn, nameZh].filter((name) => name !== undefined).map(foldText);
  const syllableLists = foldedNames.map(convertToSyllables);
  const initials = syllableLists.map((list) => list.map((syllable) => syllable[0]).join(''));
  const parts = syllableLists.flatMap(listSpellings).flatMap((spelling) => [...spelling, '\n']);
  const syllableOffsets: number[] = [];
  let offset = 0;
  for (const part of parts) {
    syllableOffsets.push(offset);
    offset += part.length;
  }
  return {
    text: [...foldedNames, ...initials].join('\n'),
    spelling: parts.join(''),
    syllableOffsets,
    sortKey: syllableLists[0]?.join(' ') || (foldedNames[0] ?? ''),
  };
}

// Pinyin conversion dominates search and sort, so each name pair is converted once per launch.
const searchKeysByNames = new Map<string, SearchKeys>();

export function getSearchKeys(names: Names): SearchKeys {
  const cacheKey = `${names.nameEn ?? ''}\n${names.nameZh ?? ''}`;
  let keys = searchKeysByNames.get(cacheKey);
  if (keys === undefined) {
    keys = createSearchKeys(names);
    searchKeysByNames.set(cacheKey, keys);
  }
  return keys;
}

/** Returns null for a blank `searchText`, which matches everything. */
export function createSearchPredicate(searchText: string): ((keys: SearchKeys) => boolean) | null {
  const foldedText = foldText(searchText);
  if (foldedText === '') return null;
  // Pinyin keyboards separate uncommitted syllables with spaces or apostrophes.
  const spelling = foldedText.replace(/[ ']/g, '') || foldedText;
  // Pinyin matches only from the start of a syllable: "hang" finds 杭州 and not 上海.
  const matchesSyllables = (keys: SearchKeys) =>
    keys.syllableOffsets.some((offset) => keys.spelling.startsWith(spelling, offset));
  return (keys) =>
    keys.text.includes(foldedText) || (keys.spelling.includes(spelling) && matchesSyllables(keys));
}
