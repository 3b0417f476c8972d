import { router } from 'expo-router';
import { useEffect } from 'react';
import { useAdapters } from '../../adapters/adapters-context';

/** "/items/0b6f2c1e-7a53-4d0e-9a41-5c2f8e7d3b90". */
const ITEM_URL_PATTERN = /^\/items\/([\w-]+)$/;

/** Opens the item that an expiry alert names, and Expiring Soon for any other notification. */
function openNotification({ url }: { url?: unknown }): void {
  const itemId = ITEM_URL_PATTERN.exec(String(url))?.[1];
  if (itemId) router.navigate(`/items/${itemId}`);
  // From a screen above the tabs, `navigate` would stack a second set of tabs.
  else if (router.canDismiss()) router.dismissTo('/expiring');
  else router.navigate('/expiring');
}

/** Call it below the member navigator: a tap that launched the app waits until then. */
export function useNotificationTaps(): void {
  const { notifications } = useAdapters();

  useEffect(() => {
    const launchTap = notifications.consumeLaunchTap();
    if (launchTap) openNotification(launchTap);
    return notifications.addTapListener(openNotification);
  }, [notifications]);
}
