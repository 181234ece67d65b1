import { screen } from '@testing-library/react-native';

import { createDevice, createEntry } from '../../../tests/helpers/factories';
import { createPhotoBytes } from '../../../tests/helpers/inMemoryFiles';
import { launchApp, pressButtons, restartApp, typeText } from '../../../tests/helpers/renderApp';
import { findStoredEntry } from '../../../tests/helpers/testDevice';

const NEW_PHOTO = createPhotoBytes('new');
const OLD_PATH = 'photos/entry-old.jpg';

async function openNewForm(fields = {}) {
  const device = createDevice({ pickedPhoto: NEW_PHOTO, ...fields });
  const services = await launchApp(device);
  await pressButtons('Add entry');
  await typeText('English name', 'Durian');
  return { device, services };
}

async function openEditForm() {
  const entries = [createEntry('Sushi', 'like', { photoPath: OLD_PATH })];
  const device = createDevice({ entries, pickedPhoto: NEW_PHOTO });
  await launchApp(device);
  await pressButtons(/^Sushi/, 'Edit');
  return device;
}

it.each(['Take photo', 'Choose photo'])('stores a square 1,080 px JPEG from %j', async (label) => {
  const { device } = await openNewForm();

  await pressButtons(label, 'Save');

  expect(device.photos.get(findStoredEntry(device, 'Durian').photoPath)).toEqual(NEW_PHOTO);
  expect(device.conversions).toMatchObject([{ maxSizePx: 1_080, isSquare: true }]);
});

it('leaves no draft and no original photo after a save', async () => {
  const { device } = await openNewForm();

  await pressButtons('Take photo', 'Save');

  expect([device.records.has('entryDraft'), device.cache.size]).toEqual([false, 0]);
});

it('shows a notice and still saves when the permission is denied', async () => {
  const { device } = await openNewForm({ arePermissionsDenied: true });

  await pressButtons('Take photo');
  expect(screen.getByText(/isn't allowed to use the camera/)).toBeOnTheScreen();
  await pressButtons('Save');

  expect(findStoredEntry(device, 'Durian')).not.toHaveProperty('photoPath');
});

it('says when the picked photo is unreadable', async () => {
  await openNewForm({ pickedPhoto: 'not an image' });

  await pressButtons('Choose photo');

  expect(screen.getByText(/photo couldn't be read/)).toBeOnTheScreen();
});

it('recovers the form and the photo after the activity is killed during the camera', async () => {
  const { device, services } = await openNewForm();
  jest.spyOn(services.photoPicker, 'takePhoto').mockReturnValue(new Promise(() => {}));
  await pressButtons('Take photo');
  device.pendingPhoto = NEW_PHOTO;

  await restartApp(device);
  await pressButtons('Save');

  expect(device.photos.get(findStoredEntry(device, 'Durian').photoPath)).toEqual(NEW_PHOTO);
});

it('deletes the old photo once its replacement is saved', async () => {
  const device = await openEditForm();

  await pressButtons('Choose photo', 'Save');

  expect([...device.photos.values()]).toEqual([NEW_PHOTO]);
});

it('keeps only the old photo when the replacement is discarded', async () => {
  const device = await openEditForm();

  await pressButtons('Choose photo', 'Close', 'Discard');

  expect([...device.photos.keys()]).toEqual([OLD_PATH]);
});

it('deletes a removed photo on save', async () => {
  const device = await openEditForm();

  await pressButtons('Remove photo', 'Save');

  expect([findStoredEntry(device, 'Sushi').photoPath, device.photos.size]).toEqual([undefined, 0]);
});
