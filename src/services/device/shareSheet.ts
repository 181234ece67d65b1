import { shareAsync, type SharingOptions } from 'expo-sharing';

import type { ShareSheet } from '../types';

const OPTIONS_BY_FILE_KIND: Record<'image' | 'catalog', SharingOptions> = {
  image: { mimeType: 'image/jpeg', UTI: 'public.jpeg' },
  // Android chat apps accept octet-stream as an attachment and hide from unknown types.
  catalog: { mimeType: 'application/octet-stream', UTI: 'app.tastecat.catalog' },
};

export function createShareSheet(): ShareSheet {
  let isOpen = false;
  return {
    async shareFile(uri, fileKind) {
      // Android rejects a call while another sheet is open.
      if (isOpen) return;
      isOpen = true;
      try {
        await shareAsync(uri, OPTIONS_BY_FILE_KIND[fileKind]);
      } finally {
        isOpen = false;
      }
    },
  };
}
