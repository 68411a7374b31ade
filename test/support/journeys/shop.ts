import type { Page } from '@playwright/test';
import { withLocation } from '../photos';
import { button } from './charging';

/** A row of the Account tab, whose name runs on into its detail. */
export const menuEntry = (page: Page, title: string) => button(page, new RegExp(`^${title}`));

export const textbox = (page: Page, name: string) =>
  page.getByRole('textbox', { name, exact: true });

export async function openMenuEntry(page: Page, title: string): Promise<void> {
  await page.getByRole('tab', { name: 'Account' }).click();
  await menuEntry(page, title).click();
}

export const jpegFile = (buffer: Buffer) => ({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer });

/** Larger than we store, and with a location in it, as a camera would make it. */
export async function cameraPhoto(page: Page) {
  const dataUrl = await page.evaluate(() => {
    const canvas = Object.assign(document.createElement('canvas'), { width: 1600, height: 1200 });
    const pen = canvas.getContext('2d')!;
    ['skyblue', 'seagreen', 'gold'].forEach((colour, band) => {
      pen.fillStyle = colour;
      pen.fillRect(0, band * 400, 1600, 400);
    });
    return canvas.toDataURL('image/jpeg');
  });
  return jpegFile(withLocation(Buffer.from(dataUrl.split(',')[1]!, 'base64')));
}

export async function attach(page: Page, ...files: ReturnType<typeof jpegFile>[]): Promise<void> {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    button(page, 'Choose photos').click(),
  ]);
  await chooser.setFiles(files);
}
