import * as fc from 'fast-check';

import { assertProperty, entriesArbitrary } from '../../tests/helpers/arbitraries';
import { createEntry } from '../../tests/helpers/factories';
import { createCatalog, findEntry, removeEntries, upsertEntries } from './catalog';
import { DEFAULT_QUERY, queryCatalog } from './catalogQuery';
import { findItemsByMatchKeys } from './nameIndex';

const IDS = Array.from({ length: 40 }, (_, index) => `id-${index}`);

/** Everything that a screen can read from a catalog. Reading builds every lookup table. */
const readCatalog = (catalog) => ({
  counts: catalog.counts,
  newest: queryCatalog(catalog, { ...DEFAULT_QUERY, searchText: 'a' }),
  byName: queryCatalog(catalog, { ...DEFAULT_QUERY, sortOrder: 'name' }),
  byMatchKey: findItemsByMatchKeys(catalog, ['tea', 'jazz']),
  byId: IDS.map((id) => findEntry(catalog, id)),
});

/** Some ids share a `createdAt`, and an id always has the same one. */
const assignId = (entry, id) => ({ ...entry, id, createdAt: `2020-01-0${id.at(-1)}` });

const stepArbitrary = fc.record({
  action: fc.constantFrom('upsert', 'changeVerdict', 'remove'),
  ids: fc.oneof(fc.shuffledSubarray(IDS, { maxLength: 3 }), fc.shuffledSubarray(IDS)),
  templates: entriesArbitrary.filter((entries) => entries.length > 0),
});

it('reads like a catalog built from scratch after any sequence of changes', () => {
  assertProperty(
    fc.property(fc.array(stepArbitrary, { maxLength: 6 }), (steps) => {
      const expectedEntries = new Map();
      let catalog = createCatalog([]);

      for (const { action, ids, templates } of steps) {
        if (action === 'remove') {
          ids.forEach((id) => expectedEntries.delete(id));
          catalog = removeEntries(catalog, ids);
        } else {
          const entries = ids.map((id, index) => {
            const template = templates[index % templates.length];
            const existing = action === 'changeVerdict' && expectedEntries.get(id);
            return existing ? { ...existing, verdict: template.verdict } : assignId(template, id);
          });
          entries.forEach((entry) => expectedEntries.set(entry.id, entry));
          catalog = upsertEntries(catalog, entries);
        }
        expect(readCatalog(catalog)).toEqual(
          readCatalog(createCatalog([...expectedEntries.values()])),
        );
      }
    }),
  );
});

it('leaves the previous version unchanged, which a failed write returns to', () => {
  const previous = createCatalog([assignId(createEntry('Tea'), IDS[0])]);
  const expectedReading = JSON.stringify(readCatalog(previous));

  readCatalog(
    removeEntries(upsertEntries(previous, [assignId(createEntry('Jazz'), IDS[1])]), [IDS[0]]),
  );

  expect(JSON.stringify(readCatalog(previous))).toBe(expectedReading);
});
