import { View } from 'react-native';

import { RAISED_SHADOW } from '../../constants/colors';
import { CATEGORY_LABELS } from '../../constants/labels';
import { getPrimaryName, getSecondaryName, type Subject } from '../../domain/entry';
import { describeSubject } from '../../utils/format';
import { Badge } from '../indicators/Badge';
import { AppText } from '../theme/AppText';
import { useIsSmallScreen } from '../theme/useIsSmallScreen';
import { Card } from './Card';
import { SubjectPicture } from './SubjectPicture';

const LONG_NAME_LENGTH = 22;

interface RatingCardFaceProps {
  subject: Subject;
  photoUri: string | undefined;
}

export function RatingCardFace({ subject, photoUri }: RatingCardFaceProps) {
  const isSmallScreen = useIsSmallScreen();
  const primaryName = getPrimaryName(subject);
  const secondaryName = getSecondaryName(subject);
  const hasLongName = Math.max(primaryName.length, secondaryName?.length ?? 0) > LONG_NAME_LENGTH;
  const hasSmallText = hasLongName || isSmallScreen;

  return (
    <Card
      isSummary
      accessible
      role="group"
      aria-label={describeSubject(subject)}
      style={RAISED_SHADOW}
      className="flex-1 select-none gap-2.5 p-3"
    >
      <View className="pointer-events-none flex-1">
        <SubjectPicture
          isLarge
          subject={subject}
          photoUri={photoUri}
          className="flex-1 rounded-card"
        />
        <View className="absolute bottom-2 right-2">
          <Badge label={CATEGORY_LABELS[subject.category]} fillColor="surfaceRaised" />
        </View>
      </View>
      <View className={isSmallScreen ? 'py-0' : 'py-2'}>
        <AppText
          isBold
          isCompact
          size={hasSmallText ? 'subheading' : 'title'}
          numberOfLines={isSmallScreen ? 3 : 4}
          className="text-center"
        >
          {primaryName}
        </AppText>
        {secondaryName && (
          <AppText
            isCompact
            size={hasSmallText ? 'body' : 'heading'}
            color="textMuted"
            numberOfLines={isSmallScreen ? 1 : 3}
            className="text-center"
          >
            {secondaryName}
          </AppText>
        )}
      </View>
    </Card>
  );
}
