import { focusManager } from '@tanstack/react-query';
import { act } from '@testing-library/react-native';
import type { PermissionStatus } from '../src/adapters/permission-status';
import { createFakeAdapters } from './fake-adapters';
import { settleApp } from './render-app';

export function createAdaptersWithPermission(permission: PermissionStatus) {
  const adapters = createFakeAdapters();
  adapters.notifications.getPermission.mockResolvedValue(permission);
  return adapters;
}

export async function returnToForeground() {
  act(() => {
    focusManager.setFocused(false);
    focusManager.setFocused(true);
  });
  await settleApp();
}
