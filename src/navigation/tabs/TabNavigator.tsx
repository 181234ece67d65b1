import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';

import { CatalogScreen } from '../../screens/catalogScreen/CatalogScreen';
import { FriendsScreen } from '../../screens/friendsScreen/FriendsScreen';
import { SettingsScreen } from '../../screens/settingsScreen/SettingsScreen';
import type { TabRoutes } from '../routes';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator<TabRoutes>();

const renderTabBar = (props: BottomTabBarProps) => <TabBar {...props} />;

export function TabNavigator() {
  return (
    <Tabs.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
      <Tabs.Screen name="Catalog" component={CatalogScreen} />
      <Tabs.Screen name="Friends" component={FriendsScreen} />
      <Tabs.Screen name="Settings" component={SettingsScreen} />
    </Tabs.Navigator>
  );
}
