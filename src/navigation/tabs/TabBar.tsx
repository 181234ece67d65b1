import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { StyleSheet, View } from 'react-native';

import { Touchable } from '../../components/buttons/Touchable';
import { DarkBar, DarkBarButton } from '../../components/layout/DarkBar';
import { Icon } from '../../components/theme/Icon';
import { CENTER_BUTTON_RISE } from '../../constants/layout';
import type { TabRoutes } from '../routes';

const TAB_ICONS = { Catalog: 'albums', Friends: 'people', Settings: 'settings' } as const;

export function TabBar({ state, descriptors, navigation }: BottomTabBarProps) {
  const activeRoute = state.routes[state.index]!;
  const style = StyleSheet.flatten(descriptors[activeRoute.key]?.options.tabBarStyle);
  if (style && 'display' in style && style.display === 'none') return null;

  function renderTab(name: keyof TabRoutes) {
    const isActive = activeRoute.name === name;
    const target = state.routes.find((route) => route.name === name)?.key;
    return (
      <DarkBarButton
        label={name}
        icon={isActive ? TAB_ICONS[name] : `${TAB_ICONS[name]}-outline`}
        color={isActive ? 'tabBarActive' : 'tabBarInactive'}
        // Not role "tab": two of the five controls open a flow, so the bar is not a tab list.
        accessibilityState={{ selected: isActive }}
        onPress={() => {
          navigation.emit({ type: 'tabPress', target, canPreventDefault: true });
          navigation.navigate(name);
        }}
        className="flex-1"
      />
    );
  }

  // The container includes the raised part of the center button: Android delivers no touch outside
  // a parent's bounds.
  return (
    <View
      role="navigation"
      className="absolute inset-x-0 bottom-0"
      style={[styles.passThrough, { paddingTop: CENTER_BUTTON_RISE }]}
    >
      <DarkBar>
        {renderTab('Catalog')}
        {renderTab('Friends')}
        <View className="w-[72px]" />
        <DarkBarButton
          label="Share"
          icon="share-social-outline"
          color="tabBarInactive"
          onPress={() => navigation.navigate('SharePick')}
          className="flex-1"
        />
        {renderTab('Settings')}
      </DarkBar>
      <Touchable
        label="Add entry"
        onPress={() => navigation.navigate('EntryForm')}
        className="absolute left-1/2 top-0 -ml-[34px] h-[68px] w-[68px] items-center justify-center rounded-full border-4 border-center-button-ring bg-center-button-fill"
      >
        <Icon name="add" size={34} color="tabBarText" />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({ passThrough: { pointerEvents: 'box-none' } });
