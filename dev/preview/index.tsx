import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import type { ReactNode } from 'react';
import { AdaptersProvider } from '../../apps/mobile/src/adapters/adapters-context';
import { previewAdapters } from './adapters/preview-adapters';

const routes = require.context('../../apps/mobile/app');

function Preview(): ReactNode {
  return (
    <AdaptersProvider adapters={previewAdapters}>
      <ExpoRoot context={routes} />
    </AdaptersProvider>
  );
}

registerRootComponent(Preview);
