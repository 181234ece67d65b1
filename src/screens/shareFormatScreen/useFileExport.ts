import { useAppContext } from '../../context/AppContext';
import { MAX_EXPORT_BYTE_COUNT } from '../../domain/catalogFile';
import { useDialogs } from '../../hooks/useDialogs';
import { useExclusiveMutation } from '../../hooks/useExclusiveMutation';
import {
  exportCatalogFile,
  type ExportRequest,
  type ExportResult,
} from '../../services/transfer/exportCatalogFile';
import { formatCount } from '../../utils/format';
import { notifyFailure } from '../../utils/notifications';

interface FileExportOptions extends Pick<ExportRequest, 'selectedEntryIds' | 'includesPhotos'> {
  ownerLabel: string;
}

/** Writes the catalog file and opens the share sheet. */
export function useFileExport() {
  const { services, appStateStore, catalogStore, purchaseStore } = useAppContext();
  const { requestConfirmation, runWithProgress } = useDialogs();

  async function writeFile(request: Omit<ExportRequest, 'entries'>): Promise<ExportResult> {
    const result = await runWithProgress(
      { title: 'Making your file', isCancellable: true },
      (task) =>
        exportCatalogFile(
          services,
          { ...request, entries: catalogStore.getState().catalog.items },
          task,
        ),
    );
    if (result.status !== 'tooLarge') return result;
    const shouldOmitPhotos = await requestConfirmation({
      illustration: 'confirmation',
      title: 'Too large with photos',
      message: `A catalog file holds up to ${MAX_EXPORT_BYTE_COUNT / 1e6} MB. Leave the photos out, or pick fewer entries.`,
      confirmLabel: 'Export without photos',
    });
    return shouldOmitPhotos ? writeFile({ ...request, includesPhotos: false }) : result;
  }

  return useExclusiveMutation(async ({ ownerLabel, ...selection }: FileExportOptions) => {
    if (!purchaseStore.getState().purchase) throw new Error('Export requires a purchase record');
    const { appState, updateAppState } = appStateStore.getState();
    // The id is stored before a file carries it, so that every later file replaces this one.
    const exportId = appState.exportId ?? services.system.createUuid();
    if (!(await updateAppState({ exportId, ownerLabel }))) return;

    const header = { exportId, ownerLabel, exportedAt: new Date().toISOString() };
    const result = await writeFile({ header, ...selection });
    if (result.status !== 'written') return;
    await services.shareSheet.shareFile(result.uri, 'catalog');
    if (result.missingPhotoCount > 0) {
      const countText = formatCount(result.missingPhotoCount, 'photo');
      notifyFailure(`The file leaves out ${countText} that couldn't be read.`);
    }
  }, "The file couldn't be exported. Check your free space and try again.");
}
