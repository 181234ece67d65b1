/* eslint-disable @typescript-eslint/no-require-imports -- Each root's imports throw on the other platform. */
import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

registerRootComponent(
  Platform.OS === 'web'
    ? (require('./browser/BrowserRoot') as typeof import('./browser/BrowserRoot')).BrowserRoot
    : (require('./PhoneRoot') as typeof import('./PhoneRoot')).PhoneRoot,
);
