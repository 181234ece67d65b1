import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { STATE_ILLUSTRATIONS, type StateIllustration } from '../../constants/illustrations';
import { AppText } from '../theme/AppText';
import { Illustration } from '../theme/Illustration';
import { useIsSmallScreen } from '../theme/useIsSmallScreen';

/** From the largest. A small screen and `isSmall` each go one step down. */
const EMBLEM_SIZE_CLASSES = ['h-36 w-36', 'h-24 w-24', 'h-16 w-16'];

interface StateMessageProps {
  illustration: StateIllustration;
  title: string;
  message: string;
  /** A smaller illustration, for use below other content. */
  isSmall?: boolean;
}

export function StateEmblem({
  illustration,
  isSmall = false,
}: Pick<StateMessageProps, 'illustration' | 'isSmall'>) {
  const isSmallScreen = useIsSmallScreen();
  const sizeClass = EMBLEM_SIZE_CLASSES[Number(isSmall) + Number(isSmallScreen)];
  return (
    <View
      className={`mb-2 items-center justify-center rounded-full bg-surface-raised ${sizeClass}`}
    >
      <Illustration source={STATE_ILLUSTRATIONS[illustration]} size="68%" />
    </View>
  );
}

/** An empty, finished or error state. The children are the next actions. */
export function StateMessage({
  illustration,
  title,
  message,
  isSmall = false,
  children,
}: PropsWithChildren<StateMessageProps>) {
  return (
    <View className="grow items-center justify-center gap-2 py-3">
      <StateEmblem illustration={illustration} isSmall={isSmall} />
      <AppText isBold role="heading" size="heading" className="max-w-full text-center">
        {title}
      </AppText>
      <AppText color="textMuted" className="w-full max-w-80 text-center">
        {message}
      </AppText>
      <View className="mt-3 min-w-56 max-w-full gap-1">{children}</View>
    </View>
  );
}
