import { Image } from 'expo-image';
import { createContext, useContext, type PropsWithChildren, type ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import darkArtwork from '../../assets/background-dark.jpg';
import lightArtwork from '../../assets/background-light.jpg';
import { CENTER_BUTTON_RISE, SCREEN_MARGIN, TAB_BAR_HEIGHT } from '../../constants/layout';
import { useTheme } from '../theme/useTheme';

const CONTENT_GAP = 12;

const BottomPaddingContext = createContext(0);

/** The padding that keeps the end of scrolling content clear of the tab bar and the home bar. */
export function useBottomPadding(): number {
  return useContext(BottomPaddingContext);
}

interface ScreenProps {
  header?: ReactNode;
  /** Stays above the keyboard and the home bar. */
  footer?: ReactNode;
  /** A full-width bar that handles the bottom inset itself. */
  bottomBar?: ReactNode;
  hasTabBar?: boolean;
  /** Set when the children scroll themselves and apply the screen margin. */
  hasList?: boolean;
}

/** Owns the background, the safe area, scrolling and keyboard avoidance. */
export function Screen({
  header,
  footer,
  bottomBar,
  hasTabBar = false,
  hasList = false,
  children,
}: PropsWithChildren<ScreenProps>) {
  const { isDark } = useTheme();
  const insets = useSafeAreaInsets();
  const tabBarClearance = hasTabBar ? TAB_BAR_HEIGHT + CENTER_BUTTON_RISE : 0;
  const bottomPadding = CONTENT_GAP + (footer || bottomBar ? 0 : insets.bottom + tabBarClearance);

  return (
    <View className="flex-1 bg-background">
      <Image
        aria-hidden
        accessibilityLabel=""
        source={isDark ? darkArtwork : lightArtwork}
        contentPosition="top"
        style={StyleSheet.absoluteFill}
      />
      {/* Android is edge-to-edge, so neither platform resizes the window for the keyboard. */}
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1, paddingTop: insets.top }}>
        <View className="w-full max-w-content flex-1 self-center">
          {header}
          {hasList ? (
            <BottomPaddingContext value={bottomPadding}>{children}</BottomPaddingContext>
          ) : (
            <ScrollView
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={{
                flexGrow: 1,
                gap: CONTENT_GAP,
                paddingHorizontal: SCREEN_MARGIN,
                paddingTop: 4,
                paddingBottom: bottomPadding,
              }}
            >
              {children}
            </ScrollView>
          )}
          {footer && (
            <View
              className="px-gutter pt-2"
              style={{ paddingBottom: Math.max(insets.bottom, CONTENT_GAP) }}
            >
              {footer}
            </View>
          )}
        </View>
        {bottomBar}
      </KeyboardAvoidingView>
    </View>
  );
}
