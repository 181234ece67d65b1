import { View } from 'react-native';

import { CATEGORY_LABELS } from '../../constants/labels';
import { getPrimaryName, getSecondaryName, type Rating } from '../../domain/entry';
import type { ResolvedItem } from '../../domain/effectiveVerdict';
import { joinParts } from '../../utils/format';
import { SubjectPicture } from '../cards/SubjectPicture';
import { VerdictPicker } from '../inputs/VerdictPicker';
import { AppText } from '../theme/AppText';
import { Sheet } from './Sheet';

interface ItemRatingSheetProps {
  item: ResolvedItem;
  photoUri: string | undefined;
  onRate: (rating: Rating) => void;
  onClose: () => void;
}

export function ItemRatingSheet({ item, photoUri, onRate, onClose }: ItemRatingSheetProps) {
  return (
    <Sheet title={getPrimaryName(item)} onClose={onClose}>
      <View className="items-center gap-2 pb-1">
        <SubjectPicture
          isLarge
          subject={item}
          photoUri={photoUri}
          className="h-52 w-52 rounded-summary"
        />
        <AppText size="subheading" color="textMuted" className="text-center">
          {joinParts([getSecondaryName(item), CATEGORY_LABELS[item.category]], ' · ')}
        </AppText>
      </View>
      <VerdictPicker value={item.effectiveVerdict} onChange={onRate} />
    </Sheet>
  );
}
