import { longImageColors } from '../../constants/colors';
import type { IconName } from '../../constants/labels';
import type { SectionKind } from '../../domain/longImageContent';

interface SectionAppearance {
  heading: string;
  /** The singular noun that the subtitle counts. */
  noun: string;
  icon: IconName;
  color: string;
}

const LIKE = { icon: 'heart', color: longImageColors.likeText } as const;
const DISLIKE = { icon: 'heart-dislike', color: longImageColors.dislikeText } as const;

export const SECTION_APPEARANCES: Record<SectionKind, SectionAppearance> = {
  like: { ...LIKE, heading: 'Like', noun: 'like' },
  dislike: { ...DISLIKE, heading: 'Dislike', noun: 'dislike' },
  sharedLikes: { ...LIKE, heading: 'We both like', noun: 'shared like' },
  sharedDislikes: { ...DISLIKE, heading: 'We both dislike', noun: 'shared dislike' },
  disagreements: {
    heading: 'We disagree',
    noun: 'disagreement',
    icon: 'flash',
    color: longImageColors.unratedText,
  },
};
