import { createStackNavigator } from '@react-navigation/stack';
import { useReducedMotion } from 'react-native-reanimated';

import { useAppStateSelector } from '../../context/AppContext';
import { CompareResultScreen } from '../../screens/compareResultScreen/CompareResultScreen';
import { ComparisonImageScreen } from '../../screens/comparisonImageScreen/ComparisonImageScreen';
import { ComparisonPickScreen } from '../../screens/comparisonPickScreen/ComparisonPickScreen';
import { EntryDetailScreen } from '../../screens/entryDetailScreen/EntryDetailScreen';
import { EntryFormScreen } from '../../screens/entryFormScreen/EntryFormScreen';
import { FriendCatalogScreen } from '../../screens/friendCatalogScreen/FriendCatalogScreen';
import { LicensesScreen } from '../../screens/licensesScreen/LicensesScreen';
import { OnboardingScreen } from '../../screens/onboardingScreen/OnboardingScreen';
import { PrivacyScreen } from '../../screens/privacyScreen/PrivacyScreen';
import { PurchaseScreen } from '../../screens/purchaseScreen/PurchaseScreen';
import { RateFriendItemsScreen } from '../../screens/rateFriendItemsScreen/RateFriendItemsScreen';
import { ShareFormatScreen } from '../../screens/shareFormatScreen/ShareFormatScreen';
import { SharePickScreen } from '../../screens/sharePickScreen/SharePickScreen';
import { dismissSuccessNotification } from '../../utils/notifications';
import type { StackRoutes } from '../routes';
import { TabNavigator } from '../tabs/TabNavigator';

const Stack = createStackNavigator<StackRoutes>();

const ROUTES_WITH_BOTTOM_CONTROLS: (keyof StackRoutes)[] = [
  'EntryForm',
  'EntryDetail',
  'RateFriendItems',
];

export function StackNavigator() {
  const isOnboardingDone = useAppStateSelector(({ appState }) => appState.onboardingDone);
  const isMotionReduced = useReducedMotion();

  return (
    <Stack.Navigator
      screenListeners={({ route }) => ({
        focus: () =>
          ROUTES_WITH_BOTTOM_CONTROLS.includes(route.name) && dismissSuccessNotification(),
      })}
      screenOptions={{
        headerShown: false,
        cardStyle: { flex: 1 },
        // A detached screen can get `display: none`, on a phone too. FlashList then measures each
        // row as 0 points tall and mounts all of them.
        detachPreviousScreen: false,
        animation: isMotionReduced ? 'fade' : undefined,
      }}
    >
      {isOnboardingDone ? (
        <>
          <Stack.Screen name="Tabs" component={TabNavigator} />
          {/* The back swipe would slide the form away before it can ask about changes. */}
          <Stack.Screen
            name="EntryForm"
            component={EntryFormScreen}
            options={{ gestureEnabled: false }}
          />
          <Stack.Screen name="EntryDetail" component={EntryDetailScreen} />
          <Stack.Screen name="FriendCatalog" component={FriendCatalogScreen} />
          {/* The back swipe would compete with the card swipe. */}
          <Stack.Screen
            name="RateFriendItems"
            component={RateFriendItemsScreen}
            options={{ gestureEnabled: false }}
          />
          <Stack.Screen name="CompareResult" component={CompareResultScreen} />
          <Stack.Screen name="ComparisonPick" component={ComparisonPickScreen} />
          <Stack.Screen name="ComparisonImage" component={ComparisonImageScreen} />
          <Stack.Screen name="SharePick" component={SharePickScreen} />
          <Stack.Screen name="ShareFormat" component={ShareFormatScreen} />
          <Stack.Screen name="Purchase" component={PurchaseScreen} />
          <Stack.Screen name="Privacy" component={PrivacyScreen} />
          <Stack.Screen name="Licenses" component={LicensesScreen} />
        </>
      ) : (
        <Stack.Screen name="Onboarding" component={OnboardingScreen} />
      )}
    </Stack.Navigator>
  );
}
