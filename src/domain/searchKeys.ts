import { pinyin } from 'pinyin-pro';

import type { Names } from './entry';
import { normalizeName } from './matchKey';

const HAN_CHARACTER = /[\u3007\u3400-\u9fff]/;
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
  if (!HAN_CHARACTER.test(foldedName)) return [];
  return pinyin(foldedName, { toneType: 'none', nonZh: 'consecutive', v: true })
    .split(WORD_SEPARATORS)
    .filter((syllable) => syllable !== '');
}

/** People type 绿 as "lv" or as "lu". */
function listSpellings(syllables: string[]): string[][] {
  const alternative = syllables.map((syllable) => syllable.replace(/^([ln])v(e?)$/, '$1u$2'));
  return alternative.join('') === syllables.join('') ? [syllables] : [syllables, alternative];
}

function createSearchKeys(names: Names): SearchKeys {
  const keys: SearchKeys = { text: '', spelling: '', syllableOffsets: [], sortKey: '' };
  for (const name of [names.nameEn, names.nameZh]) {
    if (name === undefined) continue;
    const foldedName = foldText(name);
    const syllables = convertToSyllables(foldedName);
    const initials = syllables.map((syllable) => syllable[0]).join('');
    keys.text += `${foldedName}\n${initials}\n`;
    keys.sortKey ||= syllables.join(' ') || foldedName;
    if (syllables.length === 0) continue;
    for (const spelling of listSpellings(syllables)) {
      for (const syllable of spelling) {
        keys.syllableOffsets.push(keys.spelling.length);
        keys.spelling += syllable;
      }
      keys.spelling += '\n';
    }
  }
  return keys;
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
