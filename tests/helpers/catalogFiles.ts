import { STARTER_SUBJECTS } from '../../src/domain/starterEntries';

export function createFileItem(nameEn, verdict = 'like', fields = {}) {
  return { nameEn, category: 'food', verdict, ...fields };
}

export function createFileItems(itemCount, fields = {}) {
  return Array.from({ length: itemCount }, (_, index) =>
    createFileItem(`Item ${index + 1}`, 'like', fields),
  );
}

/** 20 items: the first 10 starter entries, 7 liked and 3 disliked, then 10 other items. */
export function createTwentyItems() {
  const starterItems = STARTER_SUBJECTS.slice(0, 10).map((subject, index) => ({
    ...subject,
    verdict: [1, 3, 6].includes(index) ? 'dislike' : 'like',
  }));
  return [...starterItems, ...createFileItems(10)];
}

export function createFileText(fields = {}) {
  return JSON.stringify({
    formatVersion: 1,
    exportId: 'export-mika',
    ownerLabel: 'Mika',
    exportedAt: '2027-01-02T10:00:00Z',
    items: createTwentyItems(),
    ...fields,
  });
}
