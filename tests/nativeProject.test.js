const { execFileSync } = require('node:child_process');
const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');

const repositoryRoot = path.resolve(__dirname, '..');
let projectDirectory;

const readProjectFile = (name) => fs.readFileSync(path.join(projectDirectory, name), 'utf8');
const readManifest = () => readProjectFile('android/app/src/main/AndroidManifest.xml');
const readInfoPlist = () => readProjectFile('ios/Tastecat/Info.plist').replace(/>\s+</g, '><');

beforeAll(() => {
  projectDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'tastecat-prebuild-'));
  for (const name of ['app.config.js', 'package.json', 'plugins', 'src/assets']) {
    fs.cpSync(path.join(repositoryRoot, name), path.join(projectDirectory, name), {
      recursive: true,
    });
  }
  fs.symlinkSync(
    path.join(repositoryRoot, 'node_modules'),
    path.join(projectDirectory, 'node_modules'),
  );
  execFileSync(process.execPath, ['node_modules/expo/bin/cli', 'prebuild', '--no-install'], {
    cwd: projectDirectory,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: 'pipe',
  });
});

afterAll(() => fs.rmSync(projectDirectory, { recursive: true }));

describe('Android', () => {
  function listPermissions(isRemoved) {
    return readManifest()
      .match(/<uses-permission[^>]*>/g)
      .filter((element) => element.includes('tools:node="remove"') === isRemoved)
      .map((element) => element.match(/\.(\w+)"/)[1])
      .sort();
  }

  it('requests only the permissions that a feature needs', () => {
    expect(listPermissions(false)).toEqual([
      'BILLING',
      'INTERNET',
      'VIBRATE',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  it('removes the permissions that libraries would merge in', () => {
    expect(listPermissions(true)).toEqual([
      'READ_EXTERNAL_STORAGE',
      'READ_MEDIA_AUDIO',
      'READ_MEDIA_IMAGES',
      'READ_MEDIA_VIDEO',
      'READ_MEDIA_VISUAL_USER_SELECTED',
      'RECORD_AUDIO',
      'SYSTEM_ALERT_WINDOW',
    ]);
  });

  it('turns off backups', () => {
    expect(readManifest()).toContain('android:allowBackup="false"');
  });

  it.each(['application/octet-stream', 'application/json', 'application/vnd.tastecat+json'])(
    'opens content of type %s',
    (mimeType) => {
      expect(readManifest()).toContain(
        `<data android:scheme="content" android:mimeType="${mimeType}"/>`,
      );
    },
  );

  it('raises the AsyncStorage limit to 128 MB', () => {
    expect(readProjectFile('android/gradle.properties')).toMatch(
      /^AsyncStorage_db_size_in_MB=128$/m,
    );
  });

  it('has an adaptive icon with a monochrome layer', () => {
    expect(readProjectFile('android/app/src/main/res/mipmap-anydpi-v26/ic_launcher.xml')).toContain(
      '<monochrome',
    );
  });
});

describe('iOS', () => {
  it('adopts the scene life cycle', () => {
    expect(readInfoPlist()).toMatch(/UIApplicationSceneManifest.*ExpoAppSceneDelegate/s);
  });

  it.each([
    'NSCameraUsageDescription',
    'NSPhotoLibraryUsageDescription',
    'NSPhotoLibraryAddUsageDescription',
  ])('has its own text for %s', (key) => {
    expect(readInfoPlist()).toContain(`<key>${key}</key><string>Tastecat `);
  });

  it('asks for neither the microphone nor Face ID', () => {
    expect(readInfoPlist()).not.toMatch(/NSMicrophoneUsageDescription|NSFaceIDUsageDescription/);
  });

  it.each([
    '<key>public.filename-extension</key><array><string>tastecat</string>',
    '<key>LSItemContentTypes</key><array><string>app.tastecat.catalog</string>',
    '<key>LSSupportsOpeningDocumentsInPlace</key><false/>',
  ])('declares the catalog file with %s', (expectedMarkup) => {
    expect(readInfoPlist()).toContain(expectedMarkup);
  });

  it('excludes the photo directory from backups before launch finishes', () => {
    expect(readProjectFile('ios/Tastecat/AppDelegate.swift')).toMatch(
      /"photos".*isExcludedFromBackup = true.*return super\.application\(application, didFinish/s,
    );
  });
});
