import { getDocumentAsync } from 'expo-document-picker';
import { Linking } from 'react-native';

import { createDocumentSource } from './documentSource';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

const FILE_URL = 'content://chat/7';
const flushPromises = () => new Promise(setImmediate);

function launchWithUrl(initialUrl) {
  Linking.getInitialURL.mockResolvedValue(initialUrl);
  const source = createDocumentSource();
  const [, handleEvent] = Linking.addEventListener.mock.lastCall;
  const receivedUrls = [];
  return {
    receivedUrls,
    emitUrl: (url) => handleEvent({ url }),
    subscribe: () => source.subscribeToIncoming((url) => receivedUrls.push(url)),
  };
}

it('picks a document of any MIME type', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ uri: 'file:///picked' }] });

  expect(await createDocumentSource().pickDocument()).toBe('file:///picked');
  expect(getDocumentAsync).toHaveBeenLastCalledWith(expect.objectContaining({ type: '*/*' }));
});

it('returns null when the picker is cancelled', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await createDocumentSource().pickDocument()).toBeNull();
});

it('reports the launch file once across subscriptions', async () => {
  const { subscribe, receivedUrls } = launchWithUrl(FILE_URL);

  const unsubscribe = subscribe();
  await flushPromises();
  unsubscribe();
  subscribe();
  await flushPromises();

  expect(receivedUrls).toEqual([FILE_URL]);
});

it('reports the launch file once when it also arrives as an event', async () => {
  const { subscribe, emitUrl, receivedUrls } = launchWithUrl(FILE_URL);

  emitUrl(FILE_URL);
  subscribe();
  await flushPromises();

  expect(receivedUrls).toEqual([FILE_URL]);
});

it('holds a file that arrives while storage loads', () => {
  const { subscribe, emitUrl, receivedUrls } = launchWithUrl(null);

  emitUrl(FILE_URL);
  subscribe();

  expect(receivedUrls).toEqual([FILE_URL]);
});

it('reports a file again when the owner opens it again', () => {
  const { subscribe, emitUrl, receivedUrls } = launchWithUrl(null);
  subscribe();

  emitUrl(FILE_URL);
  emitUrl(FILE_URL);

  expect(receivedUrls).toHaveLength(2);
});

it('ignores a URL that is not a file', async () => {
  const { subscribe, receivedUrls } = launchWithUrl('tastecat://open');

  subscribe();
  await flushPromises();

  expect(receivedUrls).toEqual([]);
});
