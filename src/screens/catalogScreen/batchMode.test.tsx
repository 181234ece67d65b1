import { fireEvent, screen } from '@testing-library/react-native';

import { defineAndroidTest, pressAndroidBack } from '../../../tests/helpers/androidBack';
import { createDevice, createEntry } from '../../../tests/helpers/factories';
import {
  getControl,
  launchApp,
  pressButtons,
  pressControl,
  settleApp,
  typeText,
} from '../../../tests/helpers/renderApp';
import { readStoredEntries } from '../../../tests/helpers/testDevice';

const entries = [
  createEntry('Sushi', 'unrated', { photoPath: 'photos/entry-sushi.jpg' }),
  createEntry('Opera', 'unrated', { isPrivate: true }),
  createEntry('Tea', 'like'),
];
let device;
let services;

async function selectSushiAndOpera() {
  fireEvent(getControl(/^Sushi/), 'longPress');
  await settleApp();
  await pressControl(/^Opera/, 'checkbox');
}

async function moveToFilm() {
  await pressButtons('Category');
  await pressControl('Film', 'radio');
}

const EDITS = [
  ['Like', () => pressButtons('Like'), { verdict: 'like' }],
  ['Dislike', () => pressButtons('Dislike'), { verdict: 'dislike' }],
  ['Skip', () => pressButtons('Skip'), { verdict: 'skip' }],
  ['Private', () => pressButtons('Private'), { isPrivate: true }],
  ['Public', () => pressButtons('Public', 'Make public'), { isPrivate: false }],
  ['Category', moveToFilm, { category: 'film' }],
];

beforeEach(async () => {
  device = createDevice({ entries });
  services = await launchApp(device);
  await selectSushiAndOpera();
});

it('starts on a long press, with a haptic and the selected count', () => {
  expect(screen.getByText('2 selected')).toBeOnTheScreen();
  expect(device.playedHaptics).toEqual(['impact']);
});

it('replaces the tab bar', () => {
  expect(screen.queryByLabelText('Add entry')).toBeNull();
});

describe.each(EDITS)('%s', (_label, performEdit, expectedFields) => {
  it('changes the selection in one storage write', async () => {
    const multiSet = jest.spyOn(services.storage, 'multiSet');

    await performEdit();

    expect(readStoredEntries(device)).toMatchObject([expectedFields, expectedFields, entries[2]]);
    expect(multiSet).toHaveBeenCalledTimes(1);
  });

  it('can be undone', async () => {
    await performEdit();

    await pressButtons('Undo');

    expect(readStoredEntries(device)).toEqual(entries);
  });
});

it('asks before making private entries public, with their count', async () => {
  await pressButtons('Public');

  expect(screen.getByText('Make 1 private entry public?')).toBeOnTheScreen();
});

it('deletes the selection in one storage write', async () => {
  const multiRemove = jest.spyOn(services.storage, 'multiRemove');

  await pressButtons('Delete', 'Delete 2 entries');

  expect(readStoredEntries(device)).toEqual([entries[2]]);
  expect(multiRemove).toHaveBeenCalledTimes(1);
});

it('deletes the photos of deleted entries', async () => {
  await pressButtons('Delete', 'Delete 2 entries');

  expect(device.photos.size).toBe(0);
});

it('keeps the selection when Delete is cancelled', async () => {
  await pressButtons('Delete', 'Cancel');

  expect(screen.getByText('2 selected')).toBeOnTheScreen();
});

it('selects only the rows shown with Select all', async () => {
  await pressControl('Like', 'radio');

  await pressButtons('Select all');

  expect(screen.getByText('1 selected')).toBeOnTheScreen();
});

it('drops rows that a search hides, even after the search is cleared', async () => {
  await typeText('Search', 'sushi');

  await pressButtons('Clear search');

  expect(screen.getByText('1 selected')).toBeOnTheScreen();
});

defineAndroidTest('ends on Android Back', async () => {
  await pressAndroidBack();

  expect(getControl('Select entries')).toBeOnTheScreen();
});

defineAndroidTest('closes only the dialog on Android Back', async () => {
  await pressButtons('Delete');

  await pressAndroidBack();

  expect(screen.getByText('2 selected')).toBeOnTheScreen();
});
