import { isRunningInExpoGo, PermissionStatus as ExpoPermissionStatus } from 'expo';
import * as ExpoNotifications from 'expo-notifications';
import { Platform } from 'react-native';
import type { PermissionStatus } from './permission-status';

/** The native APNs or FCM token, in the shape of the `PUT /push-token` body. */
interface DevicePushToken {
  token: string;
  platform: 'ios' | 'android';
}

/** The custom data of a notification, as the server sent it. */
type NotificationData = Record<string, unknown>;
type Unsubscribe = () => void;

export interface Notifications {
  /** "undetermined" means that the system prompt can still be shown. */
  getPermission: () => Promise<PermissionStatus>;
  requestPermission: () => Promise<PermissionStatus>;
  /** Android 13 and later show no permission prompt before this has run. Does nothing on iOS. */
  createAndroidChannels: () => Promise<void>;
  /** Makes the system display notifications that arrive while the app is open. */
  enableForegroundDisplay: () => void;
  /** Resolves with null in Expo Go, which cannot receive this app's pushes. */
  getPushToken: () => Promise<DevicePushToken | null>;
  addPushTokenListener: (listener: (pushToken: DevicePushToken) => void) => Unsubscribe;
  addTapListener: (listener: (data: NotificationData) => void) => Unsubscribe;
  /** Returns the data of the notification that launched the app, then null on later calls. */
  consumeLaunchTap: () => NotificationData | null;
}

// The push payload uses the same ids, and `defaultChannel` in app.json the first one.
const ANDROID_CHANNEL_ID = 'expiry';
// On Android the channel, not the notification, decides whether there is a sound.
const ANDROID_SILENT_CHANNEL_ID = 'expiry-silent';

function isGranted({ status, ios }: ExpoNotifications.NotificationPermissionsStatus): boolean {
  return (
    status === ExpoPermissionStatus.GRANTED ||
    ios?.status === ExpoNotifications.IosAuthorizationStatus.PROVISIONAL
  );
}

function convertPushToken(pushToken: ExpoNotifications.DevicePushToken): DevicePushToken {
  return { token: String(pushToken.data), platform: pushToken.type === 'ios' ? 'ios' : 'android' };
}

function consumeResponse(response: ExpoNotifications.NotificationResponse): NotificationData {
  ExpoNotifications.clearLastNotificationResponse();
  return response.notification.request.content.data ?? {};
}

export const notifications: Notifications = {
  getPermission: async () => {
    const permission = await ExpoNotifications.getPermissionsAsync();
    if (isGranted(permission)) return 'granted';
    // Android 13 and later report status="denied" before the first prompt.
    return permission.canAskAgain ? 'undetermined' : 'denied';
  },
  requestPermission: async () =>
    isGranted(await ExpoNotifications.requestPermissionsAsync()) ? 'granted' : 'denied',
  createAndroidChannels: async () => {
    if (Platform.OS !== 'android') return;
    await ExpoNotifications.setNotificationChannelAsync(ANDROID_CHANNEL_ID, {
      name: 'Expiry reminders',
      importance: ExpoNotifications.AndroidImportance.DEFAULT,
    });
    await ExpoNotifications.setNotificationChannelAsync(ANDROID_SILENT_CHANNEL_ID, {
      name: 'Quiet expiry reminders',
      description: 'When several reminders arrive together, all but the first are silent.',
      importance: ExpoNotifications.AndroidImportance.LOW,
    });
  },
  enableForegroundDisplay: () => {
    ExpoNotifications.setNotificationHandler({
      handleNotification: () =>
        Promise.resolve({
          shouldShowBanner: true,
          shouldShowList: true,
          shouldPlaySound: false,
          shouldSetBadge: false,
        }),
    });
  },
  getPushToken: async () =>
    isRunningInExpoGo()
      ? null
      : convertPushToken(await ExpoNotifications.getDevicePushTokenAsync()),
  addPushTokenListener: (listener) => {
    // In Expo Go on Android, subscribing throws.
    if (isRunningInExpoGo()) return () => undefined;
    const subscription = ExpoNotifications.addPushTokenListener((pushToken) => {
      listener(convertPushToken(pushToken));
    });
    return () => {
      subscription.remove();
    };
  },
  addTapListener: (listener) => {
    const subscription = ExpoNotifications.addNotificationResponseReceivedListener((response) => {
      listener(consumeResponse(response));
    });
    return () => {
      subscription.remove();
    };
  },
  consumeLaunchTap: () => {
    const response = ExpoNotifications.getLastNotificationResponse();
    return response ? consumeResponse(response) : null;
  },
};
