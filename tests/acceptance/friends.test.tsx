import { screen } from '@testing-library/react-native';

import { createFileText } from '../helpers/catalogFiles';
import {
  createDevice,
  createEntries,
  createEntry,
  createItems,
  createTestFriend,
} from '../helpers/factories';
import {
  getControl,
  getRowNames,
  importFile,
  launchApp,
  pressButtons,
  pressControl,
} from '../helpers/renderApp';

test('8. a valid file is listed with its 20 items', async () => {
  const device = createDevice();
  await launchApp(device);

  await importFile(device, createFileText());

  expect(getControl('Mika, 20 items')).toBeOnTheScreen();
});

test('9. a corrupted file is refused and adds nothing', async () => {
  const device = createDevice();
  await launchApp(device);

  await importFile(device, createFileText().slice(0, 300));

  expect(screen.getByText("This file can't be read")).toBeOnTheScreen();
  expect([...device.records.keys()]).toEqual(['appState']);
});

test('10. 7 agreements in 10 pairs give 70% and the shared likes and dislikes', async () => {
  const entries = [
    ...createEntries(8),
    createEntry('Item 9', 'dislike'),
    createEntry('Item 10', 'dislike'),
  ];
  await launchApp(createDevice({ entries, friends: [createTestFriend(createItems(5, 5))] }));

  await pressButtons('Friends', /^Mika/, 'Compare');

  expect(screen.getByText('70%')).toBeOnTheScreen();
  expect(getRowNames()).toEqual(['Item 1', 'Item 2', 'Item 3', 'Item 4', 'Item 5']);
  await pressControl('Shared dislikes 2', 'tab');
  expect(getRowNames().sort()).toEqual(['Item 10', 'Item 9']);
});

test('11. 3 comparable pairs give no percentage', async () => {
  const friends = [createTestFriend(createItems(10))];
  await launchApp(createDevice({ entries: createEntries(3), friends }));

  await pressButtons('Friends', /^Mika/, 'Compare');

  expect(screen.getByText('Not enough in common yet')).toBeOnTheScreen();
  expect(screen.queryByText(/%/)).toBeNull();
});
