import { useEffect, useEffectEvent } from 'react';

import { useServices } from '../context/AppContext';
import { useImportFile } from './useImportFile';

/** Imports the files that other apps open with this one, one after another. */
export function useIncomingFiles(onImported: () => void): void {
  const { documents } = useServices();
  const importFile = useImportFile();

  const handleFile = useEffectEvent(async (uri: string) => {
    if (await importFile(uri, 'otherApp')) onImported();
  });

  useEffect(() => {
    let lastImport = Promise.resolve();
    return documents.subscribeToIncoming((uri) => {
      lastImport = lastImport.then(() => handleFile(uri));
    });
  }, [documents]);
}
