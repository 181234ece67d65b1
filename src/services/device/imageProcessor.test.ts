import { ImageManipulator } from 'expo-image-manipulator';

import { imageProcessor } from './imageProcessor';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const SQUARE_OPTIONS = { maxSizePx: 1_080, isSquare: true, quality: 0.85 };

/** Like the native module, this enlarges or distorts on request and decodes on the first render. */
function mockSource(sourceSize, { saveError } = {}) {
  const native = { liveObjectCount: 1, size: sourceSize };
  const release = () => (native.liveObjectCount -= 1);
  const context = {
    release,
    crop(region) {
      native.region = region;
      return context;
    },
    resize(size) {
      native.size = size;
      return context;
    },
    async renderAsync() {
      if (!sourceSize) throw new Error('Could not load the image');
      native.liveObjectCount += 1;
      const saveAsync = async (options) => {
        if (saveError) throw saveError;
        native.saveOptions = options;
        return { uri: 'file:///cache/result.jpg' };
      };
      return { ...native.size, release, saveAsync };
    },
  };
  ImageManipulator.manipulate.mockReturnValue(context);
  return native;
}

it('crops the center square of an uncropped photo and shrinks it', async () => {
  const native = mockSource({ width: 4_001, height: 3_000 });

  await imageProcessor.convertToJpeg('file:///photo', SQUARE_OPTIONS);

  expect(native).toMatchObject({
    region: { originX: 500, originY: 0, width: 3_000, height: 3_000 },
    size: { width: 1_080, height: 1_080 },
  });
});

it('re-encodes a small photo without enlarging it', async () => {
  const native = mockSource({ width: 300, height: 300 });

  await imageProcessor.convertToJpeg('file:///photo', SQUARE_OPTIONS);

  expect(native).toMatchObject({
    size: { width: 300, height: 300 },
    saveOptions: { format: 'jpeg', compress: 0.85 },
  });
});

it('keeps the aspect ratio of a background', async () => {
  const native = mockSource({ width: 2_000, height: 4_000 });

  await imageProcessor.convertToJpeg('file:///photo', { ...SQUARE_OPTIONS, isSquare: false });

  expect(native.size).toEqual({ width: 540, height: 1_080 });
});

it('returns null for an undecodable source', async () => {
  mockSource(null);

  expect(await imageProcessor.convertToJpeg('file:///text', SQUARE_OPTIONS)).toBeNull();
});

it('rejects and releases every native object when the save fails', async () => {
  const native = mockSource({ width: 10, height: 10 }, { saveError: new Error('disk full') });

  await expect(imageProcessor.convertToJpeg('file:///photo', SQUARE_OPTIONS)).rejects.toThrow(
    'disk full',
  );

  expect(native.liveObjectCount).toBe(0);
});
