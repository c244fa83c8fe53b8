import type { Sharing } from '@alliance/mobile/services';
import { captureRef } from 'react-native-view-shot';

function downloadUrl(url: string, fileName: string): void {
  Object.assign(document.createElement('a'), { href: url, download: fileName }).click();
}

function downloadText(contents: string, mimeType: string, fileName: string): void {
  downloadUrl(URL.createObjectURL(new Blob([contents], { type: mimeType })), fileName);
}

/** A download stands in for the share sheet. */
export const browserSharing: Sharing = {
  shareText: async (text) => downloadText(text, 'text/plain', 'shared.txt'),
  shareFile: async ({ name, mimeType, contents }) => downloadText(contents, mimeType, name),
  shareView: async (view, name) =>
    downloadUrl(await captureRef(view, { format: 'png', result: 'data-uri' }), `${name}.png`),
};
