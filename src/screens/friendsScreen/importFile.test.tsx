import { screen } from '@testing-library/react-native';

import {
  createFileItem,
  createFileItems,
  createFileText,
} from '../../../tests/helpers/catalogFiles';
import { createDevice, createItem, createTestFriend } from '../../../tests/helpers/factories';
import { createPhotoBytes } from '../../../tests/helpers/inMemoryFiles';
import {
  advanceTime,
  getControl,
  importFile,
  launchApp,
  pressButtons,
  pressTwice,
  settleApp,
  typeText,
} from '../../../tests/helpers/renderApp';
import { createTestDevice, readStoredRecords } from '../../../tests/helpers/testDevice';

const photoBase64 = createPhotoBytes('friend').toString('base64');
let device;
let services;

describe('from the picker', () => {
  beforeEach(async () => {
    device = createDevice();
    services = await launchApp(device);
  });

  it.each([
    [/damaged or not a catalog/, () => 'hello'],
    [/made by a newer version/, () => createFileText({ formatVersion: 2 })],
    [/more than 1,000 items/, () => createFileText({ items: createFileItems(1_001) })],
    [/larger than 32 MB/, () => createFileText().padEnd(32_000_001)],
    [/no readable items/, () => createFileText({ items: [{}] })],
    [/not UTF-8/, () => Buffer.from(createFileText({ ownerLabel: 'Zoë' }), 'latin1')],
  ])('names the cause %s and adds nothing', async (expectedCause, createContent) => {
    await importFile(device, createContent());

    expect(screen.getByText(expectedCause)).toBeOnTheScreen();
    expect(readStoredRecords(device, 'friend')).toEqual([]);
  });

  it('states the items left out and the photos dropped', async () => {
    const items = [
      createFileItem('Tea', 'like', { photoBase64: 'AAAA' }),
      createFileItem('Jazz', 'like', { photoBase64: '!' }),
      createFileItem('Rain', 'skip'),
    ];

    await importFile(device, createFileText({ items }));

    expect(screen.getByText(/1 item left out.*2 photos dropped/)).toBeOnTheScreen();
  });

  it('never forms a key or a path from the exportId', async () => {
    const items = createFileItems(1, { photoBase64 });

    await importFile(device, createFileText({ exportId: '../escape', items }));

    expect([...device.records.keys(), ...device.photos.keys()].join()).toMatch(
      /^(?!.*escape).*\.jpg$/,
    );
  });

  it('opens one picker on a double tap', async () => {
    const pickDocument = jest.spyOn(services.documents, 'pickDocument');
    await pressButtons('Friends');

    await pressTwice('Import file');

    expect(pickDocument).toHaveBeenCalledTimes(1);
  });

  describe('with slow photos', () => {
    beforeEach(async () => {
      const { copyFrom } = services.photoFiles;
      services.photoFiles.copyFrom = async (...parameters) => {
        await new Promise((resolve) => setTimeout(resolve, 1_000));
        return copyFrom(...parameters);
      };
      await importFile(device, createFileText({ items: createFileItems(3, { photoBase64 }) }));
      await advanceTime(1_000);
    });

    it('shows progress', () => {
      expect(screen.getByText('1 of 3')).toBeOnTheScreen();
    });

    it('leaves nothing behind when cancelled', async () => {
      await pressButtons('Cancel');
      await advanceTime(3_000);

      expect([...device.records.keys(), ...device.photos.keys()]).toEqual(['appState']);
    });
  });
});

describe('with a repeated exportId', () => {
  const updatedItems = [createFileItem('Rain'), createFileItem('Tea')];

  beforeEach(async () => {
    const items = [createItem('Tea', 'like', { photoPath: 'photos/friend-old.jpg' })];
    const friend = createTestFriend(items, { label: 'Sis', myVerdicts: { 0: 'dislike' } });
    device = createDevice({ friends: [friend] });
    await launchApp(device);
  });

  it("keeps the owner's label and ratings", async () => {
    await importFile(device, createFileText({ items: updatedItems }));

    await pressButtons('Replace', 'Sis, 2 items');

    expect(getControl('Tea, Food, You: Dislike, Sis: Like')).toBeOnTheScreen();
  });

  it('removes the items and photos of the older copy', async () => {
    await importFile(device, createFileText({ items: updatedItems }));

    await pressButtons('Replace');

    expect([readStoredRecords(device, 'friendItems:').length, device.photos.size]).toEqual([1, 0]);
  });

  it('changes nothing when the prompt is cancelled', async () => {
    const recordsBefore = new Map(device.records);
    await importFile(device, createFileText({ items: updatedItems }));

    await pressButtons('Cancel');

    expect(device.records).toEqual(recordsBefore);
  });

  it.each([
    ['2026-12-01T00:00:00Z', true],
    ['2027-02-01T00:00:00Z', false],
  ])('says whether a file from %s is the older one', async (exportedAt, isOlder) => {
    await importFile(device, createFileText({ exportedAt }));

    expect(screen.queryByText(/is older than the copy you have/) !== null).toBe(isOlder);
  });
});

describe('from another app', () => {
  async function openDocument(content) {
    device.openDocument(content);
    await settleApp();
  }

  it('asks with the label and the item count at a cold start', async () => {
    await launchApp(createDevice({ launchDocument: createFileText() }));

    expect(screen.getByText("Import Mika's catalog?")).toBeOnTheScreen();
    expect(screen.getByText(/It has 20 items/)).toBeOnTheScreen();
  });

  it('opens Friends after an import at a warm start', async () => {
    device = createDevice();
    await launchApp(device);

    await openDocument(createFileText());
    await pressButtons('Import');

    expect(getControl('Mika, 20 items')).toBeOnTheScreen();
  });

  it('imports during Onboarding and stays there', async () => {
    await launchApp({ ...createTestDevice(), launchDocument: createFileText() });

    await pressButtons('Import', 'Finish later', 'Friends');

    expect(getControl('Mika, 20 items')).toBeOnTheScreen();
  });

  it('leaves an open form as it is', async () => {
    device = createDevice();
    await launchApp(device);
    await pressButtons('Add entry');
    await typeText('English name', 'Durian');

    await openDocument(createFileText());
    await pressButtons('Import', 'Save');

    expect(getControl(/^Durian/)).toBeOnTheScreen();
  });

  it('handles two files one after the other', async () => {
    device = createDevice();
    await launchApp(device);

    await openDocument(createFileText());
    await openDocument(createFileText({ exportId: 'other', ownerLabel: 'Sam' }));
    await pressButtons('Cancel', 'Import');

    expect(readStoredRecords(device, 'friend:')).toMatchObject([{ label: 'Sam' }]);
  });
});
