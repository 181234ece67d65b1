import './global.css';

import { QueryClientProvider } from '@tanstack/react-query';
import { useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ToastHost } from './src/components/overlays/ToastHost';
import { ThemeRoot } from './src/components/theme/ThemeRoot';
import { createQueryClient } from './src/configs/createQueryClient';
import { AppLoader } from './src/navigation/AppLoader';
import type { Services } from './src/services/types';

export function App({ services }: { services: Services }) {
  const [queryClient] = useState(createQueryClient);
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <QueryClientProvider client={queryClient}>
          <ThemeRoot>
            <AppLoader services={services} />
            <ToastHost />
          </ThemeRoot>
        </QueryClientProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
