import { getDocumentAsync } from 'expo-document-picker';
import { Linking } from 'react-native';

import { ignoreFailure } from '../../utils/ignoreFailure';
import type { DocumentSource } from '../types';

const FILE_URL = /^(file|content):\/\//;

export function createDocumentSource(): DocumentSource {
  const seenUrls = new Set<string>();
  const queuedUrls: string[] = [];
  let activeListener: ((uri: string) => void) | null = null;

  function receiveUrl(url: string): void {
    if (!FILE_URL.test(url)) return;
    seenUrls.add(url);
    if (activeListener) activeListener(url);
    else queuedUrls.push(url);
  }

  // getInitialURL returns the same URL on every call, and iOS may also send it as an event.
  async function receiveInitialUrl(): Promise<void> {
    const url = await Linking.getInitialURL();
    if (url !== null && !seenUrls.has(url)) receiveUrl(url);
  }

  // Listening starts at launch: a file can arrive while storage is still loading.
  Linking.addEventListener('url', ({ url }) => receiveUrl(url));

  return {
    async pickDocument() {
      // The picker filters by MIME type only, and chat apps give a .tastecat file any type.
      const result = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
      return result.assets?.[0]?.uri ?? null;
    },

    subscribeToIncoming(listener) {
      activeListener = listener;
      queuedUrls.splice(0).forEach((url) => listener(url));
      void ignoreFailure(receiveInitialUrl());
      return () => {
        activeListener = null;
      };
    },
  };
}
