import { memo } from 'react';

import { FILTER_LABELS } from '../../constants/labels';
import type { Entry } from '../../domain/entry';
import { VerdictBadge } from '../indicators/Badge';
import { SubjectRow } from './SubjectRow';

interface EntryRowProps {
  entry: Entry;
  photoUri: string | undefined;
  isSelected?: boolean;
  onPress: (entryId: string) => void;
  onLongPress?: (entryId: string) => void;
}

export const EntryRow = memo(function EntryRow({
  entry,
  onPress,
  onLongPress,
  ...props
}: EntryRowProps) {
  return (
    <SubjectRow
      {...props}
      subject={entry}
      statusLabel={FILTER_LABELS[entry.verdict]}
      isPrivate={entry.isPrivate}
      onPress={() => onPress(entry.id)}
      onLongPress={onLongPress && (() => onLongPress(entry.id))}
    >
      <VerdictBadge verdict={entry.verdict} />
    </SubjectRow>
  );
});
