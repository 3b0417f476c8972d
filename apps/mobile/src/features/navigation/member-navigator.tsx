import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { ANIMATION_DURATION_MS } from '../../shared/theme';
import { NotificationSetup } from '../reminders/notification-setup';
import { BlockedWriteDialog } from './blocked-write-dialog';

export function MemberNavigator(): ReactNode {
  return (
    <>
      <Stack
        screenOptions={({ route }) => ({
          headerShown: false,
          // The add modes replace each other under one mode switch, which should not slide.
          animation: route.name.startsWith('add/') ? 'fade' : 'default',
          animationDuration: ANIMATION_DURATION_MS,
        })}
      />
      <BlockedWriteDialog />
      <NotificationSetup />
    </>
  );
}
