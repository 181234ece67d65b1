import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { CATEGORY_LABELS } from '../../constants/labels';
import { getPrimaryName, getSecondaryName, type Subject } from '../../domain/entry';
import { describeSubject, joinParts } from '../../utils/format';
import { Touchable } from '../buttons/Touchable';
import { CARD_EDGE_CLASS } from '../cards/Card';
import { SubjectPicture } from '../cards/SubjectPicture';
import { AppText } from '../theme/AppText';
import { Icon } from '../theme/Icon';
import { useIsSmallScreen } from '../theme/useIsSmallScreen';

function Checkbox({ isChecked }: { isChecked: boolean }) {
  const stateClass = isChecked ? 'border-primary bg-primary' : 'border-switch-track bg-transparent';
  return (
    <View className={`ml-1 h-6 w-6 items-center justify-center rounded-lg border-2 ${stateClass}`}>
      {isChecked && <Icon name="checkmark" size={17} color="onPrimary" />}
    </View>
  );
}

interface SubjectRowProps {
  subject: Subject;
  photoUri: string | undefined;
  /** Says in words what the children show. */
  statusLabel: string;
  isPrivate?: boolean;
  /** The row is a checkbox when this is defined. */
  isSelected?: boolean;
  onPress: () => void;
  onLongPress?: () => void;
}

/** The row of every entry and friend item list. The children are its badges. */
export function SubjectRow({
  subject,
  photoUri,
  statusLabel,
  isPrivate = false,
  isSelected,
  onPress,
  onLongPress,
  children,
}: PropsWithChildren<SubjectRowProps>) {
  const isSmallScreen = useIsSmallScreen();
  const stateClass = isSelected ? 'border-accent bg-surface-raised' : 'border-border bg-surface';
  return (
    <View className="pb-2">
      <Touchable
        label={describeSubject(subject, statusLabel, isPrivate && 'Private')}
        role={isSelected === undefined ? 'button' : 'checkbox'}
        aria-checked={isSelected}
        onPress={onPress}
        onLongPress={onLongPress}
        className={`flex-row items-center rounded-card py-2 ${isSmallScreen ? 'gap-1.5 px-2' : 'gap-2.5 pl-2.5 pr-3'} ${CARD_EDGE_CLASS} ${stateClass}`}
      >
        {isSelected !== undefined && <Checkbox isChecked={isSelected} />}
        <SubjectPicture
          subject={subject}
          photoUri={photoUri}
          className={`rounded-input ${isSmallScreen ? 'h-touch w-touch' : 'h-14 w-14'}`}
        />
        <View className="flex-1 gap-0.5">
          <View className="flex-row items-center gap-1.5">
            <AppText isBold numberOfLines={1} className="shrink">
              {getPrimaryName(subject)}
            </AppText>
            {isPrivate && <Icon name="lock-closed" size={14} color="textMuted" />}
          </View>
          <AppText size="caption" color="textMuted" numberOfLines={1}>
            {joinParts([getSecondaryName(subject), CATEGORY_LABELS[subject.category]], ' · ')}
          </AppText>
        </View>
        <View className="max-w-[40%] items-end gap-1">{children}</View>
      </Touchable>
    </View>
  );
}
