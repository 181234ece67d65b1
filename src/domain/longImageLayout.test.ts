import * as fc from 'fast-check';

import { assertProperty } from '../../tests/helpers/arbitraries';
import { computeImageLayout } from './longImageLayout';

function createContent(sectionSizes, isComparison = false) {
  const sections = sectionSizes.map((length, sectionIndex) => ({
    kind: 'like',
    cells: Array.from({ length }, (_, index) => ({ id: `${sectionIndex}:${index}` })),
  }));
  return { title: '', comparison: isComparison ? { score: 70 } : undefined, sections };
}

const contentArbitrary = fc
  .tuple(fc.array(fc.nat(100), { minLength: 3, maxLength: 3 }), fc.boolean())
  .map(([sectionSizes, isComparison]) => createContent(sectionSizes, isComparison));

function assertForEverySlice(checkSlice) {
  assertProperty(
    fc.property(contentArbitrary, (content) =>
      computeImageLayout(content).slices.forEach(checkSlice),
    ),
  );
}

it.each([
  [45, 3],
  [46, 4],
])('lays out %i entries in %i columns', (cellCount, expectedColumnCount) => {
  expect(computeImageLayout(createContent([cellCount])).grid.columnCount).toBe(expectedColumnCount);
});

it('fits 45 entries in one slice', () => {
  expect(computeImageLayout(createContent([22, 23])).slices).toHaveLength(1);
});

it('omits an empty section', () => {
  const [{ blocks }] = computeImageLayout(createContent([0, 1])).slices;

  expect(blocks.map(({ type }) => type)).toEqual([
    'header',
    'sectionStart',
    'row',
    'sectionEnd',
    'footer',
  ]);
});

it('shows every cell once, in order', () => {
  assertProperty(
    fc.property(contentArbitrary, (content) => {
      const blocks = computeImageLayout(content).slices.flatMap((slice) => slice.blocks);
      expect(blocks.flatMap((block) => block.cells ?? [])).toEqual(
        content.sections.flatMap((section) => section.cells),
      );
    }),
  );
});

it('keeps every slice within 8,000 px', () => {
  assertForEverySlice((slice) => expect(slice.heightPx).toBeLessThanOrEqual(8_000));
});

it('fills every slice with whole, adjacent blocks', () => {
  assertForEverySlice(({ blocks, heightPx }) => {
    const bottoms = blocks.map((block) => block.topPx + block.heightPx);
    expect([...blocks.map((block) => block.topPx), heightPx]).toEqual([0, ...bottoms]);
  });
});

it('puts every row under a section heading in its own slice', () => {
  assertForEverySlice(({ blocks }) => {
    expect(blocks.map(({ type }) => `${type} `).join('')).toMatch(
      /^(header )?((gap )?sectionStart (row )+sectionEnd )*footer $/,
    );
  });
});
