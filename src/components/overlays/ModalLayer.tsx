import { useLayoutEffect, type PropsWithChildren } from 'react';
import { Keyboard, KeyboardAvoidingView, Pressable, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { OverlayPortal } from './OverlayHost';
import { useAndroidBack } from './useAndroidBack';

const FILL_STYLE = { flex: 1 };

interface ModalLayerProps {
  label: string;
  alignment: 'center' | 'flex-end';
  /** Called for the scrim, Android Back and the VoiceOver escape gesture. */
  onDismiss?: () => void;
}

/** The scrim and the modal behavior that dialogs and sheets share. */
export function ModalLayer({
  label,
  alignment,
  onDismiss,
  children,
}: PropsWithChildren<ModalLayerProps>) {
  const insets = useSafeAreaInsets();
  useAndroidBack(onDismiss);
  useLayoutEffect(() => Keyboard.dismiss(), []);

  return (
    <OverlayPortal>
      <Animated.View entering={FadeIn.duration(140)} style={FILL_STYLE}>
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
      </Animated.View>
    </OverlayPortal>
  );
}
