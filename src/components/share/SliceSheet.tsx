import { Image } from 'expo-image';
import { View } from 'react-native';

import { Touchable } from '../buttons/Touchable';
import { CARD_EDGE_CLASS } from '../cards/Card';
import { Badge } from '../indicators/Badge';
import { Sheet } from '../overlays/Sheet';
import { AppText } from '../theme/AppText';

const THUMBNAIL_STYLE = { width: 56, height: 56, borderRadius: 14 };

interface SliceSheetProps {
  uris: readonly string[];
  onShare: (uri: string) => void;
  onClose: () => void;
}

/** The share sheet takes one file at a time, so each slice has its own button. */
export function SliceSheet({ uris, onShare, onClose }: SliceSheetProps) {
  return (
    <Sheet title={`Share in ${uris.length} parts`} onClose={onClose}>
      <AppText color="textMuted">
        This is too long for one picture. Share each part in turn.
      </AppText>
      <View className="gap-2">
        {uris.map((uri, index) => (
          <Touchable
            key={uri}
            label={`Share part ${index + 1} of ${uris.length}`}
            onPress={() => onShare(uri)}
            className={`flex-row items-center gap-3 rounded-card border-border bg-surface py-2 pl-2.5 pr-3 ${CARD_EDGE_CLASS}`}
          >
            <Image
              accessibilityLabel=""
              source={{ uri }}
              contentPosition="top"
              cachePolicy="none"
              style={THUMBNAIL_STYLE}
            />
            <AppText isBold className="flex-1">{`Part ${index + 1} of ${uris.length}`}</AppText>
            <Badge icon="share-outline" label="Share" textColor="onPrimary" fillColor="primary" />
          </Touchable>
        ))}
      </View>
    </Sheet>
  );
}
