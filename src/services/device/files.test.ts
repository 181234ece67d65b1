import { Platform } from 'react-native';
import { captureRef, releaseCapture } from 'react-native-view-shot';

import {
  addFile,
  CACHE_URI,
  DOCUMENTS_URI,
  File,
  files,
  resetFileSystem,
} from '../../../tests/helpers/mockFileSystem';
import { readCatalogFile } from '../transfer/importItems';
import { photoFiles } from './photoFiles';
import { temporaryFiles } from './temporaryFiles';
import { viewCapture } from './viewCapture';

jest.mock('expo-file-system', () => require('../../../tests/helpers/mockFileSystem'));
jest.mock('expo-crypto', () => require('node:crypto'));
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn(), releaseCapture: jest.fn() }));

beforeEach(resetFileSystem);

describe('photoFiles', () => {
  it('lists nothing before the photo directory exists', async () => {
    expect(await photoFiles.listPaths()).toEqual([]);
  });

  it('lists copied photos by their relative paths', async () => {
    const uri = addFile(`${CACHE_URI}source.jpg`, 'photo');

    await photoFiles.copyFrom(uri, 'photos/a.jpg');
    await photoFiles.copyFrom(uri, 'photos/b.jpg');

    expect(await photoFiles.listPaths()).toEqual(['photos/a.jpg', 'photos/b.jpg']);
  });

  it('resolves a path against the current documents directory', () => {
    expect(photoFiles.getUri('photos/a.jpg')).toBe(`${DOCUMENTS_URI}photos/a.jpg`);
  });

  it('rejects when the asynchronous copy fails', async () => {
    await expect(photoFiles.copyFrom(`${CACHE_URI}purged.jpg`, 'photos/a.jpg')).rejects.toThrow(
      'does not exist',
    );
  });

  it('removes an absent photo without an error', async () => {
    await expect(photoFiles.remove('photos/absent.jpg')).resolves.toBeUndefined();
  });
});

describe('consumeDocument', () => {
  it.each([
    `${CACHE_URI}DocumentPicker/picked`,
    `${DOCUMENTS_URI}Inbox/Mika.tastecat`,
    'file:///private/var/app/Documents/Inbox/Mika.tastecat',
  ])('reads and then deletes %s', async (uri) => {
    const result = await temporaryFiles.consumeDocument(addFile(uri, '寿司'), 100);

    expect([result, files.size]).toEqual([{ status: 'read', text: '寿司' }, 0]);
  });

  it.each(['content://chat/7', 'file:///storage/Download/Mika.tastecat'])(
    'leaves %s in place',
    async (uri) => {
      await temporaryFiles.consumeDocument(addFile(uri, '{}'), 100);

      expect([...files.keys()]).toEqual([uri]);
    },
  );

  it.each(['content://chat/7', `${CACHE_URI}picked`])(
    'refuses an oversized %s without decoding it',
    async (uri) => {
      const readText = jest.spyOn(File.prototype, 'text').mockClear();

      const result = await temporaryFiles.consumeDocument(addFile(uri, '12345'), 4);

      expect(result).toEqual({ status: 'tooLarge' });
      expect(readText).not.toHaveBeenCalled();
    },
  );

  it('leads to "notUtf8" whether the platform throws or substitutes', async () => {
    const uri = addFile('content://chat/7', Buffer.from('{"ownerLabel":"Zoë"}', 'latin1'));

    expect((await readCatalogFile({ temporaryFiles }, uri)).cause).toBe('notUtf8');
  });

  it('rejects when the other app has revoked access', async () => {
    await expect(temporaryFiles.consumeDocument('content://chat/expired', 100)).rejects.toThrow(
      'does not exist',
    );
  });
});

describe('temporaryFiles', () => {
  const pendingCameraUri = `${CACHE_URI}ImagePicker/camera.jpg`;

  it('overwrites an earlier export of the same name', async () => {
    await temporaryFiles.write('阿杰 1.tastecat', 'old');

    const uri = await temporaryFiles.write('阿杰 1.tastecat', 'new');

    expect(String(await temporaryFiles.readBytes(uri))).toBe('new');
  });

  it('never removes a stored photo', async () => {
    await temporaryFiles.remove(addFile(`${DOCUMENTS_URI}photos/a.jpg`, 'photo'));

    expect(files.size).toBe(1);
  });

  it('removes exports at launch and keeps a pending camera result', async () => {
    await temporaryFiles.write('Lin.tastecat', '{}');
    addFile(pendingCameraUri, 'photo');

    await temporaryFiles.removeStaleFiles();

    expect([...files.keys()]).toEqual([pendingCameraUri]);
  });

  it("clears every user file and none of the system's", async () => {
    const systemUri = addFile(`${CACHE_URI}Snapshots/scene.ktx`, '');
    await temporaryFiles.write('Lin.tastecat', '{}');
    [pendingCameraUri, `${CACHE_URI}picked.HEIC`, `${DOCUMENTS_URI}Inbox/a`].forEach((uri) =>
      addFile(uri, ''),
    );

    await temporaryFiles.clear();

    expect([...files.keys()]).toEqual([systemUri]);
  });
});

describe('viewCapture', () => {
  const capturePath = Platform.OS === 'ios' ? '/tmp/shot.jpg' : 'file:///tmp/shot.jpg';

  beforeEach(() => {
    addFile('file:///tmp/shot.jpg', 'image');
    captureRef.mockResolvedValue(capturePath);
  });

  it("returns a file:// URI in the app's cache", async () => {
    expect(await viewCapture.captureView({})).toMatch(
      /^file:\/\/\/var\/app\/Caches\/tastecat\/.*\.jpg$/,
    );
  });

  it('releases the native capture by its original path', async () => {
    await viewCapture.captureView({});

    expect(releaseCapture).toHaveBeenLastCalledWith(capturePath);
  });

  it('passes no size option', async () => {
    await viewCapture.captureView({});

    expect(Object.keys(captureRef.mock.lastCall[1])).toEqual(['format', 'quality', 'result']);
  });
});
