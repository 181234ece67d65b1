import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { StackScreenProps } from '@react-navigation/stack';

export type TabRoutes = {
  Catalog: undefined;
  Friends: undefined;
  Settings: undefined;
};

export type StackRoutes = {
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  /** `entryId` names an existing entry or a recovered draft. `name` prefills a new entry. */
  EntryForm: { entryId?: string; name?: string } | undefined;
  EntryDetail: { entryId: string };
  FriendCatalog: { friendId: string };
  RateFriendItems: { friendId: string };
  CompareResult: { friendId: string };
  ComparisonPick: { friendId: string };
  ComparisonImage: { friendId: string };
  SharePick: undefined;
  ShareFormat: undefined;
  Purchase: undefined;
  Privacy: undefined;
  Licenses: undefined;
};

export type StackProps<Name extends keyof StackRoutes> = StackScreenProps<StackRoutes, Name>;

export type TabProps<Name extends keyof TabRoutes> = CompositeScreenProps<
  BottomTabScreenProps<TabRoutes, Name>,
  StackScreenProps<StackRoutes>
>;
