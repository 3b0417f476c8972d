import type { PermissionStatus } from '../../../apps/mobile/src/adapters/permission-status';

type PermissionName = 'camera' | 'notifications';

function getStorageKey(name: PermissionName): string {
  return `crisper.permission.${name}`;
}

/** Reads the status from localStorage, where a developer or a browser test can set it. */
export function getPreviewPermission(name: PermissionName): Promise<PermissionStatus> {
  const status = localStorage.getItem(getStorageKey(name));
  return Promise.resolve(status === 'granted' || status === 'denied' ? status : 'undetermined');
}

/** Behaves like a user who accepts the system prompt. */
export async function requestPreviewPermission(name: PermissionName): Promise<PermissionStatus> {
  if ((await getPreviewPermission(name)) === 'denied') return 'denied';
  localStorage.setItem(getStorageKey(name), 'granted');
  return 'granted';
}
