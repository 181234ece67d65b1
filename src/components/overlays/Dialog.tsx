import type { PropsWithChildren } from 'react';
import { ScrollView, View } from 'react-native';

import { STATE_ILLUSTRATIONS, type StateIllustration } from '../../constants/illustrations';
import { AppText } from '../theme/AppText';
import { Illustration } from '../theme/Illustration';
import { ModalLayer } from './ModalLayer';
import { ModalTitle } from './ModalTitle';

interface DialogProps {
  title: string;
  illustration?: StateIllustration;
  message?: string;
  onDismiss?: () => void;
  delayMs?: number;
}

export function Dialog({
  title,
  illustration,
  message,
  onDismiss,
  delayMs,
  children,
}: PropsWithChildren<DialogProps>) {
  return (
    <ModalLayer label={title} alignment="center" onDismiss={onDismiss} delayMs={delayMs}>
      <View className="mb-8 w-[88%] max-w-dialog shrink self-center overflow-hidden rounded-sheet border-dialog border-dialog-border bg-dialog-background">
        <ScrollView keyboardShouldPersistTaps="handled" alwaysBounceVertical={false}>
          <View className="gap-2 px-6 pb-4 pt-6">
            {illustration && (
              <View className="items-center">
                <Illustration source={STATE_ILLUSTRATIONS[illustration]} size={80} />
              </View>
            )}
            <ModalTitle title={title} className="text-center" />
            {message && (
              <AppText color="textMuted" className="text-center">
                {message}
              </AppText>
            )}
            <View className="gap-2 pt-3">{children}</View>
          </View>
        </ScrollView>
      </View>
    </ModalLayer>
  );
}
