import { screen } from '@testing-library/react-native';

import { createDevice, createEntry } from '../../../tests/helpers/factories';
import {
  getControl,
  launchApp,
  pressButtons,
  pressControl,
  pressTwice,
  typeText,
} from '../../../tests/helpers/renderApp';
import { findStoredEntry, readStoredEntries } from '../../../tests/helpers/testDevice';

let device;
let services;

beforeEach(async () => {
  device = createDevice({ entries: [createEntry('Sushi')] });
  services = await launchApp(device);
});

describe('a new entry', () => {
  beforeEach(async () => {
    await pressButtons('Add entry');
    await typeText('English name', ' Durian ');
  });

  it('is saved trimmed, unrated, public and in "other" by default', async () => {
    await pressButtons('Save');

    expect(findStoredEntry(device, 'Durian')).toMatchObject({
      verdict: 'unrated',
      category: 'other',
      isPrivate: false,
      source: 'user',
    });
  });

  it('is saved as private', async () => {
    await pressControl('Private', 'switch');

    await pressButtons('Save');

    expect(getControl('Durian, Other, Unrated, Private')).toBeOnTheScreen();
  });

  it('is blocked, not cut, when a name has 81 characters', async () => {
    await typeText('Chinese name', '榴'.repeat(81));

    await pressButtons('Save');

    expect(screen.getByText('Use 80 characters or fewer')).toBeOnTheScreen();
    expect(readStoredEntries(device)).toHaveLength(1);
  });

  it('warns about a duplicate matchKey without blocking', async () => {
    await typeText('English name', 'ＳＵＳＨＩ');
    expect(screen.getByText(/Sushi is already in your catalog/)).toBeOnTheScreen();

    await pressButtons('Save');

    expect(screen.getByText('2 entries')).toBeOnTheScreen();
  });

  it('is followed by another after "Save and add another"', async () => {
    await pressButtons('Save and add another');
    await typeText('Chinese name', '火锅');
    await pressButtons('Save');

    const names = readStoredEntries(device).map(({ nameEn, nameZh }) => nameEn ?? nameZh);
    expect(names).toEqual(['Sushi', 'Durian', '火锅']);
  });

  it.each(['Save', 'Save and add another'])(
    'is saved once on a double tap of %j',
    async (label) => {
      await pressTwice(label);

      expect(readStoredEntries(device)).toHaveLength(2);
    },
  );

  it('stays in the form until its write succeeds', async () => {
    jest.spyOn(services.storage, 'multiSet').mockRejectedValueOnce(new Error('disk full'));

    await pressButtons('Save', 'Save');

    expect(getControl(/^Durian/)).toBeOnTheScreen();
  });

  it('stays in the form after "Keep editing"', async () => {
    await pressButtons('Close', 'Keep editing');

    expect(screen.getByText('New entry')).toBeOnTheScreen();
  });

  it('is dropped after "Discard"', async () => {
    await pressButtons('Close', 'Discard');

    expect(screen.getByText('1 entry')).toBeOnTheScreen();
  });
});

it('closes an unchanged form without asking', async () => {
  await pressButtons('Add entry', 'Close');

  expect(screen.getByText('1 entry')).toBeOnTheScreen();
});

it("defaults to the Catalog's active category", async () => {
  await pressButtons('Category: All categories');
  await pressControl(/^Music/, 'radio');

  await pressButtons('Add entry');

  expect(getControl('Music', 'radio')).toBeChecked();
});

it.each([
  ['Durian', 'nameEn'],
  ['榴莲', 'nameZh'],
])('prefills the unmatched search %j as %s', async (searchText, fieldName) => {
  await typeText('Search', searchText);

  await pressButtons('Add it', 'Save');

  expect(readStoredEntries(device).at(-1)[fieldName]).toBe(searchText);
});

it('clears a filter that would hide the new entry', async () => {
  await pressControl('Like', 'radio');
  await pressButtons('Add entry');
  await typeText('English name', 'Durian');

  await pressButtons('Save');

  expect(getControl(/^Durian/)).toBeOnTheScreen();
});

describe('an existing entry', () => {
  beforeEach(() => pressButtons(/^Sushi/, 'Edit'));

  it('is not its own duplicate', () => {
    expect(screen.queryByText(/already in your catalog/)).toBeNull();
  });

  it('returns to the Catalog with its new names', async () => {
    await typeText('Chinese name', '寿司');
    await typeText('English name', '');

    await pressButtons('Save');

    expect(getControl('寿司, Food, Like')).toBeOnTheScreen();
  });

  it('is deleted after a confirmation', async () => {
    await pressButtons('Delete', 'Delete 1 entry');

    expect(screen.getByText('No entries yet')).toBeOnTheScreen();
  });
});
