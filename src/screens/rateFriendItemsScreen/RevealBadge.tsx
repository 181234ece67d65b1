import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import { Badge } from '../../components/indicators/Badge';
import { VERDICT_APPEARANCES } from '../../constants/labels';
import type { ResolvedItem } from '../../domain/effectiveVerdict';
import { getPrimaryName } from '../../domain/entry';

interface RevealBadgeProps {
  item: ResolvedItem | undefined;
  friendLabel: string;
}

/** The friend's verdict on the item that was just rated. A skip reveals nothing. */
export function RevealBadge({ item, friendLabel }: RevealBadgeProps) {
  const verdict = item?.revealedVerdict;
  const isAgreement = verdict === item?.effectiveVerdict;
  const message =
    verdict && `${friendLabel} ${verdict}s ${getPrimaryName(item)}${isAgreement ? ' too' : ''}`;

  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  if (!verdict || !message) return null;
  return <Badge {...VERDICT_APPEARANCES[verdict]} label={message} />;
}
