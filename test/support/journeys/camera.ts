import { mkdirSync, renameSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';
import { inRepository } from '@urjapath/dev-server/launch/paths';
import QRCode from 'qrcode';
import { base } from './settings';

const WIDTH = 640;
const HEIGHT = 480;
const CODE_SIZE = 240;
const file = inRepository('.cache', `camera-${base}.y4m`);

export const cameraArguments = [
  '--use-fake-device-for-media-stream',
  `--use-file-for-fake-video-capture=${file}`,
];

/** Puts a QR code, or a bare wall, before the camera. Chromium looks when the camera next opens. */
export function showToCamera(text: string | null): void {
  const brightness = Buffer.alloc(WIDTH * HEIGHT, text ? 235 : 70);
  if (text) {
    const { modules } = QRCode.create(text);
    const scale = Math.floor(CODE_SIZE / modules.size);
    const side = scale * modules.size;
    const corner = Math.floor((HEIGHT - side) / 2) * WIDTH + Math.floor((WIDTH - side) / 2);
    for (let y = 0; y < side; y += 1) {
      for (let x = 0; x < side; x += 1) {
        const dark = modules.get(Math.floor(y / scale), Math.floor(x / scale));
        if (dark) brightness[corner + y * WIDTH + x] = 16;
      }
    }
  }
  const header = Buffer.from(`YUV4MPEG2 W${WIDTH} H${HEIGHT} F5:1 Ip A1:1 C420jpeg\nFRAME\n`);
  const noColour = Buffer.alloc((WIDTH * HEIGHT) / 2, 128);
  mkdirSync(dirname(file), { recursive: true });
  // A camera that is still open must not read half of a frame.
  writeFileSync(`${file}.next`, Buffer.concat([header, brightness, noColour]));
  renameSync(`${file}.next`, file);
}
