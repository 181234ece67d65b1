import { useAppContext } from '../context/AppContext';
import type { ParsedCatalogFile } from '../domain/parseCatalogFile';
import { importItems, readCatalogFile } from '../services/transfer/importItems';
import { formatCount } from '../utils/format';
import { notifySuccess, notifyWriteFailure } from '../utils/notifications';
import {
  REJECTION_MESSAGES,
  REJECTION_TITLE,
  createImportPrompt,
  createReplacePrompt,
  describeOmissions,
} from './importMessages';
import { useDialogs } from './useDialogs';

/** Returns the import flow. It reports every failure itself and resolves to whether it imported. */
export function useImportFile() {
  const { services, friendsStore } = useAppContext();
  const { requestConfirmation, runWithProgress, showMessage } = useDialogs();

  async function readFile(uri: string): Promise<ParsedCatalogFile | null> {
    const result = await runWithProgress({ title: 'Reading the file', isCancellable: false }, () =>
      readCatalogFile(services, uri).catch(
        () => ({ isAccepted: false, cause: 'inaccessible' }) as const,
      ),
    );
    if (result.isAccepted) return result;
    const message = REJECTION_MESSAGES[result.cause];
    await showMessage({ illustration: 'error', title: REJECTION_TITLE, message });
    return null;
  }

  /** Resolves to the number of unreadable photos, or to null when nothing was stored. */
  function storeFile({ file }: ParsedCatalogFile): Promise<number | null> {
    return runWithProgress({ title: 'Importing', isCancellable: true }, async (task) => {
      try {
        const imported = await importItems(services, file.items, task);
        if (!imported) return null;
        const isSaved = await friendsStore.getState().importFriend(file, imported.items);
        return isSaved ? imported.unreadablePhotoCount : null;
      } catch {
        notifyWriteFailure();
        return null;
      }
    });
  }

  return async function importFile(uri: string, origin: 'picker' | 'otherApp'): Promise<boolean> {
    const parsed = await readFile(uri);
    if (!parsed) return false;
    const { file, skippedItemCount, droppedPhotoCount } = parsed;

    const existing = friendsStore
      .getState()
      .friends.find(({ record }) => record.exportId === file.exportId)?.record;
    if (existing || origin === 'otherApp') {
      const prompt = existing ? createReplacePrompt(file, existing) : createImportPrompt(file);
      if (!(await requestConfirmation(prompt))) return false;
    }

    const unreadablePhotoCount = await storeFile(parsed);
    if (unreadablePhotoCount === null) return false;

    const label = existing?.label ?? file.ownerLabel;
    const title = `Imported ${formatCount(file.items.length, 'item')} from ${label}`;
    const message = describeOmissions(skippedItemCount, droppedPhotoCount + unreadablePhotoCount);
    if (message === '') notifySuccess(title);
    else await showMessage({ illustration: 'incomingFile', title, message });
    return true;
  };
}
