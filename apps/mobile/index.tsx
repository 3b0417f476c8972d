import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactNode } from 'react';
import { AdaptersProvider } from './src/adapters/adapters-context';
import { deviceAdapters } from './src/adapters/device-adapters';

const routes = require.context('./app');

function App(): ReactNode {
  return (
    <AdaptersProvider adapters={deviceAdapters}>
      <ExpoRoot context={routes} />
    </AdaptersProvider>
  );
}

void preventAutoHideAsync();
registerRootComponent(App);
