import { screen } from '@testing-library/react-native';

import { createDevice, createEntries, createEntry } from '../helpers/factories';
import {
  finishCaptures,
  getRowNames,
  launchApp,
  pressButtons,
  pressControl,
  typeText,
} from '../helpers/renderApp';

test('6. private entries are neither selectable nor in the image', async () => {
  const privateEntries = ['Item 4', 'Item 5'].map((name) =>
    createEntry(name, 'like', { isPrivate: true }),
  );
  const device = createDevice({ entries: [...createEntries(3), ...privateEntries] });
  await launchApp(device);

  await pressButtons('Share');
  expect(getRowNames()).toEqual(['Item 1', 'Item 2', 'Item 3']);
  await pressButtons('Continue with 3', 'Save to Photos');
  await finishCaptures();

  expect(device.savedImages[0].match(/Item \d/g)).toEqual(['Item 1', 'Item 2', 'Item 3']);
});

test('7. export opens Purchase, and a payment sends a .tastecat file to the share sheet', async () => {
  const device = createDevice({ entries: createEntries(3) });
  await launchApp(device);

  await pressButtons('Share', 'Continue with 3');
  await pressControl('Catalog file', 'tab');
  expect(screen.getByText('Unlock file export')).toBeOnTheScreen();
  await pressButtons('Buy for $2.99');
  await typeText(/^Your name/, 'Lin');
  await pressButtons('Export file');

  expect(device.sharedFiles).toMatchObject([{ fileName: 'Lin.tastecat', fileKind: 'catalog' }]);
});

test('12. offline, Buy shows the offline message while recording and image sharing work', async () => {
  const device = createDevice({ purchaseMode: 'offline' });
  await launchApp(device);

  await pressButtons('Settings', 'Unlock', 'Buy');
  expect(screen.getByText('Connect to the internet to purchase')).toBeOnTheScreen();

  await pressButtons('Close', 'Add entry');
  await typeText('English name', 'Durian');
  await pressControl('Like', 'radio');
  await pressButtons('Save', 'Share', 'Continue with 1', 'Share');
  await finishCaptures();

  expect(device.sharedFiles).toMatchObject([
    { fileKind: 'image', text: expect.stringContaining('Durian') },
  ]);
});
