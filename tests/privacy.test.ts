import * as fc from 'fast-check';

import { createCatalog } from '../src/domain/catalog';
import { resolveFriendItems } from '../src/domain/effectiveVerdict';
import { VERDICTS } from '../src/domain/entry';
import {
  createCatalogImageContent,
  createComparisonImageContent,
} from '../src/domain/longImageContent';
import { createMatchKey } from '../src/domain/matchKey';
import { computeShareableCompatibility } from '../src/domain/shareSelection';
import { exportCatalogFile } from '../src/services/transfer/exportCatalogFile';
import { assertProperty, entriesArbitrary, itemsArbitrary } from './helpers/arbitraries';
import { createDevice, createEntry, createTestFriend } from './helpers/factories';
import { createTestServices } from './helpers/testDevice';

const collectIds = (items) => new Set(items.map(({ id }) => id));
const TASK = { signal: new AbortController().signal, reportProgress() {} };
// A file needs at least one item.
const PUBLIC_ENTRY = createEntry('Always public');

/** Everything that can leave the phone, with every id selected, private ones included. */
async function createOutputs(generatedEntries, items) {
  const entries = [PUBLIC_ENTRY, ...generatedEntries];
  const selectedEntryIds = collectIds(entries);
  const catalog = createCatalog(entries);
  const myVerdicts = Object.fromEntries(items.map((_, index) => [index, 'like']));
  const friend = createTestFriend(items, { myVerdicts });
  const compatibility = computeShareableCompatibility(resolveFriendItems(friend, catalog), catalog);
  const labels = { ownerLabel: 'Lin', friendLabel: 'Mika' };

  const device = createDevice({ entries });
  const header = { exportId: 'id', ownerLabel: 'Lin' };
  const request = { header, entries, selectedEntryIds, includesPhotos: true };
  const { uri } = await exportCatalogFile(createTestServices(device), request, TASK);

  return {
    catalogImage: createCatalogImageContent(entries, selectedEntryIds, 'Title'),
    comparisonImage: createComparisonImageContent(compatibility, collectIds(friend.items), labels),
    fileText: device.cache.get(uri).toString(),
  };
}

const changePrivateEntries = (entries, fields) =>
  entries.map((entry) => (entry.isPrivate ? { ...entry, ...fields } : entry));

it('puts no private entry in an image or a file', async () => {
  await assertProperty(
    fc.asyncProperty(entriesArbitrary, itemsArbitrary, async (entries, items) => {
      const secretFields = { nameZh: 'SECRET', photoPath: 'photos/SECRET.jpg' };

      const outputs = await createOutputs(changePrivateEntries(entries, secretFields), items);

      expect(JSON.stringify(outputs)).not.toMatch(/SECRET|photoBase64/);
    }),
  );
});

it("puts no item with a private entry's matchKey in the comparison image", async () => {
  await assertProperty(
    fc.asyncProperty(entriesArbitrary, itemsArbitrary, async (entries, items) => {
      const privateKeys = entries.filter((entry) => entry.isPrivate).map(createMatchKey);

      const { comparisonImage } = await createOutputs(entries, items);

      const shownKeys = comparisonImage.sections.flatMap(({ cells }) => cells.map(createMatchKey));
      expect(shownKeys.filter((key) => privateKeys.includes(key))).toEqual([]);
    }),
  );
});

it("changes no output when a private entry's verdict or photo changes", async () => {
  const changeArbitrary = fc.record({
    verdict: fc.constantFrom(...VERDICTS),
    photoPath: fc.constantFrom(undefined, 'photos/entry-private.jpg'),
    updatedAt: fc.constant('2030-01-01T00:00:00.000Z'),
  });
  await assertProperty(
    fc.asyncProperty(
      entriesArbitrary,
      itemsArbitrary,
      changeArbitrary,
      async (entries, items, change) => {
        const changedOutputs = await createOutputs(changePrivateEntries(entries, change), items);

        expect(changedOutputs).toEqual(await createOutputs(entries, items));
      },
    ),
  );
});
