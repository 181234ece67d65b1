import { screen } from '@testing-library/react-native';

import { createDevice, createEntries, createEntry } from '../../../tests/helpers/factories';
import { createPhotoBytes } from '../../../tests/helpers/inMemoryFiles';
import {
  advanceTime,
  importFile,
  launchApp,
  pressButtons,
  pressControl,
  pressTwice,
  restartApp,
  typeText,
} from '../../../tests/helpers/renderApp';
import { createTestDevice, readStoredEntries } from '../../../tests/helpers/testDevice';
import * as catalogFile from '../../domain/catalogFile';

const createPhotoEntry = () =>
  createEntry('Durian', 'dislike', { nameZh: '榴莲𠮷🍣', photoPath: 'photos/entry-durian.jpg' });

async function goToFileStep() {
  await pressButtons('Share', /^Continue/);
  await pressControl('Catalog file', 'tab');
}

async function openFileStep(entries = createEntries(2)) {
  const device = createDevice({ entries, isUnlocked: true });
  const services = await launchApp(device);
  await goToFileStep();
  return { device, services };
}

async function exportFile() {
  await typeText(/^Your name/, 'Lin');
  await pressButtons('Export file');
}

const parseSharedFiles = (device) => device.sharedFiles.map(({ text }) => JSON.parse(text));

afterEach(() => jest.mocked(catalogFile.measurePhotoField).mockRestore?.());

it('requires an owner label', async () => {
  await openFileStep();

  await pressButtons('Export file');

  expect(screen.getByText('Add a name')).toBeOnTheScreen();
});

it('reuses the label and the exportId after a restart', async () => {
  const { device } = await openFileStep();
  await exportFile();

  await restartApp(device);
  await goToFileStep();
  await pressButtons('Export file');

  const [first, second] = parseSharedFiles(device);
  expect(second).toMatchObject({ ownerLabel: 'Lin', exportId: first.exportId });
});

it('opens one share sheet on a double tap', async () => {
  const { device } = await openFileStep();
  await typeText(/^Your name/, 'Lin');

  await pressTwice('Export file');

  expect(device.sharedFiles).toHaveLength(1);
});

it('leaves photos out when asked', async () => {
  const { device } = await openFileStep([createPhotoEntry()]);

  await pressControl('Include photos', 'switch');
  await exportFile();

  expect(device.sharedFiles[0].text).not.toContain('photoBase64');
});

it('offers to export without photos above 25 MB', async () => {
  jest.spyOn(catalogFile, 'measurePhotoField').mockReturnValue(25_000_000);
  const { device } = await openFileStep([createPhotoEntry()]);

  await exportFile();
  await pressButtons('Export without photos');

  expect(device.sharedFiles[0].text).not.toContain('photoBase64');
});

it('shares nothing after Cancel', async () => {
  const { device, services } = await openFileStep([createPhotoEntry()]);
  services.imageProcessor.convertToJpeg = () =>
    new Promise((resolve) => setTimeout(resolve, 1_000, null));

  await exportFile();
  await pressButtons('Cancel');
  await advanceTime(1_000);

  expect(device.sharedFiles).toEqual([]);
});

it('exports the newest 1,000 entries after the owner agrees', async () => {
  const { device } = await openFileStep(createEntries(1_001));

  await pressButtons('Use the newest 1,000');
  await exportFile();

  const { items } = parseSharedFiles(device)[0];
  expect([items.length, items.at(-1).nameEn]).toEqual([1_000, 'Item 1000']);
});

describe('importing the exported file', () => {
  const entries = [
    createPhotoEntry(),
    createEntry('The Night', 'like', { nameZh: '夜', category: 'film' }),
    createEntry('The Night', 'dislike', { nameZh: '良夜', category: 'film' }),
    createEntry(undefined, 'like', { nameZh: '三体', category: 'other' }),
    createEntry('A "quoted" \\ name', 'like', { category: 'moment' }),
  ];
  let device;

  beforeEach(async () => {
    ({ device } = await openFileStep(entries));
    await exportFile();
  });

  it('compares at 100% on the same phone', async () => {
    await pressButtons('Back', 'Close');
    await importFile(device, device.sharedFiles[0].text);

    await pressButtons(/^Lin/, 'Compare');

    expect(screen.getByText('100%')).toBeOnTheScreen();
  });

  it('preserves every name, category, verdict and photo on a fresh install', async () => {
    const newDevice = createTestDevice();
    await restartApp(newDevice);
    await pressButtons('Finish later');

    await importFile(newDevice, device.sharedFiles[0].text);
    await pressButtons(/^Lin/, 'More', 'This is my own catalog', 'Add to my catalog');

    const copies = readStoredEntries(newDevice).filter(({ source }) => source === 'friendImport');
    const describeEntry = ({ nameZh, nameEn, category, verdict }) => [
      nameZh,
      nameEn,
      category,
      verdict,
    ];
    expect(copies.map(describeEntry)).toEqual(entries.map(describeEntry));
    expect(newDevice.photos.get(copies[0].photoPath)).toEqual(
      createPhotoBytes(entries[0].photoPath),
    );
  });
});
