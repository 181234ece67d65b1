import { useEffect, useLayoutEffect, type PropsWithChildren } from 'react';
import { Keyboard, KeyboardAvoidingView, Pressable, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { dismissSuccessNotification } from '../../utils/notifications';
import { OverlayPortal } from './OverlayHost';
import { useAndroidBack } from './useAndroidBack';

const FADE_DURATION_MS = 160;
/** iOS passes touches through a view whose opacity is below 0.01. */
const MIN_TOUCHABLE_OPACITY = 0.02;

function FadeInView({ delayMs, children }: PropsWithChildren<{ delayMs: number }>) {
  const opacity = useSharedValue(MIN_TOUCHABLE_OPACITY);
  useEffect(() => {
    opacity.set(withDelay(delayMs, withTiming(1, { duration: FADE_DURATION_MS })));
  }, [delayMs, opacity]);
  const style = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return <Animated.View style={[{ flex: 1 }, style]}>{children}</Animated.View>;
}

interface ModalLayerProps {
  label: string;
  alignment: 'center' | 'flex-end';
  /** Called for the scrim, Android Back and the VoiceOver escape gesture. */
  onDismiss?: () => void;
  /** The layer blocks input at once and becomes visible after this time. */
  delayMs?: number;
}

/** The scrim and the modal behavior that dialogs and sheets share. */
export function ModalLayer({
  label,
  alignment,
  onDismiss,
  delayMs = 0,
  children,
}: PropsWithChildren<ModalLayerProps>) {
  const insets = useSafeAreaInsets();
  useAndroidBack(onDismiss);
  useLayoutEffect(() => {
    Keyboard.dismiss();
    dismissSuccessNotification();
  }, []);

  return (
    <OverlayPortal>
      <FadeInView delayMs={delayMs}>
        <View
          role="dialog"
          aria-modal
          aria-label={label}
          onAccessibilityEscape={onDismiss}
          className="flex-1 bg-scrim"
        >
          <KeyboardAvoidingView
            behavior="padding"
            style={{ flex: 1, justifyContent: alignment, paddingTop: insets.top + 12 }}
          >
            <Pressable
              aria-hidden
              accessible={false}
              tabIndex={-1}
              onPress={onDismiss}
              className="absolute inset-0"
            />
            {children}
          </KeyboardAvoidingView>
        </View>
      </FadeInView>
    </OverlayPortal>
  );
}
