import type { Sharing } from '../../../apps/mobile/src/adapters/sharing';

export const previewSharing: Sharing = {
  shareText: (text) => {
    window.alert(text);
    return Promise.resolve();
  },
  shareFile: ({ name, mimeType, content }) => {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([content], { type: mimeType }));
    link.download = name;
    link.click();
    URL.revokeObjectURL(link.href);
    return Promise.resolve();
  },
};
