import { createDevice, createEntry } from '../../../tests/helpers/factories';
import { createPhotoBytes } from '../../../tests/helpers/inMemoryFiles';
import { createTestServices } from '../../../tests/helpers/testDevice';
import { exportCatalogFile } from './exportCatalogFile';

const createPhotoEntry = (name, verdict = 'like') =>
  createEntry(name, verdict, { nameZh: '寿司', photoPath: `photos/entry-${name}.jpg` });

async function exportEntries(device, entries, { exportId = 'id', signal } = {}) {
  const request = {
    header: { exportId, ownerLabel: 'Lin' },
    entries,
    selectedEntryIds: new Set(entries.map(({ id }) => id)),
    includesPhotos: true,
  };
  const task = { signal: signal ?? new AbortController().signal, reportProgress() {} };
  const result = await exportCatalogFile(createTestServices(device), request, task);
  return { ...result, bytes: device.cache.get(result.uri) };
}

it('keeps catalog order, whatever the verdicts', async () => {
  const entries = [createEntry('A', 'dislike'), createEntry('B'), createEntry('C', 'dislike')];

  const { bytes } = await exportEntries(createDevice(), entries);

  expect(JSON.parse(bytes).items.map((item) => item.nameEn)).toEqual(['A', 'B', 'C']);
});

it('downscales photos to 600 px', async () => {
  const entries = [createPhotoEntry('a')];
  const device = createDevice({ entries });

  await exportEntries(device, entries);

  expect(device.conversions).toMatchObject([{ maxSizePx: 600 }]);
});

it('exports an entry whose photo file is missing, and counts the photo', async () => {
  const result = await exportEntries(createDevice(), [createPhotoEntry('a')]);

  expect(result).toMatchObject({ status: 'written', missingPhotoCount: 1 });
});

it('leaves no file when it is cancelled', async () => {
  const entries = [createPhotoEntry('a')];
  const device = createDevice({ entries });

  const { status } = await exportEntries(device, entries, { signal: { aborted: true } });

  expect([status, device.cache.size]).toEqual(['cancelled', 0]);
});

describe('the 25 MB limit', () => {
  // Encoding 25 MB for real takes seconds under Jest.
  beforeAll(() => {
    jest
      .spyOn(require('base64-arraybuffer'), 'encode')
      .mockImplementation((buffer) => Buffer.from(buffer).toString('base64'));
  });

  it.each([
    [25_000_000, 'written'],
    [25_000_001, 'tooLarge'],
  ])('reports a finished file of %i bytes as %s', async (byteCount, expectedStatus) => {
    const entries = [createPhotoEntry('a')];
    const device = createDevice({ entries });
    device.photos.set(entries[0].photoPath, createPhotoBytes('x'.repeat(18_749_000)));
    const { bytes } = await exportEntries(device, entries, { exportId: '' });

    const result = await exportEntries(device, entries, {
      exportId: 'x'.repeat(byteCount - bytes.length),
    });

    expect(result.status).toBe(expectedStatus);
  });

  it('stops encoding once the total passes it', async () => {
    const entries = ['a', 'b', 'c'].map((name) => createPhotoEntry(name));
    const device = createDevice({ entries });
    for (const { photoPath } of entries)
      device.photos.set(photoPath, createPhotoBytes('x'.repeat(1e7)));

    await exportEntries(device, entries);

    expect(device.conversions).toHaveLength(2);
  });
});
