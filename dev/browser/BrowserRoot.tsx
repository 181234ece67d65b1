import { Suspense, use } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { App } from '../../App';
import { lightColors } from '../../src/constants/colors';
import { createDevServices } from '../createDevServices';
import { PURCHASE_MODES } from '../FakePurchaseService';
import { replaceWithSeed } from '../seeds';
import { createBrowserServices } from './createBrowserServices';
import { installFocusBehavior } from './focusBehavior';

const PHONE_WIDTH = 390;
const MAX_UNFRAMED_WIDTH = 500;

installFocusBehavior();

const url = new URL(window.location.href);

async function prepareServices() {
  const { services, purchases, permissions } = createDevServices(await createBrowserServices());
  const { searchParams } = url;
  purchases.mode =
    PURCHASE_MODES.find((mode) => mode === searchParams.get('purchase')) ?? 'success';
  permissions.isDenied = searchParams.get('permissions') === 'denied';
  const seed = searchParams.get('seed');
  if (seed !== null) {
    await replaceWithSeed(services, seed);
    // A reload then keeps the changes made since.
    searchParams.delete('seed');
    window.history.replaceState(null, '', url);
  }
  return services;
}

const servicesPromise = prepareServices();

function PreparedApp() {
  return <App services={use(servicesPromise)} />;
}

/** Browser fakes for every service. The options come from the URL query. */
export function BrowserRoot() {
  const { width } = useWindowDimensions();
  const isFramed = width > MAX_UNFRAMED_WIDTH && url.searchParams.get('frame') !== 'none';
  return (
    <View style={{ flex: 1, alignItems: 'center', backgroundColor: lightColors.tabBarBackground }}>
      <View style={{ flex: 1, width: isFramed ? PHONE_WIDTH : '100%' }}>
        <Suspense>
          <PreparedApp />
        </Suspense>
      </View>
    </View>
  );
}
