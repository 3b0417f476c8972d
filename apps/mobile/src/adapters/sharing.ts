import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

export interface Sharing {
  shareText: (text: string) => Promise<void>;
  shareFile: (file: { name: string; mimeType: string; content: string }) => Promise<void>;
}

export const sharing: Sharing = {
  shareText: async (text) => {
    await Share.share({ message: text });
  },
  shareFile: async ({ name, mimeType, content }) => {
    // The file stays in the cache, because an Android app may read it after shareAsync has resolved.
    const file = new File(Paths.cache, name);
    file.create({ overwrite: true });
    file.write(content);
    await shareAsync(file.uri, { mimeType });
  },
};
