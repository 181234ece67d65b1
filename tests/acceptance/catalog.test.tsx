import { fireEvent, screen } from '@testing-library/react-native';

import { createDevice, createEntries, createEntry } from '../helpers/factories';
import { createPhotoBytes } from '../helpers/inMemoryFiles';
import {
  getControl,
  getRowNames,
  launchApp,
  pressButtons,
  pressControl,
  typeText,
} from '../helpers/renderApp';
import { createTestDevice, readStoredEntries } from '../helpers/testDevice';

test('1. first launch shows 50 starter cards and leaves them as Unrated entries', async () => {
  await launchApp(createTestDevice());
  expect(screen.getByText('1 of 50')).toBeOnTheScreen();

  await pressButtons('Finish later');
  await pressControl('Unrated', 'radio');

  expect(screen.getByText('50 entries')).toBeOnTheScreen();
});

test('2. an added entry appears with its thumbnail and counts as a dislike', async () => {
  await launchApp({ ...createTestDevice(), pickedPhoto: createPhotoBytes('durian') });
  await pressButtons('Finish later', 'Select entries', 'Select all', 'Delete', 'Delete 50 entries');

  await pressButtons('Add', 'Choose photo');
  await typeText('English name', 'Durian');
  await pressControl('Food', 'radio');
  await pressControl('Dislike', 'radio');
  await pressButtons('Save');

  expect(screen.getByText('1 entry')).toBeOnTheScreen();
  expect(getControl('Durian, Food, Dislike')).toContainElement(
    screen.getByLabelText('Photo of Durian'),
  );
  expect(screen.getByLabelText('Dislikes: 1')).toBeOnTheScreen();
});

test('3. saving with both names blank is blocked with "Add a name"', async () => {
  const device = createDevice();
  await launchApp(device);

  await pressButtons('Add entry', 'Save');

  expect(screen.getByText('Add a name')).toBeOnTheScreen();
  expect(readStoredEntries(device)).toEqual([]);
});

test('4. a skipped entry is excluded from the statistics', async () => {
  await launchApp(createDevice({ entries: [...createEntries(3), createEntry('Opera', 'skip')] }));

  expect(screen.getByLabelText('Rated: 3')).toBeOnTheScreen();
  expect(screen.getByLabelText('Likes: 3')).toBeOnTheScreen();
  expect(screen.getByLabelText('Dislikes: 0')).toBeOnTheScreen();
});

test('5. deleting 4 of 10 entries in Batch mode leaves 6', async () => {
  await launchApp(createDevice({ entries: createEntries(10) }));

  fireEvent(getControl(/^Item 1,/), 'longPress');
  for (const name of [/^Item 2,/, /^Item 3,/, /^Item 4,/]) await pressControl(name, 'checkbox');
  await pressButtons('Delete', 'Delete 4 entries');

  expect(getRowNames().sort()).toEqual([
    'Item 10',
    'Item 5',
    'Item 6',
    'Item 7',
    'Item 8',
    'Item 9',
  ]);
});
