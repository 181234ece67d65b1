import { screen } from '@testing-library/react-native';

import { createDevice, createEntry } from '../../../tests/helpers/factories';
import {
  getControl,
  getRowNames,
  launchApp,
  pressButtons,
  pressControl,
  typeText,
} from '../../../tests/helpers/renderApp';

const UNSHAREABLE_ENTRIES = [
  createEntry('Karaoke', 'like', { isPrivate: true }),
  createEntry('Chess', 'skip'),
  createEntry('Tea', 'unrated'),
];

it('says so when no entry can be shared', async () => {
  await launchApp(createDevice({ entries: UNSHAREABLE_ENTRIES }));

  await pressButtons('Share');

  expect(screen.getByText('Nothing to share yet')).toBeOnTheScreen();
});

describe('with shareable entries', () => {
  beforeEach(async () => {
    const shareable = [
      createEntry('Sushi', 'like', { nameZh: '寿司' }),
      createEntry('Opera', 'dislike'),
    ];
    await launchApp(createDevice({ entries: [...shareable, ...UNSHAREABLE_ENTRIES] }));
    await pressButtons('Share');
  });

  it('preselects the public likes and dislikes', () => {
    expect(screen.getByText('2 of 2 selected')).toBeOnTheScreen();
  });

  it('says how many entries stay out', () => {
    expect(
      screen.getByText('1 private and 2 skipped or unrated entries stay out of shares.'),
    ).toBeOnTheScreen();
  });

  it('searches by pinyin', async () => {
    await typeText('Search', 'shousi');

    expect(getRowNames()).toEqual(['Sushi']);
  });

  it('applies Select none to the rows shown', async () => {
    await pressControl('Dislike', 'radio');

    await pressButtons('Select none');

    expect(getControl('Continue with 1')).toBeOnTheScreen();
  });

  it('selects everything again with Select all', async () => {
    await pressButtons('Select none', 'Select all');

    expect(getControl('Continue with 2')).toBeOnTheScreen();
  });

  it('blocks a share of zero entries with a message', async () => {
    await pressButtons('Select none', 'Continue with 0');

    expect(screen.getByText('Pick at least one entry to share.')).toBeOnTheScreen();
    expect(screen.getByText('Step 1 of 2')).toBeOnTheScreen();
  });
});
