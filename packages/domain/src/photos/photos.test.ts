import { Refusal } from '@urjapath/domain/errors';
import { cleanPhoto } from '@urjapath/domain/photos';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { HOME, TINY_JPEG, withLocation } from '../../../../test/support/photos';

describe('photos', () => {
  test('the picture stays and the location goes', () => {
    const clean = Buffer.from(cleanPhoto(withLocation(TINY_JPEG)));
    expect(clean.includes(HOME)).toBe(false);
    expect(clean.subarray(2)).toEqual(TINY_JPEG.subarray(TINY_JPEG.indexOf('ffdb', 0, 'hex')));
  });

  test('a file that is cut short anywhere is not an image', () => {
    for (let size = 0; size < TINY_JPEG.length; size++) {
      expect(() => cleanPhoto(TINY_JPEG.subarray(0, size))).toThrow('photo_not_image');
    }
  });

  test('a small file that claims a huge picture is too large', () => {
    const huge = Buffer.from(TINY_JPEG);
    huge.writeUInt16BE(60_000, huge.indexOf('ffc0', 0, 'hex') + 7);
    expect(() => cleanPhoto(huge)).toThrow('photo_too_large');
  });

  test('a damaged file is refused, or comes out as one that needs no more cleaning', () => {
    const damage = fc.array(fc.tuple(fc.nat(TINY_JPEG.length - 1), fc.nat(255)), { maxLength: 6 });
    fc.assert(
      fc.property(damage, (changes) => {
        const file = Uint8Array.from(TINY_JPEG);
        for (const [at, byte] of changes) file[at] = byte;
        let clean: Uint8Array;
        try {
          clean = cleanPhoto(file);
        } catch (error) {
          return error instanceof Refusal;
        }
        return Buffer.from(clean).equals(cleanPhoto(clean));
      }),
      { seed: 8, numRuns: 1000 },
    );
  });
});
