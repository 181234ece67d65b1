const { version } = require('./package.json');

const APPLICATION_ID = 'app.tastecat';
const CATALOG_TYPE_IDENTIFIER = 'app.tastecat.catalog';
const CATALOG_MIME_TYPE = 'application/vnd.tastecat+json';
const PHOTOS_PERMISSION = 'Tastecat uses the photo you choose for an entry or a share background.';

const ios = {
  bundleIdentifier: APPLICATION_ID,
  buildNumber: '1',
  supportsTablet: true,
  config: { usesNonExemptEncryption: false },
  infoPlist: {
    // An opened file arrives as a copy in Documents/Inbox.
    LSSupportsOpeningDocumentsInPlace: false,
    UTExportedTypeDeclarations: [
      {
        UTTypeIdentifier: CATALOG_TYPE_IDENTIFIER,
        UTTypeDescription: 'Tastecat catalog',
        // Not public.json, which Files and chat apps preview as text instead of opening.
        UTTypeConformsTo: ['public.data', 'public.content'],
        UTTypeTagSpecification: {
          'public.filename-extension': ['tastecat'],
          'public.mime-type': [CATALOG_MIME_TYPE],
        },
      },
    ],
    CFBundleDocumentTypes: [
      {
        CFBundleTypeName: 'Tastecat catalog',
        CFBundleTypeRole: 'Viewer',
        LSHandlerRank: 'Owner',
        LSItemContentTypes: [CATALOG_TYPE_IDENTIFIER],
      },
    ],
  },
};

const android = {
  package: APPLICATION_ID,
  versionCode: 1,
  allowBackup: false,
  adaptiveIcon: {
    foregroundImage: './src/assets/adaptive-icon.png',
    monochromeImage: './src/assets/adaptive-icon-monochrome.png',
    backgroundColor: '#44A27B',
  },
  // The system photo picker needs no read permission, and Google Play rejects unused ones.
  blockedPermissions: [
    'READ_EXTERNAL_STORAGE',
    'READ_MEDIA_AUDIO',
    'READ_MEDIA_IMAGES',
    'READ_MEDIA_VIDEO',
    'READ_MEDIA_VISUAL_USER_SELECTED',
    'SYSTEM_ALERT_WINDOW',
  ].map((name) => `android.permission.${name}`),
  // A content URI often has no extension, so the filter matches on MIME type alone.
  intentFilters: [
    {
      action: 'VIEW',
      category: ['DEFAULT'],
      data: ['application/octet-stream', 'application/json', CATALOG_MIME_TYPE].map((mimeType) => ({
        scheme: 'content',
        mimeType,
      })),
    },
  ],
};

const plugins = [
  // Built with Xcode 27, an app without the scene life cycle crashes at launch.
  ['expo-build-properties', { ios: { enableSceneSupport: true } }],
  [
    'expo-splash-screen',
    {
      image: './src/assets/logo.png',
      imageWidth: 128,
      backgroundColor: '#F6FBE8',
      dark: { image: './src/assets/logo.png', backgroundColor: '#10160F' },
    },
  ],
  [
    'expo-image-picker',
    {
      cameraPermission: 'Tastecat uses the camera to take a photo for an entry.',
      photosPermission: PHOTOS_PERMISSION,
      microphonePermission: false,
    },
  ],
  [
    'expo-media-library',
    {
      photosPermission: PHOTOS_PERMISSION,
      savePhotosPermission: 'Tastecat saves the long image you made to your photos.',
      granularPermissions: [],
    },
  ],
  ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
  'expo-iap',
  './plugins/withAsyncStorageSize',
  './plugins/withBackupExclusion',
];

module.exports = {
  name: 'Tastecat',
  slug: 'tastecat',
  scheme: 'tastecat',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './src/assets/icon.png',
  ios,
  android,
  plugins,
};
