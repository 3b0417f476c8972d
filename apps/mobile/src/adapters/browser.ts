import { openBrowserAsync } from 'expo-web-browser';

export interface Browser {
  /** Opens `url` in the in-app browser. */
  openPage: (url: string) => Promise<void>;
}

export const browser: Browser = {
  openPage: async (url) => {
    await openBrowserAsync(url);
  },
};
