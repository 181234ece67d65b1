import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { CATEGORY_TINTS } from '../../constants/colors';
import { getIllustration } from '../../constants/illustrations';
import { getPrimaryName, type Subject } from '../../domain/entry';
import { Illustration } from '../theme/Illustration';
import { useTheme } from '../theme/useTheme';

interface SubjectPictureProps {
  subject: Subject;
  photoUri: string | undefined;
  /** Sets the size and the corner radius. */
  className: string;
  isLarge?: boolean;
}

/** The subject's photo, or its illustration when the photo is absent or its file is missing. */
export function SubjectPicture({ subject, photoUri, className, isLarge }: SubjectPictureProps) {
  const { getTint } = useTheme();
  // Holds the URI and not a flag, because a recycled list row keeps its state.
  const [failedUri, setFailedUri] = useState<string>();
  return (
    <View
      className={`items-center justify-center overflow-hidden ${className}`}
      style={{ backgroundColor: getTint(CATEGORY_TINTS[subject.category]) }}
    >
      {photoUri !== undefined && photoUri !== failedUri ? (
        <Image
          accessibilityLabel={`Photo of ${getPrimaryName(subject)}`}
          source={{ uri: photoUri }}
          recyclingKey={photoUri}
          // A disk cache would keep a copy of a deleted photo.
          cachePolicy="memory"
          onError={() => setFailedUri(photoUri)}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <View className="absolute inset-0 items-center justify-center">
          <Illustration source={getIllustration(subject)} size={isLarge ? '60%' : '72%'} />
        </View>
      )}
    </View>
  );
}
