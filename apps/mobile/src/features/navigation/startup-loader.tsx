import { useIsRestoring } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import boldFont from 'pretendard-std/dist/public/static/PretendardStd-Bold.otf';
import mediumFont from 'pretendard-std/dist/public/static/PretendardStd-Medium.otf';
import semiBoldFont from 'pretendard-std/dist/public/static/PretendardStd-SemiBold.otf';
import { useEffect, useState, type ReactNode } from 'react';
import { useWriteQueueStore } from '../../services/sync/write-queue';
import { fontFamilies } from '../../shared/theme';
import { useStoredSession } from '../auth/use-stored-session';

function useStoredWriteQueue(): boolean {
  const [isRestored, setIsRestored] = useState(false);
  useEffect(() => {
    void Promise.resolve(useWriteQueueStore.persist.rehydrate()).then(() => setIsRestored(true));
  }, []);
  return isRestored;
}

/** Keeps the splash screen until everything stored on the phone is loaded. It awaits no request. */
export function StartupLoader({ children }: { children: ReactNode }): ReactNode {
  const [areFontsLoaded, fontError] = useFonts({
    [fontFamilies.medium]: mediumFont,
    [fontFamilies.semiBold]: semiBoldFont,
    [fontFamilies.bold]: boldFont,
  });
  const isSessionRestored = useStoredSession();
  const isQueueRestored = useStoredWriteQueue();
  const isCacheRestored = !useIsRestoring();
  // After a font error the app runs with the system font.
  const areFontsSettled = areFontsLoaded || fontError !== null;
  const isReady = areFontsSettled && isSessionRestored && isQueueRestored && isCacheRestored;

  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  return isReady ? children : null;
}
