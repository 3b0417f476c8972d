import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useEffect, useState, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { ThemeProvider } from '../../components/theme-provider';
import { startConnectionMonitor } from '../../services/connection';
import {
  createPersistOptions,
  queryClient,
  refetchPersistedQueries,
} from '../../services/query-client';
import { RootNavigator } from './root-navigator';
import { StartupLoader } from './startup-loader';

export function RootLayout(): ReactNode {
  const [persistOptions] = useState(createPersistOptions);
  useEffect(() => startConnectionMonitor(), []);

  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <PersistQueryClientProvider
          client={queryClient}
          persistOptions={persistOptions}
          onSuccess={() => void refetchPersistedQueries()}
        >
          <ThemeProvider>
            <StartupLoader>
              <RootNavigator />
            </StartupLoader>
          </ThemeProvider>
        </PersistQueryClientProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
