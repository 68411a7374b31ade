import type { BrowserContext } from '@playwright/test';
import QRCode from 'qrcode';

let shownCode: string | null = null;

/** Sets the QR code that a camera sees when it next opens. Null shows no code. */
export function showToCamera(code: string | null): void {
  shownCode = code;
}

/**
 * Gives the context's pages a camera whose frames come from a canvas. Chromium's fake device is
 * not used: it starts a capture process on demand, and a journey fails if that process does.
 */
export async function installCamera(context: BrowserContext, isAllowed: boolean): Promise<void> {
  await context.exposeFunction('getCodeImage', async () => {
    return shownCode && [...(await QRCode.toBuffer(shownCode, { width: 280 }))];
  });
  await context.addInitScript(replaceGetUserMedia, isAllowed);
}

/** Runs in the page, so it can use nothing else in this module. */
function replaceGetUserMedia(isAllowed: boolean): void {
  const FRAME_INTERVAL_MS = 200;
  // about:blank is not a secure context.
  if (!navigator.mediaDevices) return;

  navigator.mediaDevices.getUserMedia = async () => {
    if (!isAllowed) throw new DOMException('Permission denied', 'NotAllowedError');
    const pngBytes: number[] | null = await (globalThis as any).getCodeImage();
    const image = pngBytes && (await createImageBitmap(new Blob([Uint8Array.from(pngBytes)])));
    const canvas = Object.assign(document.createElement('canvas'), { width: 640, height: 480 });
    const graphics = canvas.getContext('2d')!;
    const stream = canvas.captureStream();

    // A canvas stream emits a frame only when the canvas is drawn on.
    const timer = setInterval(() => {
      if (!stream.active) return clearInterval(timer);
      graphics.fillStyle = image ? 'white' : 'dimgray';
      graphics.fillRect(0, 0, canvas.width, canvas.height);
      if (!image) return;
      const left = (canvas.width - image.width) / 2;
      graphics.drawImage(image, left, (canvas.height - image.height) / 2);
    }, FRAME_INTERVAL_MS);
    return stream;
  };
}
