import { PAIR_GROUPS, type Compatibility, type PairGroup } from './compatibility';
import type { Entry, Opinion, Subject } from './entry';
import { selectShareableEntries } from './shareSelection';

export const MAX_IMAGE_ITEM_COUNT = 300;
export const MAX_TITLE_LENGTH = 40;

export type SectionKind = Opinion | PairGroup;

export interface ImageCell extends Subject {
  id: string;
  /** In a disagreement, the label of the person who likes the item. */
  likedBy?: string;
}

export interface ImageSection {
  kind: SectionKind;
  cells: ImageCell[];
}

export interface ImageComparison {
  ownerLabel: string;
  friendLabel: string;
  score: number | null;
}

/** Everything that a long image shows. The renderer receives no other data. */
export interface ImageContent {
  title: string;
  comparison?: ImageComparison;
  sections: ImageSection[];
}

function createCell({ id, nameZh, nameEn, category, photoPath }: ImageCell): ImageCell {
  return { id, nameZh, nameEn, category, photoPath };
}

export function createCatalogImageContent(
  entries: readonly Entry[],
  selectedEntryIds: ReadonlySet<string>,
  title: string,
): ImageContent {
  const shareableEntries = selectShareableEntries(entries, selectedEntryIds);
  const createSection = (kind: Opinion): ImageSection => ({
    kind,
    cells: shareableEntries.filter((entry) => entry.verdict === kind).map(createCell),
  });
  return { title, sections: [createSection('like'), createSection('dislike')] };
}

/** Expects the output of `computeShareableCompatibility`. Picking rows never changes the score. */
export function createComparisonImageContent(
  compatibility: Compatibility,
  selectedItemIds: ReadonlySet<string>,
  { ownerLabel, friendLabel }: Omit<ImageComparison, 'score'>,
): ImageContent {
  const sections = PAIR_GROUPS.map((kind) => ({
    kind,
    cells: compatibility[kind]
      .filter((item) => selectedItemIds.has(item.id))
      .map((item) => {
        const likedBy = item.effectiveVerdict === 'like' ? ownerLabel : friendLabel;
        return kind === 'disagreements' ? { ...createCell(item), likedBy } : createCell(item);
      }),
  }));
  const comparison = { ownerLabel, friendLabel, score: compatibility.score };
  return { title: '', comparison, sections };
}

export function countCells(content: ImageContent): number {
  return content.sections.reduce((sum, section) => sum + section.cells.length, 0);
}
