import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** While the calling component is mounted, Android Back calls `onBack` and does not navigate. */
export function useAndroidBack(onBack: (() => void) | undefined): void {
  const handleBack = useEffectEvent(() => {
    onBack?.();
    return true;
  });
  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBack());
    return () => subscription.remove();
  }, []);
}
