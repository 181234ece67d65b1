import { getBatchTimestamp, type Entry, type Subject } from './entry';

export const STARTER_SUBJECTS = [
  { category: 'food', nameZh: '寿司', nameEn: 'Sushi' },
  { category: 'film', nameZh: '恐怖片', nameEn: 'Horror films' },
  { category: 'moment', nameZh: '雨打窗户', nameEn: 'Rain on the window' },
  { category: 'game', nameZh: '麻将', nameEn: 'Mahjong' },
  { category: 'music', nameZh: '卡拉OK', nameEn: 'Karaoke' },
  { category: 'place', nameZh: '海边', nameEn: 'The beach' },
  { category: 'food', nameZh: '香菜', nameEn: 'Cilantro' },
  { category: 'brand', nameZh: '宜家', nameEn: 'IKEA' },
  { category: 'object', nameZh: '毛绒玩具', nameEn: 'Plush toys' },
  { category: 'other', nameZh: '猫', nameEn: 'Cats' },
  { category: 'food', nameZh: '火锅', nameEn: 'Hot pot' },
  { category: 'film', nameZh: '科幻片', nameEn: 'Sci-fi films' },
  { category: 'moment', nameZh: '周一的闹钟', nameEn: 'Monday alarm' },
  { category: 'game', nameZh: '拼图', nameEn: 'Jigsaw puzzles' },
  { category: 'music', nameZh: '爵士乐', nameEn: 'Jazz' },
  { category: 'place', nameZh: '露营', nameEn: 'Camping' },
  { category: 'food', nameZh: '珍珠奶茶', nameEn: 'Bubble tea' },
  { category: 'brand', nameZh: '乐高', nameEn: 'LEGO' },
  { category: 'object', nameZh: '胶片相机', nameEn: 'Film cameras' },
  { category: 'moment', nameZh: '突然来电', nameEn: 'An unexpected phone call' },
  { category: 'food', nameZh: '菠萝披萨', nameEn: 'Pineapple on pizza' },
  { category: 'film', nameZh: '爱情喜剧', nameEn: 'Romantic comedies' },
  { category: 'game', nameZh: '国际象棋', nameEn: 'Chess' },
  { category: 'music', nameZh: '古典音乐', nameEn: 'Classical music' },
  { category: 'place', nameZh: '博物馆', nameEn: 'Museums' },
  { category: 'other', nameZh: '星座运势', nameEn: 'Horoscopes' },
  { category: 'food', nameZh: '黑咖啡', nameEn: 'Black coffee' },
  { category: 'brand', nameZh: '麦当劳', nameEn: 'McDonald’s' },
  { category: 'object', nameZh: '香薰蜡烛', nameEn: 'Scented candles' },
  { category: 'moment', nameZh: '初雪', nameEn: 'The first snow' },
  { category: 'film', nameZh: '超级英雄电影', nameEn: 'Superhero films' },
  { category: 'game', nameZh: '密室逃脱', nameEn: 'Escape rooms' },
  { category: 'music', nameZh: '重金属', nameEn: 'Heavy metal' },
  { category: 'place', nameZh: '游乐园', nameEn: 'Theme parks' },
  { category: 'food', nameZh: '辣椒', nameEn: 'Chili peppers' },
  { category: 'brand', nameZh: '任天堂', nameEn: 'Nintendo' },
  { category: 'object', nameZh: '纸质书', nameEn: 'Paper books' },
  { category: 'moment', nameZh: '午睡醒来', nameEn: 'Waking up from a nap' },
  { category: 'film', nameZh: '纪录片', nameEn: 'Documentaries' },
  { category: 'game', nameZh: '桌游', nameEn: 'Board games' },
  { category: 'music', nameZh: '嘻哈', nameEn: 'Hip-hop' },
  { category: 'place', nameZh: '夜市', nameEn: 'Night markets' },
  { category: 'food', nameZh: '黑巧克力', nameEn: 'Dark chocolate' },
  { category: 'brand', nameZh: '星巴克', nameEn: 'Starbucks' },
  { category: 'object', nameZh: '机械键盘', nameEn: 'Mechanical keyboards' },
  { category: 'moment', nameZh: '飞机起飞的一刻', nameEn: 'The moment of takeoff' },
  { category: 'film', nameZh: '动画电影', nameEn: 'Animated films' },
  { category: 'place', nameZh: '健身房', nameEn: 'The gym' },
  { category: 'other', nameZh: '狗', nameEn: 'Dogs' },
  { category: 'moment', nameZh: '深夜散步', nameEn: 'A late-night walk' },
] as const satisfies readonly Subject[];

export type StarterName = (typeof STARTER_SUBJECTS)[number]['nameEn'];

export function createStarterEntries(timestamp: string, createId: () => string): Entry[] {
  return STARTER_SUBJECTS.map((subject, index) => {
    const createdAt = getBatchTimestamp(timestamp, index);
    return {
      ...subject,
      id: createId(),
      verdict: 'unrated',
      isPrivate: false,
      source: 'starter',
      createdAt,
      updatedAt: createdAt,
    };
  });
}
