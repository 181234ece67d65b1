import { screen } from '@testing-library/react-native';

import { createDevice, createEntry } from '../../../tests/helpers/factories';
import {
  getControl,
  launchApp,
  pressButtons,
  pressControl,
} from '../../../tests/helpers/renderApp';

let services;

beforeEach(async () => {
  const fields = { nameZh: '寿司', updatedAt: '2020-03-04T12:00:00.000Z' };
  services = await launchApp(createDevice({ entries: [createEntry('Sushi', 'like', fields)] }));
  await pressButtons(/^Sushi/);
});

it('shows both names, the category and the dates', () => {
  for (const text of ['Sushi', '寿司', 'Food', '2 Jan 2020', '4 Mar 2020']) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

it('shows a switched verdict in the list', async () => {
  await pressControl('Dislike', 'radio');

  await pressButtons('Back');

  expect(getControl('Sushi, 寿司, Food, Dislike')).toBeOnTheScreen();
});

it('restores the verdict and says so when the write fails', async () => {
  jest.spyOn(services.storage, 'multiSet').mockRejectedValue(new Error('disk full'));

  await pressControl('Dislike', 'radio');

  expect(getControl('Like', 'radio')).toBeChecked();
  expect(screen.getByText(/wasn't saved/)).toBeOnTheScreen();
});

it('returns to the Catalog after a confirmed Delete', async () => {
  await pressButtons('Delete', 'Delete 1 entry');

  expect(screen.getByText('No entries yet')).toBeOnTheScreen();
});
