import { CATEGORIES, getBatchTimestamp, type Entry } from '../src/domain/entry';

const CHINESE_CHARACTERS = Array.from(
  '春夏秋冬山水风雨雪月花草树林海河湖云星光夜晨红蓝绿白黑金银茶酒米面鱼肉果糖猫狗鸟马书画歌舞琴棋城街桥船车门窗灯火梦心笑老新小大长重乐香甜辣酸清暖快慢东南西北',
);
const ENGLISH_WORDS = `amber autumn bamboo berry bitter blue bridge café candle canyon cedar
  cherry city cloud coral crème dawn desert dream drum ember forest garden ginger glass golden
  harbor honey island jade jazz lantern lemon lotus mango maple meadow midnight mint moon noodle
  ocean olive paper peach pepper piano piñata plum rain river salt silver smoke snow spring star
  stone summer tea temple tiger velvet winter`.split(/\s+/);
const WEIGHTED_VERDICTS = [
  'like',
  'like',
  'like',
  'dislike',
  'dislike',
  'skip',
  'unrated',
] as const;

/** A linear congruential generator, so that one seed always gives the same data. */
function createRandomIndex(seed: number): (length: number) => number {
  let state = seed;
  return (length) => {
    state = (Math.imul(state, 1_664_525) + 1_013_904_223) >>> 0;
    return Math.floor((state / 2 ** 32) * length);
  };
}

/** Synthetic entries, newest first. Most have both names, and about 1 in 20 is private. */
export function generateEntries(entryCount: number, seed = 1): Entry[] {
  const getRandomIndex = createRandomIndex(seed);
  const pickOne = <Value>(values: readonly Value[]) => values[getRandomIndex(values.length)]!;
  const pickSeveral = (values: readonly string[], count: number) =>
    Array.from({ length: count }, () => pickOne(values));

  return Array.from({ length: entryCount }, (_, index) => {
    const nameKind = getRandomIndex(10);
    const nameZh = pickSeveral(CHINESE_CHARACTERS, 2 + getRandomIndex(4)).join('');
    const words = pickSeveral(ENGLISH_WORDS, 2 + getRandomIndex(2)).join(' ');
    const nameEn = words[0]!.toUpperCase() + words.slice(1);
    const createdAt = getBatchTimestamp('2027-01-01T12:00:00.000Z', index * 60_000);
    const idPrefix = getRandomIndex(2 ** 32)
      .toString(16)
      .padStart(8, '0');
    return {
      id: `${idPrefix}-0000-4000-8000-${String(index).padStart(12, '0')}`,
      nameZh: nameKind === 0 ? undefined : nameZh,
      nameEn: nameKind === 1 || nameKind === 2 ? undefined : nameEn,
      category: pickOne(CATEGORIES),
      verdict: pickOne(WEIGHTED_VERDICTS),
      isPrivate: getRandomIndex(20) === 0,
      source: 'user',
      createdAt,
      updatedAt: createdAt,
    };
  });
}
