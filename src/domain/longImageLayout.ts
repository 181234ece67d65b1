import {
  countCells,
  type ImageCell,
  type ImageContent,
  type ImageSection,
} from './longImageContent';

export const IMAGE_WIDTH_PX = 1_080;
/** iOS captures a blank image from about 8,192 px. */
const MAX_SLICE_HEIGHT_PX = 8_000;
export const IMAGE_MARGIN_PX = 44;
export const PANEL_PADDING_PX = 40;

const MAX_THREE_COLUMN_CELL_COUNT = 45;
// Every block height is a multiple of 6, so its edges fall on whole points at 2x and 3x.
const TITLE_HEADER_HEIGHT_PX = 342;
const COMPARISON_HEADER_HEIGHT_PX = 762;
const SECTION_START_HEIGHT_PX = 138;
const SECTION_END_HEIGHT_PX = 54;
const GAP_HEIGHT_PX = 36;
const FOOTER_HEIGHT_PX = 168;

export interface ImageGrid {
  columnCount: number;
  cellSizePx: number;
  fontSizePx: number;
  lineHeightPx: number;
  /** The picture, three lines of text and the space around them. */
  rowHeightPx: number;
}

const THREE_COLUMN_GRID: ImageGrid = {
  columnCount: 3,
  cellSizePx: 282,
  fontSizePx: 35,
  lineHeightPx: 44,
  rowHeightPx: 438,
};
const FOUR_COLUMN_GRID: ImageGrid = {
  columnCount: 4,
  cellSizePx: 210,
  fontSizePx: 28,
  lineHeightPx: 36,
  rowHeightPx: 342,
};

type BlockContent =
  | { type: 'header' | 'gap' | 'sectionEnd' | 'footer' }
  | { type: 'sectionStart'; section: ImageSection }
  | { type: 'row'; cells: ImageCell[] };

/** A full-width strip of a slice. */
export type ImageBlock = BlockContent & { topPx: number; heightPx: number };

export interface ImageSlice {
  index: number;
  heightPx: number;
  blocks: ImageBlock[];
}

export interface ImageLayout {
  content: ImageContent;
  grid: ImageGrid;
  slices: ImageSlice[];
}

function appendBlock(slice: ImageSlice, content: BlockContent, heightPx: number): void {
  slice.blocks.push({ ...content, topPx: slice.heightPx, heightPx });
  slice.heightPx += heightPx;
}

/** Cuts only between rows. A section that continues in the next slice repeats its heading. */
export function computeImageLayout(content: ImageContent): ImageLayout {
  const grid =
    countCells(content) > MAX_THREE_COLUMN_CELL_COUNT ? FOUR_COLUMN_GRID : THREE_COLUMN_GRID;
  const closingHeightPx = SECTION_END_HEIGHT_PX + FOOTER_HEIGHT_PX;
  const openingHeightPx = GAP_HEIGHT_PX + SECTION_START_HEIGHT_PX;

  let slice: ImageSlice = { index: 0, heightPx: 0, blocks: [] };
  const slices = [slice];
  const headerHeightPx = content.comparison ? COMPARISON_HEADER_HEIGHT_PX : TITLE_HEADER_HEIGHT_PX;
  appendBlock(slice, { type: 'header' }, headerHeightPx);

  for (const section of content.sections) {
    let cellIndex = 0;
    while (cellIndex < section.cells.length) {
      const freeHeightPx = MAX_SLICE_HEIGHT_PX - slice.heightPx - openingHeightPx - closingHeightPx;
      const rowCapacity = Math.floor(freeHeightPx / grid.rowHeightPx);
      if (rowCapacity < 1) {
        slice = { index: slices.length, heightPx: 0, blocks: [] };
        slices.push(slice);
        continue;
      }
      if (slice.blocks.at(-1)?.type !== 'header')
        appendBlock(slice, { type: 'gap' }, GAP_HEIGHT_PX);
      appendBlock(slice, { type: 'sectionStart', section }, SECTION_START_HEIGHT_PX);
      const endIndex = Math.min(section.cells.length, cellIndex + rowCapacity * grid.columnCount);
      for (; cellIndex < endIndex; cellIndex += grid.columnCount) {
        const cells = section.cells.slice(cellIndex, cellIndex + grid.columnCount);
        appendBlock(slice, { type: 'row', cells }, grid.rowHeightPx);
      }
      appendBlock(slice, { type: 'sectionEnd' }, SECTION_END_HEIGHT_PX);
    }
  }

  for (const finishedSlice of slices) {
    appendBlock(finishedSlice, { type: 'footer' }, FOOTER_HEIGHT_PX);
  }
  return { content, grid, slices };
}
