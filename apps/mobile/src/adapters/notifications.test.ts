import { isRunningInExpoGo } from 'expo';
import * as ExpoNotifications from 'expo-notifications';
import { Platform } from 'react-native';
import { notifications } from './notifications';

jest.mock('expo', () => ({
  ...jest.requireActual('expo'),
  isRunningInExpoGo: jest.fn(() => false),
}));
jest.mock('expo-notifications', () => ({
  AndroidImportance: { LOW: 4, DEFAULT: 5 },
  IosAuthorizationStatus: { PROVISIONAL: 3 },
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
  addPushTokenListener: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
}));

const library =
  jest.requireMock<Record<keyof typeof ExpoNotifications, jest.Mock>>('expo-notifications');
const { PROVISIONAL } = ExpoNotifications.IosAuthorizationStatus;
const { DEFAULT, LOW } = ExpoNotifications.AndroidImportance;
const NATIVE_TOKEN = { type: Platform.OS, data: 'device-token' };
const TAP_RESPONSE = { notification: { request: { content: { data: { url: '/expiring' } } } } };

function emitOnSubscription(addListener: jest.Mock, event: unknown) {
  const subscription = { remove: jest.fn() };
  addListener.mockImplementation((listener: (event: unknown) => void) => {
    listener(event);
    return subscription;
  });
  return subscription;
}

describe('permission', () => {
  test.each([
    [{ status: 'granted', canAskAgain: true }, 'granted'],
    [{ status: 'undetermined', canAskAgain: true, ios: { status: PROVISIONAL } }, 'granted'],
    [{ status: 'undetermined', canAskAgain: true }, 'undetermined'],
    [{ status: 'denied', canAskAgain: true }, 'undetermined'],
    [{ status: 'denied', canAskAgain: false }, 'denied'],
  ])('reads %j as "%s"', async (permission, expectedStatus) => {
    library.getPermissionsAsync.mockResolvedValue(permission);

    expect(await notifications.getPermission()).toBe(expectedStatus);
  });

  test.each(['granted', 'denied'])('returns the answer "%s" to the prompt', async (status) => {
    library.requestPermissionsAsync.mockResolvedValue({ status, canAskAgain: true });

    expect(await notifications.requestPermission()).toBe(status);
  });
});

describe('display', () => {
  test('creates the expiry channels only on Android', async () => {
    const expectedCalls =
      Platform.OS === 'android'
        ? [
            ['expiry', expect.objectContaining({ importance: DEFAULT })],
            ['expiry-silent', expect.objectContaining({ importance: LOW })],
          ]
        : [];

    await notifications.createAndroidChannels();

    expect(library.setNotificationChannelAsync.mock.calls).toEqual(expectedCalls);
  });

  test('shows a banner for a notification that arrives in the foreground', async () => {
    notifications.enableForegroundDisplay();

    const handler = jest.mocked(ExpoNotifications.setNotificationHandler).mock.lastCall?.[0];
    const behavior = await handler?.handleNotification({} as ExpoNotifications.Notification);
    expect(behavior).toMatchObject({ shouldShowBanner: true });
  });
});

describe('push token', () => {
  test('returns the native token with its platform', async () => {
    library.getDevicePushTokenAsync.mockResolvedValue(NATIVE_TOKEN);

    expect(await notifications.getPushToken()).toEqual({
      token: 'device-token',
      platform: Platform.OS,
    });
  });

  test('reports a changed token', () => {
    const listener = jest.fn();
    emitOnSubscription(library.addPushTokenListener, NATIVE_TOKEN);

    notifications.addPushTokenListener(listener);

    expect(listener).toHaveBeenCalledWith({ token: 'device-token', platform: Platform.OS });
  });

  test('has no token in Expo Go', async () => {
    jest.mocked(isRunningInExpoGo).mockReturnValueOnce(true);

    expect(await notifications.getPushToken()).toBeNull();
  });

  test('does not subscribe to token changes in Expo Go', () => {
    jest.mocked(isRunningInExpoGo).mockReturnValueOnce(true);

    notifications.addPushTokenListener(jest.fn());

    expect(library.addPushTokenListener).not.toHaveBeenCalled();
  });
});

describe('taps', () => {
  test('reports the data of a tapped notification', () => {
    const listener = jest.fn();
    emitOnSubscription(library.addNotificationResponseReceivedListener, TAP_RESPONSE);

    notifications.addTapListener(listener);

    expect(listener).toHaveBeenCalledWith({ url: '/expiring' });
  });

  test('removes the native subscription on unsubscribe', () => {
    const subscription = emitOnSubscription(
      library.addNotificationResponseReceivedListener,
      TAP_RESPONSE,
    );
    const unsubscribe = notifications.addTapListener(jest.fn());

    unsubscribe();

    expect(subscription.remove).toHaveBeenCalledTimes(1);
  });

  test.each([
    [TAP_RESPONSE, { url: '/expiring' }],
    [null, null],
  ])('reads the launch response %j', (response, expectedData) => {
    library.getLastNotificationResponse.mockReturnValue(response);

    expect(notifications.consumeLaunchTap()).toEqual(expectedData);
  });

  test('clears the launch response once it has been read', () => {
    library.getLastNotificationResponse.mockReturnValue(TAP_RESPONSE);

    notifications.consumeLaunchTap();

    expect(library.clearLastNotificationResponse).toHaveBeenCalledTimes(1);
  });
});
