import { screen } from '@testing-library/react-native';

import {
  createDevice,
  createEntry,
  createItem,
  createTestFriend,
} from '../../../tests/helpers/factories';
import {
  getControl,
  getRowNames,
  launchApp,
  pressButtons,
  pressControl,
  typeText,
} from '../../../tests/helpers/renderApp';
import { findStoredEntry, readStoredEntries } from '../../../tests/helpers/testDevice';

async function openFriend(entries, items, fields) {
  const device = createDevice({ entries, friends: [createTestFriend(items, fields)] });
  await launchApp(device);
  await pressButtons('Friends', /^Mika/);
  return device;
}

describe('hidden verdicts', () => {
  /** Every text, label, color and class of the tree, hidden elements included. */
  const serializeScreen = () =>
    JSON.stringify(screen.toJSON(), (key, value) =>
      ['screenId', 'handlerTag', 'ref', '_owner'].includes(key) ? undefined : value,
    );

  async function renderScreens(hiddenVerdict, buttonNames) {
    const items = [
      createItem('Tea'),
      createItem('Jazz', hiddenVerdict),
      createItem('Rain', hiddenVerdict),
    ];
    await openFriend([], items, { myVerdicts: { 0: 'like', 1: 'skip' } });
    await pressButtons(...buttonNames);
    const tree = serializeScreen();
    screen.unmount();
    return tree;
  }

  it.each([
    ['Friend Catalog', []],
    ['the rating sheet', [/^Rain/]],
    ['Rate Friend Items', ['Rate']],
    ['Rate Friend Items after a skip', ['Rate', 'Skip']],
    ['Compare Result', ['Compare']],
  ])('have no effect on what %s renders', async (_screenName, buttonNames) => {
    expect(await renderScreens('like', buttonNames)).toBe(
      await renderScreens('dislike', buttonNames),
    );
  });
});

describe('rows', () => {
  beforeEach(() =>
    openFriend(
      [createEntry('Tea')],
      [createItem('Tea'), createItem('Jazz', 'dislike', { nameZh: '爵士乐' })],
    ),
  );

  it("reveals the friend's verdict once the item is rated", async () => {
    await pressButtons('Jazz, 爵士乐, Food, Rate to see');

    await pressControl('Like', 'radio');

    expect(getControl('Jazz, 爵士乐, Food, You: Like, Mika: Dislike')).toBeOnTheScreen();
  });

  it('opens the catalog entry that decides an item', async () => {
    await pressButtons(/^Tea/);

    expect(getControl('Edit')).toBeOnTheScreen();
  });

  it('searches by pinyin initials', async () => {
    await typeText('Search', 'js');

    expect(getRowNames()).toEqual(['Jazz']);
  });
});

describe('the menu', () => {
  it('renames the friend', async () => {
    await openFriend([], [createItem('Tea')]);
    await pressButtons('More', 'Rename');
    await typeText("Friend's name", ' 阿杰 ');

    await pressButtons('Save', 'Back');

    expect(getControl('阿杰, 1 item')).toBeOnTheScreen();
  });

  it('refuses a name of 41 characters', async () => {
    await openFriend([], [createItem('Tea')]);
    await pressButtons('More', 'Rename');
    await typeText("Friend's name", 'x'.repeat(41));

    await pressButtons('Save');

    expect(screen.getByText('Use 40 characters or fewer')).toBeOnTheScreen();
  });

  it('deletes the friend after a confirmation', async () => {
    await openFriend([], [createItem('Tea')]);

    await pressButtons('More', 'Delete', 'Delete catalog');

    expect(screen.getByText("Import a friend's catalog file")).toBeOnTheScreen();
  });
});

describe('"This is my own catalog"', () => {
  const mergeCatalog = () => pressButtons('More', 'This is my own catalog', 'Add to my catalog');

  it('gives an existing entry the verdict and the photo, and keeps its privacy', async () => {
    const device = await openFriend(
      [createEntry('Tea', 'unrated', { isPrivate: true })],
      [createItem('Tea', 'dislike', { photoPath: 'photos/friend-tea.jpg' })],
    );

    await mergeCatalog();

    expect(readStoredEntries(device)).toMatchObject([
      { verdict: 'dislike', isPrivate: true, photoPath: expect.stringMatching(/^photos\/entry-/) },
    ]);
  });

  it('keeps two items with one matchKey as two entries, even when run twice', async () => {
    const items = ['夜', '良夜'].map((nameZh) => createItem('The Night', 'like', { nameZh }));
    const device = await openFriend([], items);

    await mergeCatalog();
    await mergeCatalog();

    expect(readStoredEntries(device).map(({ nameZh }) => nameZh)).toEqual(['夜', '良夜']);
  });

  it('copies an item whose photo file is missing without a photo', async () => {
    const device = await openFriend(
      [],
      [createItem('Tea', 'like', { photoPath: 'photos/gone.jpg' })],
    );
    device.photos.clear();

    await mergeCatalog();

    expect(findStoredEntry(device, 'Tea')).not.toHaveProperty('photoPath');
  });
});
