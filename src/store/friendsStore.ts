import { createStore } from 'zustand/vanilla';

import type { CatalogFileHeader } from '../domain/catalogFile';
import type { Compatibility } from '../domain/compatibility';
import { getPhotoPaths, type Verdict } from '../domain/entry';
import {
  carryOverRatings,
  createFriend,
  type Friend,
  type FriendRecord,
  type ImportedItem,
} from '../domain/friend';
import { compareText } from '../domain/text';
import { discardPhotos } from '../services/storage/photos';
import { createOptimisticCommit, skipTransition } from './optimisticState';
import type { StoreDependencies } from './storeDependencies';

/** Each action resolves to false when its write failed and the change was rolled back. */
export interface FriendsState {
  /** Latest import first. */
  friends: readonly Friend[];
  /** Replaces the friend with the same `exportId`, if any. The items' photos must be stored. */
  importFriend(header: CatalogFileHeader, items: readonly ImportedItem[]): Promise<boolean>;
  rateItem(friendId: string, itemId: string, verdict: Verdict): Promise<boolean>;
  renameFriend(friendId: string, label: string): Promise<boolean>;
  recordComparison(friendId: string, compatibility: Compatibility): Promise<boolean>;
  deleteFriend(friendId: string): Promise<boolean>;
}

export function createFriendsStore(
  { services, repository, writeQueue }: StoreDependencies,
  storedFriends: readonly Friend[],
) {
  return createStore<FriendsState>()((set) => {
    const initialFriends: readonly Friend[] = [...storedFriends].sort((first, second) =>
      compareText(second.record.importedAt, first.record.importedAt),
    );
    const commitMutation = createOptimisticCommit(initialFriends, writeQueue, (friends) =>
      set({ friends }),
    );

    async function discardImport(friend: Friend): Promise<void> {
      await repository.discardFriendItems(friend.record.importId);
      await discardPhotos(services, getPhotoPaths(friend.items));
    }

    function updateRecord(
      friendId: string,
      getFields: (record: FriendRecord) => Partial<FriendRecord>,
    ): Promise<boolean> {
      return commitMutation((friends) => {
        const friend = friends.find(({ record }) => record.id === friendId);
        if (!friend) return skipTransition(friends);
        const record = { ...friend.record, ...getFields(friend.record) };
        return {
          state: friends.map((other) => (other === friend ? { ...friend, record } : other)),
          persist: () => repository.writeFriend(record),
        };
      });
    }

    return {
      friends: initialFriends,

      async importFriend({ exportId, ownerLabel, exportedAt }, items) {
        const record: FriendRecord = {
          id: services.system.createUuid(),
          label: ownerLabel,
          exportId,
          exportedAt,
          importId: services.system.createUuid(),
          importedAt: new Date().toISOString(),
          itemCount: items.length,
          myVerdicts: {},
        };
        const incoming = createFriend(record, items);
        const areItemsSaved = await writeQueue.enqueueWrite(() =>
          repository.writeFriendItems(record.importId, items),
        );
        if (!areItemsSaved) {
          await discardImport(incoming);
          return false;
        }
        // If this write fails, the next launch removes the items and photos. Removing them now is
        // unsafe: iOS keeps a rejected value in memory and can persist it with the next write.
        return commitMutation((friends) => {
          const previous = friends.find((friend) => friend.record.exportId === exportId);
          const friend = previous ? carryOverRatings(previous, incoming) : incoming;
          return {
            state: [friend, ...friends.filter((other) => other !== previous)],
            async persist() {
              await repository.writeFriend(friend.record);
              if (previous) await discardImport(previous);
            },
          };
        });
      },

      rateItem: (friendId, itemId, verdict) =>
        updateRecord(friendId, (record) => {
          const myVerdicts = { ...record.myVerdicts };
          if (verdict === 'unrated') delete myVerdicts[itemId];
          else myVerdicts[itemId] = verdict;
          return { myVerdicts };
        }),

      renameFriend: (friendId, label) => updateRecord(friendId, () => ({ label })),

      recordComparison: (friendId, { score, comparableCount }) =>
        updateRecord(friendId, () => ({
          lastScore: score ?? undefined,
          lastComparableCount: comparableCount,
        })),

      deleteFriend: (friendId) =>
        commitMutation((friends) => {
          const friend = friends.find(({ record }) => record.id === friendId);
          if (!friend) return skipTransition(friends);
          return {
            state: friends.filter((other) => other !== friend),
            async persist() {
              await repository.removeFriend(friendId);
              await discardImport(friend);
            },
          };
        }),
    };
  });
}
