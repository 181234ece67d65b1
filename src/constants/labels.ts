import type Ionicons from '@expo/vector-icons/Ionicons';

import type { EntryFilter } from '../domain/catalogQuery';
import type { Category, Rating, Verdict } from '../domain/entry';
import type { ColorName } from './colors';

export type IconName = keyof typeof Ionicons.glyphMap;

export const CATEGORY_LABELS: Record<Category, string> = {
  food: 'Food',
  film: 'Film',
  game: 'Game',
  music: 'Music',
  brand: 'Brand',
  object: 'Object',
  place: 'Place',
  moment: 'Moment',
  other: 'Other',
};

export const RATING_LABELS: Record<Rating, string> = {
  like: 'Like',
  dislike: 'Dislike',
  skip: 'Skip',
};

export const FILTER_LABELS: Record<EntryFilter, string> = {
  all: 'All',
  like: 'Like',
  dislike: 'Dislike',
  unrated: 'Unrated',
  skip: 'Skipped',
  private: 'Private',
};

export interface BadgeAppearance {
  icon: IconName;
  textColor: ColorName;
  fillColor: ColorName;
}

export const VERDICT_APPEARANCES: Record<Verdict, BadgeAppearance> = {
  like: { icon: 'heart', textColor: 'likeText', fillColor: 'likeFill' },
  dislike: { icon: 'heart-dislike', textColor: 'dislikeText', fillColor: 'dislikeFill' },
  skip: { icon: 'play-skip-forward', textColor: 'textMuted', fillColor: 'skipFill' },
  unrated: { icon: 'help-circle', textColor: 'unratedText', fillColor: 'unratedFill' },
};
