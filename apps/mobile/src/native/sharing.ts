import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import type { Sharing } from '../services.ts';

export const sharing: Sharing = {
  async shareText(text) {
    await Share.share({ message: text });
  },
  async shareFile({ name, mimeType, contents }) {
    const file = new File(Paths.cache, name);
    await file.write(contents);
    await shareAsync(file.uri, { mimeType, dialogTitle: name });
  },
  async shareView(view, name) {
    const path = await captureRef(view, { format: 'png' });
    // iOS returns a bare path and Android a file URI.
    await shareAsync(path.startsWith('/') ? `file://${path}` : path, {
      mimeType: 'image/png',
      UTI: 'public.png',
      dialogTitle: name,
    });
  },
};
