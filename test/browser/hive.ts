import type { Locator } from '@playwright/test';
import range from 'lodash/range.js';
import sharp from 'sharp';
import type { Phone } from './Phone.ts';

/** Draws an isometric field of bases that stands in for a screenshot of the game. */
export function drawHivePicture(): Promise<Buffer> {
  const bases = range(-2, 3).flatMap((row) =>
    range(-2, 3).map((column) => {
      const origin = `${500 + (column - row) * 95} ${500 + (column + row) * 80}`;
      return `<g transform="translate(${origin})">
        <path d="M-70 0L0 -52L70 0L0 52Z" fill="#8b8f72"/>
        <path d="M-34 -30L0 -8V26L-34 4Z" fill="#5f6f84"/><path d="M34 -30L0 -8V26L34 4Z" fill="#46546a"/>
        <path d="M-34 -30L0 -52L34 -30L0 -8Z" fill="#a9b8c9"/></g>`;
    }),
  );
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="1000" height="1000">
    <rect width="1000" height="1000" fill="#56713f"/>${bases.join('')}</svg>`;
  return sharp(Buffer.from(svg)).png().toBuffer();
}

export async function uploadPicture(phone: Phone, buffer: Buffer): Promise<void> {
  const chooser = phone.page.waitForEvent('filechooser');
  await phone.getButton('Upload a picture').click();
  await (await chooser).setFiles({ name: 'hive.png', mimeType: 'image/png', buffer });
}

export function getMap(phone: Phone): Locator {
  return phone.page.getByRole('img', { name: /^Hive map/ });
}

export function getPicture(phone: Phone): Locator {
  return getMap(phone).locator('img[src^="data:image/jpeg"]');
}

/** Returns the name that is drawn on a pin. */
export function getMarker(phone: Phone, name: string): Locator {
  return getMap(phone).getByText(name, { exact: true });
}

/** Taps the map at an offset in points from its centre. */
export async function tapMap(phone: Phone, offsetX: number, offsetY: number): Promise<void> {
  const { width, height } = await getMap(phone).evaluate((map) => ({
    width: map.clientWidth,
    height: map.clientHeight,
  }));
  await getMap(phone).click({ position: { x: width / 2 + offsetX, y: height / 2 + offsetY } });
}

/** Returns the offset in points of `name` from the map's centre. */
export async function getMarkerOffset(phone: Phone, name: string): Promise<{ x: number; y: number }> {
  const map = await getMap(phone).boundingBox();
  const marker = await getMarker(phone, name).boundingBox();
  if (!map || !marker) throw new Error(`The map shows no marker named ${name}`);
  return {
    x: marker.x + marker.width / 2 - map.x - map.width / 2,
    y: marker.y + marker.height / 2 - map.y - map.height / 2,
  };
}

export async function tapMarker(phone: Phone, name: string): Promise<void> {
  const { x, y } = await getMarkerOffset(phone, name);
  await tapMap(phone, x, y);
}

/** Fills in the form for a new pin, which a tap on the map has opened. */
export async function saveNewPin(phone: Phone, memberName: string, x: string, y: string): Promise<void> {
  await phone.getButton('Choose a member').click();
  await phone.getButton(memberName).click();
  await phone.getField('X coordinate').fill(x);
  await phone.getField('Y coordinate').fill(y);
  await phone.getButton('Save').click();
}
