import { findEntry, removeEntries, upsertEntries, type Catalog } from './catalog';
import type { Entry, EntryFields } from './entry';

export interface EntryPatch {
  id: string;
  fields: Partial<EntryFields>;
  updatedAt: string;
}

/** An edit, stated as intent, so that it can be applied to any later version of the catalog. */
export interface CatalogChange {
  additions?: readonly Entry[];
  patches?: readonly EntryPatch[];
  removedIds?: readonly string[];
}

export interface AppliedChange {
  catalog: Catalog;
  writtenEntries: Entry[];
  removedIds: readonly string[];
  /** Photos that the previous catalog referenced and this one does not. */
  releasedPhotoPaths: string[];
  /** Reverts the additions and the patched fields. Removals are final. */
  inverse: CatalogChange;
}

/** Ignores a patch that changes nothing or whose entry no longer exists. */
export function applyCatalogChange(previous: Catalog, change: CatalogChange): AppliedChange {
  const { additions = [], patches = [], removedIds = [] } = change;
  const writtenEntries = [...additions];
  const inversePatches: EntryPatch[] = [];
  const releasedPhotoPaths: string[] = [];

  for (const { id, fields, updatedAt } of patches) {
    const entry = findEntry(previous, id);
    if (!entry) continue;
    const changedNames = (Object.keys(fields) as (keyof EntryFields)[]).filter(
      (name) => fields[name] !== entry[name],
    );
    if (changedNames.length === 0) continue;
    writtenEntries.push({ ...entry, ...fields, updatedAt });
    const previousFields = Object.fromEntries(changedNames.map((name) => [name, entry[name]]));
    inversePatches.push({ id, fields: previousFields, updatedAt: entry.updatedAt });
    if (entry.photoPath && changedNames.includes('photoPath')) {
      releasedPhotoPaths.push(entry.photoPath);
    }
  }
  for (const id of removedIds) {
    const photoPath = findEntry(previous, id)?.photoPath;
    if (photoPath) releasedPhotoPaths.push(photoPath);
  }

  let catalog = previous;
  if (writtenEntries.length > 0) catalog = upsertEntries(catalog, writtenEntries);
  if (removedIds.length > 0) catalog = removeEntries(catalog, removedIds);
  const inverse = { patches: inversePatches, removedIds: additions.map((entry) => entry.id) };
  return { catalog, writtenEntries, removedIds, releasedPhotoPaths, inverse };
}
