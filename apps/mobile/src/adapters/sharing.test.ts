import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import { sharing } from './sharing';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const CSV_FILE = { name: 'items.csv', mimeType: 'text/csv', content: 'name\nCrème fraîche' };

test('passes text to the share sheet', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });

  await sharing.shareText('Milk, eggs');

  expect(share).toHaveBeenCalledWith({ message: 'Milk, eggs' });
});

test('passes a file in the cache to the share sheet', async () => {
  await sharing.shareFile(CSV_FILE);

  expect(shareAsync).toHaveBeenCalledWith(new File(Paths.cache, 'items.csv').uri, {
    mimeType: 'text/csv',
  });
});

test('replaces the content of an earlier file with the same name', async () => {
  await sharing.shareFile({ ...CSV_FILE, content: 'name\nAn earlier, longer export' });

  await sharing.shareFile(CSV_FILE);

  expect(await new File(Paths.cache, 'items.csv').text()).toBe(CSV_FILE.content);
});
