import { screen } from '@testing-library/react-native';

import {
  createDevice,
  createEntry,
  createItem,
  createTestFriend,
} from '../../../tests/helpers/factories';
import { createPhotoBytes } from '../../../tests/helpers/inMemoryFiles';
import {
  launchApp,
  pressButtons,
  pressControl,
  restartApp,
} from '../../../tests/helpers/renderApp';
import { findStoredEntry, readStoredEntries } from '../../../tests/helpers/testDevice';

const PHOTO_PATH = 'photos/friend-sushi.jpg';
const ITEMS = [
  createItem('Sushi', 'like', { photoPath: PHOTO_PATH }),
  createItem('Jazz', 'dislike'),
];

const openCards = () => pressButtons('Friends', /^Mika/, 'Rate');

async function startRating(entries = []) {
  const device = createDevice({ entries, friends: [createTestFriend(ITEMS)] });
  await launchApp(device);
  await openCards();
  return device;
}

it('leaves out an item that a catalog entry decides', async () => {
  await startRating([createEntry('Sushi', 'skip')]);

  expect(screen.getByLabelText('Jazz, Food')).toBeOnTheScreen();
});

it('resumes at the first unrated item after a restart', async () => {
  const device = await startRating();
  await pressButtons('Like');

  await restartApp(device);
  await openCards();

  expect(screen.getByLabelText('Jazz, Food')).toBeOnTheScreen();
});

it.each([
  ['Like', 'Mika likes Sushi too'],
  ['Dislike', 'Mika likes Sushi'],
])('after %s reveals %j', async (label, expectedText) => {
  await startRating();

  await pressButtons(label);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it('brings the cards back, latest first, on Undo', async () => {
  await startRating();

  await pressButtons('Like', 'Like', 'Undo', 'Undo');

  expect(screen.getByLabelText('Sushi, Food')).toBeOnTheScreen();
});

it('leads to Compare, where a rating over an unrated starter is one pair', async () => {
  await startRating([createEntry('Sushi', 'unrated', { source: 'starter' })]);

  await pressButtons('Like', 'Skip', 'Compare');

  expect(screen.getByText(/You have 1 comparable item\./)).toBeOnTheScreen();
});

it('adds nothing to the catalog by default', async () => {
  const device = await startRating();

  await pressButtons('Like');

  expect(readStoredEntries(device)).toEqual([]);
});

describe('"Add to my catalog"', () => {
  async function addFirstItem(entries) {
    const device = await startRating(entries);
    await pressControl('Add to my catalog', 'switch');
    await pressButtons('Dislike');
    return device;
  }

  it('copies the item with the chosen verdict', async () => {
    const device = await addFirstItem();

    expect(readStoredEntries(device)).toMatchObject([
      { nameEn: 'Sushi', verdict: 'dislike', source: 'friendImport' },
    ]);
  });

  it('keeps the photo after the friend is deleted', async () => {
    const device = await addFirstItem();

    await pressButtons('Close', 'More', 'Delete', 'Delete catalog');

    const { photoPath } = findStoredEntry(device, 'Sushi');
    expect([...device.photos]).toEqual([[photoPath, createPhotoBytes(PHOTO_PATH)]]);
  });

  it('sets the verdict of an existing entry and keeps its privacy', async () => {
    const device = await addFirstItem([createEntry('Sushi', 'unrated', { isPrivate: true })]);

    expect(readStoredEntries(device)).toMatchObject([{ verdict: 'dislike', isPrivate: true }]);
  });

  it('deletes the copy and its photo on Undo', async () => {
    const device = await addFirstItem();

    await pressButtons('Undo');

    expect([readStoredEntries(device), [...device.photos.keys()]]).toEqual([[], [PHOTO_PATH]]);
  });

  it('restores an existing entry on Undo', async () => {
    const entries = [createEntry('Sushi', 'unrated')];
    const device = await addFirstItem(entries);

    await pressButtons('Undo');

    expect(readStoredEntries(device)).toEqual(entries);
  });
});
