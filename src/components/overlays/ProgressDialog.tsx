import { ActivityIndicator, View } from 'react-native';

import type { ProgressContent } from '../../utils/dialogContent';
import { formatNumber } from '../../utils/format';
import { TextButton } from '../buttons/TextButton';
import { ProgressBar } from '../indicators/ProgressBar';
import { AppText } from '../theme/AppText';
import { useTheme } from '../theme/useTheme';
import { Dialog } from './Dialog';

/** A task that finishes sooner shows no dialog. */
const APPEARANCE_DELAY_MS = 250;

/** Only its Cancel button stops the task, so a stray tap on the scrim loses no work. */
export function ProgressDialog({
  title,
  completedCount = 0,
  totalCount = 0,
  onCancel,
}: ProgressContent) {
  const { colors } = useTheme();
  return (
    <Dialog title={title} delayMs={APPEARANCE_DELAY_MS}>
      <View className="min-h-12 justify-center gap-2">
        {totalCount > 1 ? (
          <>
            <ProgressBar label={title} value={completedCount} max={totalCount} />
            <AppText size="caption" color="textMuted" className="text-center">
              {`${formatNumber(completedCount)} of ${formatNumber(totalCount)}`}
            </AppText>
          </>
        ) : (
          <ActivityIndicator aria-label={title} size="large" color={colors.accent} />
        )}
      </View>
      {onCancel && <TextButton label="Cancel" color="textPrimary" onPress={onCancel} />}
    </Dialog>
  );
}
