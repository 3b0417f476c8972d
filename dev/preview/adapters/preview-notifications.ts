import type { Notifications } from '../../../apps/mobile/src/adapters/notifications';
import { getPreviewPermission, requestPreviewPermission } from './preview-permission';

const PUSH_TOKEN_KEY = 'crisper.pushToken';

/** One token per browser profile, as a phone has one per installation. */
function getOrCreatePushToken(): string {
  const token = localStorage.getItem(PUSH_TOKEN_KEY) ?? `preview-${crypto.randomUUID()}`;
  localStorage.setItem(PUSH_TOKEN_KEY, token);
  return token;
}

export const previewNotifications: Notifications = {
  getPermission: () => getPreviewPermission('notifications'),
  requestPermission: () => requestPreviewPermission('notifications'),
  createAndroidChannels: () => Promise.resolve(),
  enableForegroundDisplay: () => undefined,
  getPushToken: () => Promise.resolve({ token: getOrCreatePushToken(), platform: 'ios' }),
  addPushTokenListener: () => () => undefined,
  addTapListener: () => () => undefined,
  consumeLaunchTap: () => null,
};
