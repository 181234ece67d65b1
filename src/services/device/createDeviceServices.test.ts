import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import { selectionAsync } from 'expo-haptics';
import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { getItemAsync, setItemAsync } from 'expo-secure-store';
import { shareAsync } from 'expo-sharing';
import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { Platform } from 'react-native';

import { createDeviceServices } from './createDeviceServices';

jest.mock('@react-native-async-storage/async-storage', () => {
  const rejectEmptyList = async (list) => {
    if (list.length === 0) throw new Error('Expected a non-empty array');
  };
  return {
    multiGet: jest.fn(rejectEmptyList),
    multiSet: jest.fn(rejectEmptyList),
    multiRemove: jest.fn(rejectEmptyList),
  };
});
jest.mock('@react-native-community/netinfo', () => ({ configure: jest.fn(), fetch: jest.fn() }));
jest.mock('expo-haptics', () => ({ selectionAsync: jest.fn() }));
jest.mock('expo-media-library', () => ({
  Asset: { create: jest.fn() },
  requestPermissionsAsync: jest.fn(),
}));
jest.mock('expo-secure-store', () => ({ getItemAsync: jest.fn(), setItemAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-splash-screen', () => ({
  hide: jest.fn(),
  preventAutoHideAsync: jest.fn(async () => true),
}));
jest.mock('react-native-view-shot', () => ({}));

let services;

beforeEach(() => {
  jest.clearAllMocks();
  services = createDeviceServices();
});

describe('storage', () => {
  it.each(['multiGet', 'multiSet', 'multiRemove'])(
    'does not pass an empty list to %s',
    async (methodName) => {
      await services.storage[methodName]([]);

      expect(AsyncStorage[methodName]).not.toHaveBeenCalled();
    },
  );

  it('passes on a failed write', async () => {
    AsyncStorage.multiSet.mockRejectedValueOnce(new Error('database or disk is full'));

    await expect(services.storage.multiSet([['key', 'value']])).rejects.toThrow('disk is full');
  });
});

describe('secureStorage', () => {
  it('passes on a failed read', async () => {
    getItemAsync.mockRejectedValue(new Error('Could not decrypt'));

    await expect(services.secureStorage.getItem('purchase')).rejects.toThrow('Could not decrypt');
  });

  it('writes without requiring authentication', async () => {
    await services.secureStorage.setItem('purchase', '{}');

    expect(setItemAsync.mock.calls).toEqual([['purchase', '{}']]);
  });
});

describe('network', () => {
  it('turns off reachability polling before first use', () => {
    expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
  });

  it.each([
    [false, true],
    [true, false],
    [null, false],
  ])('reports isConnected %s as isOffline %s', async (isConnected, isOffline) => {
    NetInfo.fetch.mockResolvedValue({ isConnected, isInternetReachable: false });

    expect(await services.network.isOffline()).toBe(isOffline);
  });
});

describe('shareSheet', () => {
  it('ignores a call while a sheet is open', async () => {
    await Promise.all(
      ['a', 'b'].map((name) => services.shareSheet.shareFile(`file:///${name}`, 'image')),
    );

    expect(shareAsync.mock.calls).toMatchObject([['file:///a', { mimeType: 'image/jpeg' }]]);
  });

  it('opens again after a failure', async () => {
    shareAsync.mockRejectedValueOnce(new Error('No activity'));
    await expect(services.shareSheet.shareFile('file:///a', 'catalog')).rejects.toThrow(
      'No activity',
    );

    await services.shareSheet.shareFile('file:///a', 'catalog');

    expect(shareAsync).toHaveBeenCalledTimes(2);
  });
});

describe('photoLibrary', () => {
  const setVersion = (version) => jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);

  it.each([true, false])('asks for write access only and reports granted %s', async (granted) => {
    setVersion(29);
    requestPermissionsAsync.mockResolvedValue({ granted });

    expect(await services.photoLibrary.requestPermission()).toBe(granted);
    expect(requestPermissionsAsync).toHaveBeenCalledWith(true, []);
  });

  it('needs no permission from Android 11, and always needs one on iOS', async () => {
    setVersion(30);
    requestPermissionsAsync.mockResolvedValue({ granted: false });

    expect(await services.photoLibrary.requestPermission()).toBe(Platform.OS === 'android');
  });

  it('saves through Asset.create', async () => {
    await services.photoLibrary.saveImage('file:///image.jpg');

    expect(Asset.create).toHaveBeenCalledWith('file:///image.jpg');
  });
});

it('handles the rejection of a missing haptic engine', () => {
  const rejection = Promise.reject(new Error('unavailable'));
  const catchRejection = jest.spyOn(rejection, 'catch');
  selectionAsync.mockReturnValue(rejection);

  services.haptics.playSelection();

  expect(catchRejection).toHaveBeenCalled();
});

it('holds the splash screen until the app hides it', () => {
  expect([preventAutoHideAsync, hide].map(({ mock }) => mock.calls.length)).toEqual([1, 0]);

  services.system.hideSplashScreen();

  expect(hide).toHaveBeenCalledTimes(1);
});
