import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import { Badge } from '../../components/indicators/Badge';
import { VERDICT_APPEARANCES } from '../../constants/labels';
import type { ResolvedItem } from '../../domain/effectiveVerdict';
import { getPrimaryName } from '../../domain/entry';
import { truncateText } from '../../domain/text';

/** Leaves room on the badge's one line for the verdict that follows the label. */
const MAX_BADGE_LABEL_LENGTH = 10;

interface RevealBadgeProps {
  item: ResolvedItem | undefined;
  friendLabel: string;
}

/** The friend's verdict on the item that was just rated. A skip reveals nothing. */
export function RevealBadge({ item, friendLabel }: RevealBadgeProps) {
  const verdict = item?.revealedVerdict;
  const isAgreement = verdict === item?.effectiveVerdict;
  const shortLabel = truncateText(friendLabel, MAX_BADGE_LABEL_LENGTH);
  const label = shortLabel === friendLabel ? friendLabel : `${shortLabel.trim()}…`;
  const message =
    verdict && `${label} ${verdict}s ${getPrimaryName(item)}${isAgreement ? ' too' : ''}`;

  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  if (!verdict || !message) return null;
  return <Badge {...VERDICT_APPEARANCES[verdict]} label={message} />;
}
