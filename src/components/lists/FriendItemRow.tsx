import { FILTER_LABELS } from '../../constants/labels';
import type { ResolvedItem } from '../../domain/effectiveVerdict';
import { Badge, VerdictBadge } from '../indicators/Badge';
import { SubjectRow } from './SubjectRow';

interface FriendItemRowProps {
  item: ResolvedItem;
  friendLabel: string;
  photoUri: string | undefined;
  isSelected?: boolean;
  onPress: () => void;
}

function describeVerdicts(
  { effectiveVerdict, revealedVerdict }: ResolvedItem,
  friendLabel: string,
) {
  if (effectiveVerdict === 'unrated') return 'Rate to see';
  if (revealedVerdict === undefined) return FILTER_LABELS[effectiveVerdict];
  return `You: ${FILTER_LABELS[effectiveVerdict]}, ${friendLabel}: ${FILTER_LABELS[revealedVerdict]}`;
}

function VerdictBadges({ item, friendLabel }: Pick<FriendItemRowProps, 'item' | 'friendLabel'>) {
  const { effectiveVerdict, revealedVerdict } = item;
  if (effectiveVerdict === 'unrated') return <Badge icon="eye-off" label="Rate to see" />;
  if (revealedVerdict === undefined) return <VerdictBadge verdict={effectiveVerdict} />;
  if (revealedVerdict === effectiveVerdict) {
    return <VerdictBadge verdict={effectiveVerdict} label="Both" />;
  }
  return (
    <>
      <VerdictBadge verdict={effectiveVerdict} label="You" />
      <VerdictBadge verdict={revealedVerdict} label={friendLabel} />
    </>
  );
}

export function FriendItemRow({ item, friendLabel, ...props }: FriendItemRowProps) {
  return (
    <SubjectRow {...props} subject={item} statusLabel={describeVerdicts(item, friendLabel)}>
      <VerdictBadges item={item} friendLabel={friendLabel} />
    </SubjectRow>
  );
}
