import type { StorageSnapshot } from '../services/storage/openStorage';
import { createRepository } from '../services/storage/repository';
import type { Services } from '../services/types';
import { createAppStateStore } from './appStateStore';
import { createCatalogQueryStore } from './catalogQueryStore';
import { createCatalogStore } from './catalogStore';
import { createDialogStore } from './dialogStore';
import { createEntryDraftStore } from './entryDraftStore';
import { createFriendsStore } from './friendsStore';
import { createShareDraftStore } from './shareDraftStore';
import { createWriteQueue } from './writeQueue';

export type Stores = ReturnType<typeof createStores>;

/** The stores that "Clear all data" replaces. The purchase store outlives them. */
export function createStores(
  services: Services,
  snapshot: StorageSnapshot,
  onWriteError: (error: unknown) => void,
) {
  const dependencies = {
    services,
    repository: createRepository(services.storage),
    writeQueue: createWriteQueue(onWriteError),
  };
  return {
    appStateStore: createAppStateStore(dependencies, snapshot.appState),
    catalogStore: createCatalogStore(dependencies, snapshot.entries),
    friendsStore: createFriendsStore(dependencies, snapshot.friends),
    entryDraftStore: createEntryDraftStore(dependencies, snapshot.entryDraft),
    catalogQueryStore: createCatalogQueryStore(),
    shareDraftStore: createShareDraftStore(),
    dialogStore: createDialogStore(),
    invalidRecordCount: snapshot.invalidRecordCount,
  };
}
