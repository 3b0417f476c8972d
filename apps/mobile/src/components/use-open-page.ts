import { useAdapters } from '../adapters/adapters-context';
import { showToast } from '../services/toast-store';

/** Returns a function that opens `url` in the in-app browser, and shows a toast if that fails. */
export function useOpenPage(failureMessage = "We couldn't open that page."): (url: string) => void {
  const { browser } = useAdapters();
  return (url) => {
    browser.openPage(url).catch(() => showToast(failureMessage));
  };
}
