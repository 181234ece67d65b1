import { fireEvent, screen } from '@testing-library/react-native';

import {
  createDevice,
  createEntries,
  createItem,
  createItems,
  createTestFriend,
} from '../../../tests/helpers/factories';
import {
  getControl,
  launchApp,
  pressButtons,
  pressControl,
  settleApp,
} from '../../../tests/helpers/renderApp';

it('shows the empty state without friends', async () => {
  await launchApp(createDevice());

  await pressButtons('Friends');

  expect(screen.getByText("Import a friend's catalog file")).toBeOnTheScreen();
});

describe('the score', () => {
  let services;

  beforeEach(async () => {
    const friends = [createTestFriend(createItems(0, 5))];
    services = await launchApp(createDevice({ entries: createEntries(5), friends }));
    await pressButtons('Friends');
  });

  const compareAndReturn = () => pressButtons(/^Mika/, 'Compare', 'Back', 'Back');

  async function dislikeFirstEntry() {
    await pressButtons('Catalog', /^Item 1,/);
    await pressControl('Dislike', 'radio');
    await pressButtons('Back', 'Friends');
  }

  it('is absent before the first Compare', () => {
    expect(screen.queryByText(/%/)).toBeNull();
  });

  it('shows 0 as 0%', async () => {
    await compareAndReturn();

    expect(screen.getByText('0%')).toBeOnTheScreen();
  });

  it('follows a later edit of the catalog', async () => {
    await compareAndReturn();

    await dislikeFirstEntry();

    expect(getControl('Mika, 5 items · 5 comparable, 20% match')).toBeOnTheScreen();
  });

  it('is not written by an edit of the catalog', async () => {
    await compareAndReturn();
    const multiSet = jest.spyOn(services.storage, 'multiSet');

    await dislikeFirstEntry();

    expect(multiSet.mock.calls).toEqual([
      [[[expect.stringMatching(/^entry:/), expect.anything()]]],
    ]);
  });
});

describe('deleting', () => {
  let device;

  beforeEach(async () => {
    const items = [createItem('Tea', 'like', { photoPath: 'photos/friend-tea.jpg' })];
    device = createDevice({ friends: [createTestFriend(items)] });
    await launchApp(device);
    await pressButtons('Friends');
  });

  it('removes the records and the photos after a confirmation', async () => {
    await pressButtons('Delete Mika', 'Delete catalog');

    expect([...device.records.keys(), ...device.photos.keys()]).toEqual(['appState']);
  });

  it('is available as an accessibility action', async () => {
    fireEvent(getControl(/^Mika/), 'accessibilityAction', {
      nativeEvent: { actionName: 'delete' },
    });
    await settleApp();

    expect(screen.getByText("Delete Mika's catalog?")).toBeOnTheScreen();
  });
});
