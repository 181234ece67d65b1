import { ActivityIndicator, View } from 'react-native';

import { PillButton } from '../../components/buttons/PillButton';
import { TextButton } from '../../components/buttons/TextButton';
import { Touchable } from '../../components/buttons/Touchable';
import { SubjectPicture } from '../../components/cards/SubjectPicture';
import { Notice } from '../../components/layout/Notice';
import { Icon } from '../../components/theme/Icon';
import { useTheme } from '../../components/theme/useTheme';
import type { Subject } from '../../domain/entry';
import { useGetPhotoUri } from '../../hooks/useGetPhotoUri';
import { useOpenSystemSettings } from '../../hooks/useOpenSystemSettings';
import type { PhotoSource } from './useFormPhoto';

const DENIED_MESSAGES: Record<PhotoSource, string> = {
  camera: "Tastecat isn't allowed to use the camera. You can still save without a photo.",
  library: "Tastecat isn't allowed to open your photos. You can still save without a photo.",
};

interface PhotoFieldProps {
  subject: Subject;
  isBusy: boolean;
  deniedSource: PhotoSource | null;
  onAdd: (source: PhotoSource) => void;
  onRemove: () => void;
}

export function PhotoField({ subject, isBusy, deniedSource, onAdd, onRemove }: PhotoFieldProps) {
  const { colors } = useTheme();
  const photoUri = useGetPhotoUri()(subject);
  const openSystemSettings = useOpenSystemSettings();

  return (
    <>
      <View className="flex-row items-center gap-3.5">
        {photoUri !== undefined && !isBusy ? (
          <View>
            <SubjectPicture
              subject={subject}
              photoUri={photoUri}
              className="h-[100px] w-[100px] rounded-card"
            />
            <Touchable
              label="Remove photo"
              onPress={onRemove}
              className="absolute right-0 top-0 h-touch w-touch items-end p-1.5"
            >
              <View className="h-7 w-7 items-center justify-center rounded-full bg-scrim">
                <Icon name="close" size={18} color="tabBarText" />
              </View>
            </Touchable>
          </View>
        ) : (
          <View className="h-[100px] w-[100px] items-center justify-center rounded-card border-2 border-dashed border-accent bg-surface">
            {isBusy ? (
              <ActivityIndicator aria-label="Adding the photo" color={colors.accent} />
            ) : (
              <Icon name="camera-outline" size={32} color="likeText" />
            )}
          </View>
        )}
        <View className="flex-1 gap-2">
          <PillButton
            isSmall
            variant="secondary"
            icon="camera"
            label="Take photo"
            onPress={() => onAdd('camera')}
          />
          <PillButton
            isSmall
            variant="secondary"
            icon="images"
            label="Choose photo"
            onPress={() => onAdd('library')}
          />
        </View>
      </View>
      {deniedSource && (
        <Notice isWarning icon="alert-circle" message={DENIED_MESSAGES[deniedSource]}>
          <TextButton
            size="caption"
            color="unratedText"
            label="Settings"
            accessibilityLabel="Open Settings"
            onPress={openSystemSettings}
          />
        </Notice>
      )}
    </>
  );
}
