import food from '@lobehub/fluent-emoji-3d/assets/1f37d-fe0f.webp';
import film from '@lobehub/fluent-emoji-3d/assets/1f3ac.webp';
import game from '@lobehub/fluent-emoji-3d/assets/1f579-fe0f.webp';
import music from '@lobehub/fluent-emoji-3d/assets/1f3b5.webp';
import brand from '@lobehub/fluent-emoji-3d/assets/1f3f7-fe0f.webp';
import object from '@lobehub/fluent-emoji-3d/assets/1f4e6.webp';
import place from '@lobehub/fluent-emoji-3d/assets/1f4cd.webp';
import moment from '@lobehub/fluent-emoji-3d/assets/2728.webp';
import other from '@lobehub/fluent-emoji-3d/assets/1f308.webp';
import empty from '@lobehub/fluent-emoji-3d/assets/1f431.webp';
import success from '@lobehub/fluent-emoji-3d/assets/1f63b.webp';
import confirmation from '@lobehub/fluent-emoji-3d/assets/1f640.webp';
import error from '@lobehub/fluent-emoji-3d/assets/1f63f.webp';
import incomingFile from '@lobehub/fluent-emoji-3d/assets/1f48c.webp';
import noResults from '@lobehub/fluent-emoji-3d/assets/1f50d.webp';

import type { Category, Subject } from '../domain/entry';
import { createMatchKey, normalizeName } from '../domain/matchKey';
import { STARTER_ILLUSTRATIONS } from './starterIllustrations';

export const CATEGORY_ILLUSTRATIONS: Record<Category, number> = {
  food,
  film,
  game,
  music,
  brand,
  object,
  place,
  moment,
  other,
};

export const STATE_ILLUSTRATIONS = { empty, success, confirmation, error, incomingFile, noResults };

export type StateIllustration = keyof typeof STATE_ILLUSTRATIONS;

const starterIllustrationByMatchKey = new Map(
  Object.entries(STARTER_ILLUSTRATIONS).map(([name, asset]) => [normalizeName(name), asset]),
);

/** The illustration that replaces an absent photo. */
export function getIllustration(subject: Subject): number {
  return (
    starterIllustrationByMatchKey.get(createMatchKey(subject)) ??
    CATEGORY_ILLUSTRATIONS[subject.category]
  );
}
