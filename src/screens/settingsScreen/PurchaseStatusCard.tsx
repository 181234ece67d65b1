import { View } from 'react-native';

import { PillButton } from '../../components/buttons/PillButton';
import { Card } from '../../components/cards/Card';
import { VerdictBadge } from '../../components/indicators/Badge';
import { AppText } from '../../components/theme/AppText';
import { Illustration } from '../../components/theme/Illustration';
import { STATE_ILLUSTRATIONS } from '../../constants/illustrations';
import { usePurchaseSelector } from '../../context/AppContext';
import { formatDate } from '../../utils/format';

export function PurchaseStatusCard({ onUnlock }: { onUnlock: () => void }) {
  const purchase = usePurchaseSelector((state) => state.purchase);
  return (
    <Card isSummary className="flex-row items-center gap-3 p-4">
      <Illustration source={STATE_ILLUSTRATIONS[purchase ? 'success' : 'empty']} size={52} />
      <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1.5">
        <View className="shrink">
          <AppText isBold size="subheading">
            File export
          </AppText>
          <AppText size="caption" color="textMuted">
            {purchase ? `Unlocked ${formatDate(purchase.unlockedAt)}` : 'Locked'}
          </AppText>
        </View>
        {purchase ? (
          <VerdictBadge verdict="like" label="For life" />
        ) : (
          <PillButton isSmall label="Unlock" onPress={onUnlock} />
        )}
      </View>
    </Card>
  );
}
