import { screen } from '@testing-library/react-native';

import {
  createDevice,
  createEntries,
  createItems,
  createTestFriend,
} from '../../../tests/helpers/factories';
import {
  finishCaptures,
  getRowNames,
  launchApp,
  pressButtons,
  pressControl,
  typeText,
} from '../../../tests/helpers/renderApp';
import { readStoredRecords } from '../../../tests/helpers/testDevice';

async function openComparison(entries, items) {
  const device = createDevice({ entries, friends: [createTestFriend(items)] });
  await launchApp(device);
  await pressButtons('Friends', /^Mika/, 'Compare');
  return device;
}

it('shows agreement per category', async () => {
  await openComparison(createEntries(6), createItems(4, 2));

  expect(screen.getByLabelText('Food: you agree on 4 of 6')).toBeOnTheScreen();
});

it('lists the disagreements', async () => {
  await openComparison(createEntries(6), createItems(4, 2));

  await pressControl('Disagree 2', 'tab');

  expect(getRowNames().sort()).toEqual(['Item 5', 'Item 6']);
});

it('stores the score', async () => {
  const device = await openComparison(createEntries(6), createItems(4, 2));

  expect(readStoredRecords(device, 'friend:')).toMatchObject([
    { lastScore: 67, lastComparableCount: 6 },
  ]);
});

it.each([
  [10, /Rate 2 more of Mika's picks/],
  [3, /needs 2 more, so ask Mika for a longer catalog/],
])('with 3 pairs among %i items says %s', async (itemCount, expectedText) => {
  await openComparison(createEntries(3), createItems(itemCount));

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

describe('the comparison image', () => {
  /** 4 shared likes and 2 disagreements, of which the last `privateCount` are private. */
  async function openImageFlow(privateCount) {
    const entries = createEntries(6).map((entry, index) => ({
      ...entry,
      isPrivate: index >= 6 - privateCount,
    }));
    const device = await openComparison(entries, createItems(4, 2));
    await pressButtons('Share as image');
    return device;
  }

  async function saveImage(device) {
    await pressButtons('Save to Photos');
    await finishCaptures();
    return device.savedImages[0];
  }

  it('shows both names, the score and the lists', async () => {
    const device = await openImageFlow(0);
    await pressButtons('Continue with 6');
    await typeText('Your name', 'Lin');

    expect(await saveImage(device)).toMatch(/Lin\n& Mika\n67%.*We both like\n4.*We disagree\n2/s);
  });

  it('is recomputed without private items and does not mention them', async () => {
    const device = await openImageFlow(1);
    await pressButtons('Continue with 5');

    const image = await saveImage(device);

    expect(image).toContain('80%');
    expect(image).not.toMatch(/Item 6|private/i);
  });

  it('has no score when fewer than five pairs are public', async () => {
    const device = await openImageFlow(2);
    await pressButtons('Continue with 4');

    expect(await saveImage(device)).toMatch(/^[^%]*Not enough in common yet[^%]*$/);
  });

  it('explains the difference in the preview', async () => {
    await openImageFlow(1);

    await pressButtons('Continue with 5');

    expect(screen.getByText(/shows 80% instead of 67%/)).toBeOnTheScreen();
  });

  it('counts only the picked rows and keeps the score', async () => {
    const device = await openImageFlow(0);
    await pressControl(/^Item 6/, 'checkbox');
    await pressButtons('Continue with 5');

    expect(await saveImage(device)).toMatch(/67%.*4 shared likes · 1 disagreement\n/s);
  });
});
