import { act, screen, within } from '@testing-library/react-native';
import { PixelRatio } from 'react-native';

import { createDevice, createEntries, createEntry } from '../../../tests/helpers/factories';
import { createPhotoBytes } from '../../../tests/helpers/inMemoryFiles';
import {
  advanceTime,
  finishCaptures,
  getControl,
  launchApp,
  pressButtons,
  pressControl,
  pressTwice,
  settleApp,
  typeText,
} from '../../../tests/helpers/renderApp';

async function openImageStep(entries = createEntries(2), fields = {}) {
  const device = createDevice({ entries, ...fields });
  await launchApp(device);
  await pressButtons('Share', /^Continue/);
  return device;
}

async function saveImages(device) {
  await pressButtons('Save to Photos');
  await finishCaptures();
  return device.savedImages;
}

const getStage = () => screen.getByTestId('capture-stage', { includeHiddenElements: true });
const getStageImages = () => getStage().findAll((element) => element.type === 'Image');

it('offers six gradients and six solid colors', async () => {
  await openImageStep();

  const countOptions = (name) => screen.getAllByRole('radio', { name }).length;
  expect([countOptions(/gradient$/), countOptions(/color$/)]).toEqual([6, 6]);
});

it('shows the title and counts only the picked entries', async () => {
  const device = createDevice({ entries: [...createEntries(2), createEntry('Opera', 'dislike')] });
  await launchApp(device);
  await pressButtons('Share');
  await pressControl(/^Item 2/, 'checkbox');
  await pressButtons('Continue with 2');
  await typeText('Title (optional)', 'Spring');

  expect(await saveImages(device)).toEqual([
    'Spring\n1 like · 1 dislike\nLike\n1\nItem 1\nDislike\n1\nOpera\nTastecat',
  ]);
});

it('blocks a title of 41 characters', async () => {
  await openImageStep();

  await typeText('Title (optional)', 'x'.repeat(41));

  expect(getControl('Share')).toBeDisabled();
});

it('draws a library photo as the background', async () => {
  await openImageStep(undefined, { pickedPhoto: createPhotoBytes('background') });

  await pressControl('Photo background', 'radio');
  await pressButtons('Share');

  expect(getStageImages()[0].props.source.uri).toMatch(/converted/);
});

it('opens one share sheet on a double tap', async () => {
  const device = await openImageStep();

  await pressTwice('Share');
  await finishCaptures();

  expect(device.sharedFiles).toHaveLength(1);
});

describe('the capture', () => {
  let device;

  beforeEach(async () => {
    device = await openImageStep([
      createEntry('Tea', 'like', { photoPath: 'photos/entry-tea.jpg' }),
    ]);
    await pressButtons('Save to Photos');
  });

  it('is 1,080 device pixels wide', () => {
    expect(getStage()).toHaveStyle({ width: 1_080 / PixelRatio.get() });
  });

  it('ignores the system font scale', () => {
    const texts = within(getStage()).getAllByText(/./, { includeHiddenElements: true });

    expect(texts.filter((text) => text.props.allowFontScaling !== false)).toEqual([]);
  });

  it('waits for the replacement of a photo that fails to load', async () => {
    const [photo, logo] = getStageImages();

    act(() => [logo.props.onLoad(), photo.props.onError()]);
    await settleApp();
    expect(device.savedImages).toHaveLength(0);
    await finishCaptures();

    expect(device.savedImages).toHaveLength(1);
  });

  it('fails with a message when a picture never loads', async () => {
    await advanceTime(30_000);

    expect(screen.getByText(/image couldn't be made/)).toBeOnTheScreen();
  });

  it('saves nothing after Cancel', async () => {
    await pressButtons('Cancel');
    await finishCaptures();

    expect(device.savedImages).toEqual([]);
  });
});

describe('without the Photos permission', () => {
  it('offers to open Settings', async () => {
    const device = await openImageStep(undefined, { arePermissionsDenied: true });

    await pressButtons('Save to Photos', 'Open Settings');

    expect(device.settingsOpenCount).toBe(1);
  });

  it('still shares', async () => {
    const device = await openImageStep(undefined, { arePermissionsDenied: true });

    await pressButtons('Share');
    await finishCaptures();

    expect(device.sharedFiles).toHaveLength(1);
  });
});

describe('a long selection', () => {
  it('saves the newest 300 entries, each once, after the owner agrees', async () => {
    const entries = createEntries(301);
    const device = await openImageStep(entries);

    await pressButtons('Use the newest 300');
    const images = await saveImages(device);

    expect(images.join().match(/Item \d+/g)).toEqual(
      entries.slice(0, 300).map(({ nameEn }) => nameEn),
    );
  });

  it('offers to go back and pick', async () => {
    await openImageStep(createEntries(301));

    await pressButtons('Go back and pick');

    expect(screen.getByText('301 of 301 selected')).toBeOnTheScreen();
  });

  it('gives each numbered slice its own Share button', async () => {
    const device = await openImageStep(createEntries(100));
    await pressButtons('Share');
    await finishCaptures();

    await pressButtons('Share part 2 of 2');

    expect(device.sharedFiles).toMatchObject([
      { text: expect.stringContaining('Tastecat · 2 of 2') },
    ]);
  });
});
