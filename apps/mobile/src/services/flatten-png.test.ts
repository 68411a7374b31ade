import UPNG from '@pdf-lib/upng';
import { expect, test } from 'vitest';
import { flattenPng } from './flatten-png';

const SIDE = 32;

function createPng(rgba: number[]): string {
  const pixels = new Uint8Array(
    Array(SIDE * SIDE)
      .fill(rgba)
      .flat(),
  );
  return Buffer.from(UPNG.encode([pixels.buffer], SIDE, SIDE, 0)).toString('base64');
}

function readFirstPixel(pngBase64: string): number[] {
  const image = UPNG.decode(new Uint8Array(Buffer.from(pngBase64, 'base64')).buffer);
  return [...new Uint8Array(UPNG.toRGBA8(image)[0]!, 0, 4)];
}

test('a transparent pixel becomes white', () => {
  expect(readFirstPixel(flattenPng(createPng([0, 0, 0, 0]))!)).toEqual([255, 255, 255, 255]);
});

test('a translucent pixel is blended with white', () => {
  expect(readFirstPixel(flattenPng(createPng([255, 0, 0, 51]))!)).toEqual([255, 204, 204, 255]);
});

test('an opaque image is not encoded again', () => {
  expect(flattenPng(createPng([0, 0, 0, 255]))).toBeNull();
});
