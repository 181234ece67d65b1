import type { Entry, Subject, Verdict } from '../src/domain/entry';
import type { ImportedItem } from '../src/domain/friend';
import { createStarterEntries } from '../src/domain/starterEntries';
import { STORAGE_VERSION } from '../src/services/storage/records';
import { createRepository } from '../src/services/storage/repository';
import type { Services } from '../src/services/types';
import { generateEntries } from './generateEntries';

interface SeedFriend {
  label: string;
  items: ImportedItem[];
  hasCompared: boolean;
}

const DEMO_VERDICTS: Verdict[] = [
  ...(['like', 'dislike', 'like', 'like', 'like', 'like', 'dislike', 'like', 'skip'] as const),
  ...(['like', 'like', 'unrated', 'dislike'] as const),
];

const UNFAMILIAR_SUBJECTS: Subject[] = [
  { nameZh: '榴莲', nameEn: 'Durian', category: 'food' },
  { nameZh: '重庆', nameEn: 'Chongqing', category: 'place' },
  { nameZh: '三体', category: 'other' },
  { nameZh: '湿袜子', nameEn: 'Wet socks', category: 'moment' },
];

/** Agrees with the owner except on every `disagreementInterval`-th subject. */
function createItems(
  subjects: readonly (Subject & { verdict?: Verdict })[],
  disagreementInterval: number,
): ImportedItem[] {
  return subjects.map(({ nameZh, nameEn, category, verdict }, index) => {
    const disagrees = (index + 1) % disagreementInterval === 0;
    const friendVerdict = (verdict === 'dislike') === disagrees ? 'like' : 'dislike';
    return { nameZh, nameEn, category, friendVerdict };
  });
}

function createDemoData(createId: () => string): { entries: Entry[]; friends: SeedFriend[] } {
  const entries = createStarterEntries(new Date().toISOString(), createId).map((entry, index) => ({
    ...entry,
    verdict: DEMO_VERDICTS[index % DEMO_VERDICTS.length]!,
    isPrivate: index % 21 === 4,
  }));
  const createFriend = (label: string, sharedCount: number, disagreementInterval: number) => ({
    label,
    items: createItems(
      [...entries.slice(0, sharedCount), ...UNFAMILIAR_SUBJECTS],
      disagreementInterval,
    ),
    hasCompared: true,
  });
  const friends = [
    createFriend('Mika', 40, 4),
    createFriend('阿杰', 50, 11),
    createFriend('Sam', 3, 3),
    createFriend('Noor', 16, 2),
  ];
  return { entries, friends };
}

function createGeneratedData(entryCount: number): { entries: Entry[]; friends: SeedFriend[] } {
  const entries = generateEntries(entryCount);
  const items = createItems(entries.slice(0, 1_000), 4);
  return { entries, friends: entryCount > 0 ? [{ label: 'Mika', items, hasCompared: false }] : [] };
}

/** Replaces every record with the seed "demo", or with `seed` generated entries. */
export async function replaceWithSeed({ storage, system }: Services, seed: string): Promise<void> {
  if (seed !== 'demo' && !/^\d+$/.test(seed)) {
    throw new Error(`seed "${seed}" is neither "demo" nor an entry count`);
  }
  const { entries, friends } =
    seed === 'demo' ? createDemoData(system.createUuid) : createGeneratedData(Number(seed));
  const repository = createRepository(storage);

  await storage.multiRemove(await storage.getAllKeys());
  await repository.writeSeed(entries, {
    storageVersion: STORAGE_VERSION,
    onboardingDone: true,
    starterSeeded: true,
  });
  for (const [index, { label, items, hasCompared }] of friends.entries()) {
    const id = system.createUuid();
    await repository.writeFriendItems(id, items);
    await repository.writeFriend({
      id,
      label,
      exportId: id,
      importId: id,
      importedAt: new Date(Date.now() - index * 86_400_000).toISOString(),
      itemCount: items.length,
      myVerdicts: {},
      lastComparableCount: hasCompared ? 0 : undefined,
    });
  }
}
