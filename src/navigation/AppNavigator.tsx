import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { useMemo } from 'react';

import { useTheme } from '../components/theme/useTheme';
import { useAppContext } from '../context/AppContext';
import { useIncomingFiles } from '../hooks/useIncomingFiles';
import { useSearchKeyPrefetch } from '../hooks/useSearchKeyPrefetch';
import { formatCount } from '../utils/format';
import { notifyFailure } from '../utils/notifications';
import { RequestedDialogs } from './RequestedDialogs';
import type { StackRoutes } from './routes';
import { StackNavigator } from './stacks/StackNavigator';

/** An import interrupts none of these: it returns to Friends only from the other screens. */
const ROUTES_WITH_UNSAVED_WORK = ['Onboarding', 'EntryForm', 'SharePick'];

export function AppNavigator() {
  const { appStateStore, entryDraftStore, invalidRecordCount } = useAppContext();
  const navigationRef = useNavigationContainerRef<StackRoutes>();
  const { colors, isDark } = useTheme();
  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: isDark,
      colors: { ...DefaultTheme.colors, background: colors.background },
    }),
    [colors, isDark],
  );

  useSearchKeyPrefetch();
  useIncomingFiles(() => {
    const routes = navigationRef.getRootState()?.routes ?? [];
    if (routes.some(({ name }) => ROUTES_WITH_UNSAVED_WORK.includes(name))) return;
    navigationRef.navigate('Tabs', { screen: 'Friends' }, { pop: true });
  });

  function resumeAfterLaunch(): void {
    const { draft } = entryDraftStore.getState();
    if (draft && appStateStore.getState().appState.onboardingDone) {
      navigationRef.navigate('EntryForm', { entryId: draft.entryId });
    }
    if (invalidRecordCount > 0) {
      const countText = formatCount(invalidRecordCount, 'saved record');
      notifyFailure(`${countText} couldn't be read. Everything else is here.`);
    }
  }

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={theme}
      documentTitle={{ enabled: false }}
      onReady={resumeAfterLaunch}
    >
      <StackNavigator />
      <RequestedDialogs />
    </NavigationContainer>
  );
}
