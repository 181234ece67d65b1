import type { PropsWithChildren } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RoundButton } from '../buttons/RoundButton';
import { ModalLayer } from './ModalLayer';
import { ModalTitle } from './ModalTitle';

interface SheetProps {
  title: string;
  onClose: () => void;
}

export function Sheet({ title, onClose, children }: PropsWithChildren<SheetProps>) {
  const insets = useSafeAreaInsets();
  return (
    <ModalLayer label={title} alignment="flex-end" onDismiss={onClose}>
      <View className="w-full max-w-content shrink self-center rounded-t-sheet border-dialog border-b-0 border-dialog-border bg-dialog-background">
        <ScrollView alwaysBounceVertical={false}>
          <View className="gap-3 px-gutter pt-4" style={{ paddingBottom: insets.bottom + 16 }}>
            <View className="flex-row items-center justify-between gap-3">
              <ModalTitle title={title} />
              <RoundButton label="Close" icon="close" onPress={onClose} />
            </View>
            {children}
          </View>
        </ScrollView>
      </View>
    </ModalLayer>
  );
}
