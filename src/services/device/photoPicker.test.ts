import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';

import { photoPicker } from './photoPicker';

jest.mock('expo-image-picker', () => ({
  getPendingResultAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));

const PICKED = { canceled: false, assets: [{ uri: 'file:///photo.jpg' }] };
const CANCELLED = { canceled: true, assets: null };
const createError = (code) => Object.assign(new Error(code), { code });

beforeEach(() => {
  jest.clearAllMocks();
  requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
});

it.each([
  [PICKED, { status: 'picked', uri: 'file:///photo.jpg' }],
  [CANCELLED, { status: 'cancelled' }],
])('converts the camera result %j', async (nativeResult, expectedResult) => {
  launchCameraAsync.mockResolvedValue(nativeResult);

  expect(await photoPicker.takePhoto()).toEqual(expectedResult);
});

it('does not launch the camera without the permission', async () => {
  requestCameraPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await photoPicker.takePhoto()).toEqual({ status: 'denied' });
  expect(launchCameraAsync).not.toHaveBeenCalled();
});

it('reports the storage permission that old Android refuses at launch as denied', async () => {
  launchCameraAsync.mockRejectedValue(createError('ERR_USER_REJECTED_PERMISSIONS'));

  expect(await photoPicker.takePhoto()).toEqual({ status: 'denied' });
});

it('passes on any other camera error', async () => {
  launchCameraAsync.mockRejectedValue(createError('ERR_CAMERA_UNAVAILABLE'));

  await expect(photoPicker.takePhoto()).rejects.toThrow('ERR_CAMERA_UNAVAILABLE');
});

it.each([
  [true, { allowsEditing: true, aspect: [1, 1] }],
  [false, {}],
])('opens the library with isSquare %s as %j', async (isSquare, expectedOptions) => {
  launchImageLibraryAsync.mockResolvedValue(PICKED);

  await photoPicker.choosePhoto({ isSquare });

  expect(launchImageLibraryAsync).toHaveBeenCalledWith(expectedOptions);
});

it.each([
  [PICKED, 'file:///photo.jpg'],
  [CANCELLED, null],
  [{ code: 'ERR_FAILED', message: 'failed' }, null],
  [null, null],
])('converts the pending result %j', async (nativeResult, expectedUri) => {
  getPendingResultAsync.mockResolvedValue(nativeResult);

  expect(await photoPicker.getPendingPhotoUri()).toBe(expectedUri);
});
