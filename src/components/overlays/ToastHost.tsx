import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfigParams } from 'react-native-toast-message';

import { RAISED_SHADOW } from '../../constants/colors';
import { CENTER_BUTTON_RISE, HEADER_HEIGHT, TAB_BAR_HEIGHT } from '../../constants/layout';
import { dismissNotification, type ToastActions } from '../../utils/notifications';
import { TextButton } from '../buttons/TextButton';
import { AppText } from '../theme/AppText';
import { Icon } from '../theme/Icon';

function renderToast({ type, text1, isVisible, props }: ToastConfigParams<ToastActions>) {
  // The library keeps a hidden toast mounted, where a screen reader could still reach Undo.
  if (!isVisible || !text1) return null;
  const isError = type === 'error';
  const { onUndo } = props;
  return (
    <View className="w-full max-w-content px-gutter">
      <View
        style={RAISED_SHADOW}
        className={`min-h-[54px] flex-row items-center gap-3 rounded-card border-card bg-toast-background px-4 ${isError ? 'border-dislike-accent' : 'border-accent'}`}
      >
        <Icon
          name={isError ? 'alert-circle' : 'checkmark-circle'}
          size={22}
          color={isError ? 'tabBarDanger' : 'tabBarActive'}
        />
        <View className="flex-1 py-2.5">
          <AppText color="tabBarText" numberOfLines={isError ? undefined : 2}>
            {text1}
          </AppText>
        </View>
        {onUndo && (
          <TextButton
            label="Undo"
            color="tabBarActive"
            onPress={() => {
              dismissNotification();
              onUndo();
            }}
          />
        )}
      </View>
    </View>
  );
}

const TOAST_RENDERERS = { success: renderToast, error: renderToast };

export function ToastHost() {
  const insets = useSafeAreaInsets();
  const bottomOffset = insets.bottom + TAB_BAR_HEIGHT + CENTER_BUTTON_RISE + 8;
  return (
    <Toast
      config={TOAST_RENDERERS}
      topOffset={insets.top + HEADER_HEIGHT}
      bottomOffset={bottomOffset}
    />
  );
}
