import { createEntry } from '../../tests/helpers/factories';
import { createCatalog } from './catalog';
import { applyCatalogChange } from './catalogChange';

const entry = createEntry('Tea', 'like', { photoPath: 'photos/entry-old.jpg' });
const catalog = createCatalog([entry]);
const createPatchChange = (fields, id = entry.id) => ({
  patches: [{ id, fields, updatedAt: '2027-01-01T00:00:00.000Z' }],
});

it('writes nothing for a patch that changes no field', () => {
  const applied = applyCatalogChange(catalog, createPatchChange({ verdict: 'like' }));

  expect(applied.writtenEntries).toEqual([]);
});

it('does not recreate a deleted entry from a patch', () => {
  const applied = applyCatalogChange(catalog, createPatchChange({ verdict: 'skip' }, 'deleted-id'));

  expect(applied.catalog.items).toEqual([entry]);
});

it('releases the photo that a patch replaces', () => {
  const applied = applyCatalogChange(catalog, createPatchChange({ photoPath: undefined }));

  expect(applied.releasedPhotoPaths).toEqual(['photos/entry-old.jpg']);
});

it('restores the entry exactly through the inverse', () => {
  const applied = applyCatalogChange(catalog, createPatchChange({ verdict: 'skip' }));

  expect(applyCatalogChange(applied.catalog, applied.inverse).catalog.items).toEqual([entry]);
});

it('keeps a later change of another field through the inverse', () => {
  const first = applyCatalogChange(catalog, createPatchChange({ verdict: 'skip' }));
  const second = applyCatalogChange(first.catalog, createPatchChange({ isPrivate: true }));

  const undone = applyCatalogChange(second.catalog, first.inverse);

  expect(undone.catalog.items).toMatchObject([{ verdict: 'like', isPrivate: true }]);
});
