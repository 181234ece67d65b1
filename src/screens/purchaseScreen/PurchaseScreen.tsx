import { useEffect } from 'react';
import { View } from 'react-native';

import { PillButton } from '../../components/buttons/PillButton';
import { TextButton } from '../../components/buttons/TextButton';
import { Notice } from '../../components/layout/Notice';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { StateEmblem } from '../../components/layout/StateMessage';
import { AppText } from '../../components/theme/AppText';
import { usePurchaseSelector } from '../../context/AppContext';
import { UNLOCKED_MESSAGE, useProduct, usePurchase } from '../../hooks/usePurchase';
import type { StackProps } from '../../navigation/routes';
import { notifySuccess } from '../../utils/notifications';
import { Benefits } from './Benefits';

export function PurchaseScreen({ navigation }: StackProps<'Purchase'>) {
  const isUnlocked = usePurchaseSelector(({ purchase }) => purchase !== null);
  const product = useProduct();
  const request = usePurchase();
  const { isPending, result } = request;

  // Driven by the stored record, so a confirmation that arrives after Cancel also closes this.
  useEffect(() => {
    if (!isUnlocked) return;
    notifySuccess(UNLOCKED_MESSAGE);
    navigation.goBack();
  }, [isUnlocked, navigation]);

  const buyLabel = product.data ? `Buy for ${product.data.priceString}` : 'Buy';
  const footer = (
    <View className="gap-2">
      {result && !result.isUnlocked && (
        <Notice isWarning icon="alert-circle" message={result.message} />
      )}
      <PillButton
        label={isPending ? 'Waiting for the store' : buyLabel}
        isBusy={isPending}
        onPress={() => request.run('buy')}
      />
      <View className="-mt-1">
        {isPending ? (
          <TextButton label="Cancel" onPress={request.dismiss} />
        ) : (
          <TextButton label="Restore" onPress={() => request.run('restore')} />
        )}
      </View>
    </View>
  );

  return (
    <Screen header={<ScreenHeader onClose={navigation.goBack} />} footer={footer}>
      <View className="items-center gap-1 pb-2">
        <StateEmblem illustration="success" />
        <AppText isBold isCompact role="heading" size="title" className="text-center">
          Unlock file export
        </AppText>
        <AppText color="textMuted" className="text-center">
          Pay once and keep it for life.
        </AppText>
      </View>
      {product.isError && (
        <Notice isWarning icon="cloud-offline" message="The price couldn't be loaded.">
          <TextButton
            size="caption"
            color="unratedText"
            icon="refresh"
            label="Retry"
            onPress={() => void product.refetch()}
          />
        </Notice>
      )}
      <Benefits />
      <AppText size="caption" color="textMuted" className="px-6 text-center">
        Recording, importing, browsing and image sharing are always free.
      </AppText>
    </Screen>
  );
}
