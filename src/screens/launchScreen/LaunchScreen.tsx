import { ActivityIndicator, View } from 'react-native';

import logo from '../../assets/logo.png';
import { TextButton } from '../../components/buttons/TextButton';
import { FailureView } from '../../components/layout/FailureView';
import { Screen } from '../../components/layout/Screen';
import { Illustration } from '../../components/theme/Illustration';
import { useTheme } from '../../components/theme/useTheme';
import type { LaunchFailure } from '../../hooks/useLaunch';

const FAILURE_TEXTS: Record<LaunchFailure, { title: string; message: string }> = {
  readFailed: {
    title: "Your catalog couldn't be opened",
    message: 'Check that your phone has some free space, then try again.',
  },
  newerVersion: {
    title: 'Update Tastecat',
    message: 'Your catalog was saved by a newer version. It is safe, and opens after you update.',
  },
  recordsLost: {
    title: "Your catalog couldn't be found",
    message:
      "Restart your phone and try again. If it stays missing, start over: your entries' photos come back as private entries.",
  },
};

interface LaunchScreenProps {
  /** Absent while loading. */
  failure: LaunchFailure | undefined;
  onRetry: () => void;
  onRecoverPhotos: () => void;
}

export function LaunchScreen({ failure, onRetry, onRecoverPhotos }: LaunchScreenProps) {
  const { colors } = useTheme();
  if (failure) {
    return (
      <FailureView {...FAILURE_TEXTS[failure]} onRetry={onRetry}>
        {failure === 'recordsLost' && (
          <TextButton label="Start over with my photos" onPress={onRecoverPhotos} />
        )}
      </FailureView>
    );
  }
  return (
    <Screen>
      <View className="grow items-center justify-center gap-7 pt-12">
        <Illustration source={logo} size={128} />
        <ActivityIndicator aria-label="Opening your catalog" color={colors.accent} />
      </View>
    </Screen>
  );
}
