import { screen } from '@testing-library/react-native';

import { createDevice, createEntry } from '../../../tests/helpers/factories';
import {
  getControl,
  getRowNames,
  launchApp,
  pressButtons,
  restartApp,
} from '../../../tests/helpers/renderApp';
import { createTestServices, findStoredEntry } from '../../../tests/helpers/testDevice';

const PHOTO_PATH = 'photos/entry-tea.jpg';
let device;
let services;

beforeEach(() => {
  device = createDevice({ entries: [createEntry('Tea', 'like', { photoPath: PHOTO_PATH })] });
  services = createTestServices(device);
});

it('shows a loading state while storage is read', async () => {
  services.storage.getAllKeys = () => new Promise(() => {});

  await launchApp(device, services);

  expect(screen.getByLabelText('Opening your catalog')).toBeOnTheScreen();
});

it('does not wait for pendingCheck', async () => {
  services.purchases.pendingCheck = () => new Promise(() => {});

  await launchApp(device, services);

  expect(getRowNames()).toEqual(['Tea']);
});

it('shows an error for a failed read and loads on Retry', async () => {
  jest.spyOn(services.storage, 'multiGet').mockRejectedValueOnce(new Error('I/O error'));
  await launchApp(device, services);
  expect(screen.getByText("Your catalog couldn't be opened")).toBeOnTheScreen();

  await pressButtons('Retry');

  expect(getRowNames()).toEqual(['Tea']);
});

it('reports a corrupt record and shows the rest', async () => {
  device.records.set('entry:corrupt', '{"id"');

  await launchApp(device);

  expect(screen.getByText(/1 saved record couldn't be read/)).toBeOnTheScreen();
  expect(getRowNames()).toEqual(['Tea']);
});

it('asks for an update and changes nothing under a newer storageVersion', async () => {
  device.records.set('appState', '{"storageVersion":2}');
  const recordsBefore = new Map(device.records);

  await launchApp(device);

  expect(screen.getByText('Update Tastecat')).toBeOnTheScreen();
  expect(device.records).toEqual(recordsBefore);
});

it('finds photos after the documents directory has moved', async () => {
  device.documentsUri = 'file:///container-2/Documents/';

  await launchApp(device);

  expect(screen.getByLabelText('Photo of Tea').props.source).toEqual([
    { uri: `file:///container-2/Documents/${PHOTO_PATH}` },
  ]);
});

describe('when storage is empty although photos exist', () => {
  beforeEach(async () => {
    device.records.clear();
    await launchApp(device);
  });

  it('writes and deletes nothing', async () => {
    await restartApp(device);

    expect(screen.getByText("Your catalog couldn't be found")).toBeOnTheScreen();
    expect([device.records.size, device.photos.size]).toEqual([0, 1]);
  });

  it('keeps each photo as a private entry after starting over', async () => {
    await pressButtons('Start over with my photos');

    await restartApp(device);

    const { photoPath, isPrivate } = findStoredEntry(device, 'Recovered photo 1');
    expect([device.photos.has(photoPath), isPrivate]).toEqual([true, true]);
  });
});

it('recovers from a render error on Retry', async () => {
  console.error.mockImplementation(() => {});
  const getUri = jest.spyOn(services.photoFiles, 'getUri').mockImplementation(() => {
    throw new Error('render failure');
  });
  await launchApp(device, services);
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  getUri.mockRestore();
  console.error.mockClear();

  await pressButtons('Retry');

  expect(getControl(/^Tea/)).toBeOnTheScreen();
});
