import { screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { createDevice, createEntry } from '../../../tests/helpers/factories';
import {
  launchApp,
  pressButtons,
  pressTwice,
  restartApp,
  settleApp,
} from '../../../tests/helpers/renderApp';
import {
  createTestDevice,
  findStoredEntry,
  readStoredEntries,
} from '../../../tests/helpers/testDevice';

let device;

describe('on a fresh install', () => {
  beforeEach(async () => {
    device = createTestDevice();
    await launchApp(device);
  });

  it('shows both names and the category on the card', () => {
    expect(screen.getByLabelText('Sushi, 寿司, Food')).toBeOnTheScreen();
  });

  it.each(['Like', 'Dislike', 'Skip'])('stores %s at once', async (label) => {
    await pressButtons(label);

    expect(findStoredEntry(device, 'Sushi').verdict).toBe(label.toLowerCase());
  });

  it('plays a haptic for a verdict', async () => {
    await pressButtons('Like');

    expect(device.playedHaptics).toEqual(['selection']);
  });

  it.each([
    [150, 'like'],
    [-150, 'dislike'],
    [40, 'unrated'],
  ])('stores a swipe of %i points as %s', async (translationX, expectedVerdict) => {
    fireGestureHandler(getByGestureTestId('swipe-Sushi'), [{ translationX, velocityX: 0 }]);
    await settleApp();

    expect(findStoredEntry(device, 'Sushi').verdict).toBe(expectedVerdict);
  });

  it('rates one card on a double tap', async () => {
    await pressTwice('Like');

    expect(readStoredEntries(device).filter(({ verdict }) => verdict === 'like')).toHaveLength(1);
  });

  it('brings the last card back on Undo', async () => {
    await pressButtons('Like', 'Dislike', 'Undo');

    expect(screen.getByLabelText(/^Horror films/)).toBeOnTheScreen();
  });

  it('resumes at the next card after a restart', async () => {
    await pressButtons('Like', 'Like');

    await restartApp(device);

    expect(screen.getByLabelText(/^Rain on the window/)).toBeOnTheScreen();
  });

  it('does not return after Finish later', async () => {
    await pressButtons('Finish later');

    await restartApp(device);

    expect(screen.getByText('50 entries')).toBeOnTheScreen();
  });
});

it('leads to the Catalog after the last card', async () => {
  device = createDevice({ entries: [createEntry('Sushi', 'unrated', { source: 'starter' })] });
  device.records.set(
    'appState',
    '{"storageVersion":1,"onboardingDone":false,"starterSeeded":true}',
  );
  await launchApp(device);

  await pressButtons('Like', 'Open my catalog');

  expect(screen.getByLabelText('Likes: 1')).toBeOnTheScreen();
});
