import { openBrowserAsync } from 'expo-web-browser';
import { browser } from './browser';

jest.mock('expo-web-browser');

test('opens a page in the in-app browser', async () => {
  await browser.openPage('https://example.com/soup');

  expect(openBrowserAsync).toHaveBeenCalledWith('https://example.com/soup');
});
