import type { Phone } from './Phone.ts';

/** Pastes `text` on the first step of the import and continues to the columns. */
export async function pasteSheet(phone: Phone, text: string): Promise<void> {
  await phone.page.evaluate((clipboardText) => navigator.clipboard.writeText(clipboardText), text);
  await phone.getButton('Paste from clipboard').click();
  await phone.getButton('Continue').click();
}

export async function pickSheet(phone: Phone, name: string, buffer: Buffer): Promise<void> {
  const chooser = phone.page.waitForEvent('filechooser');
  await phone.getButton('Choose a file').click();
  await (await chooser).setFiles({ name, mimeType: 'application/octet-stream', buffer });
}
