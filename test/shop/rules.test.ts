import { readFileSync } from 'node:fs';
import { inRepository } from '@urjapath/dev-server/launch/paths';
import { sampleProducts } from '@urjapath/dev-server/sample/products';
import { Refusal } from '@urjapath/domain/errors';
import { cleanPhoto } from '@urjapath/domain/photos';
import { goodsBill, orderItem, productDetails } from '@urjapath/domain/shop';
import { helpSearch, type HelpArticle } from '@urjapath/domain/support';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { HOME, TINY_JPEG, withLocation } from '../support/photos';

const item = (pricePaise: number, quantity = 1, gstPercent = 18) =>
  orderItem({ ...sampleProducts[0]!, pricePaise, gstPercent }, quantity);

describe('the bill for goods', () => {
  test('delivery is free from ₹999', () => {
    expect(goodsBill([item(998_99)]).totalPaise).toBe(998_99 + 79_00);
    expect(goodsBill([item(333_00, 3)]).totalPaise).toBe(999_00);
    expect(goodsBill([]).totalPaise).toBe(0);
  });

  test('each line comes to its shelf price, at any mix of GST rates', () => {
    const any = fc.tuple(
      fc.integer({ min: 1_00, max: 2_00_000_00 }),
      fc.integer({ min: 1, max: 10 }),
      fc.constantFrom(0, 5, 18, 40),
    );
    fc.assert(
      fc.property(fc.array(any, { minLength: 1, maxLength: 20 }), (cart) => {
        const lines = goodsBill(cart.map((line) => item(...line))).lines.filter(
          ({ code }) => code === 'goods',
        );
        expect(lines.map((line) => line.netPaise + line.taxPaise)).toEqual(
          cart.map(([price, count]) => price * count),
        );
      }),
      { seed: 8 },
    );
  });

  test('the sample products are ones that staff could have entered', () => {
    for (const product of sampleProducts)
      expect(product).toMatchObject(productDetails.parse(product));
  });
});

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

describe('searching help', () => {
  const { help } = JSON.parse(
    readFileSync(inRepository('apps/mobile/src/i18n/locales/en.json'), 'utf8'),
  );
  const search = helpSearch(
    Object.entries<HelpArticle>(help.articles).map(([id, article]) => ({ ...article, id })),
  );

  test.each([
    ['gun stuck', 'gunStuck'],
    ['The cable is LOCKED in my car!', 'gunStuck'],
    ['money debited', 'debited'],
    ['mony deducted', 'debited'],
    ['power cut', 'powerCut'],
    ['current gone', 'powerCut'],
    ['refu', 'refundTime'],
    ['how do I cancel my booking', 'cancelBooking'],
    ['zzzz', undefined],
    ['?!', undefined],
  ])('"%s" finds %s first', (text, id) => expect(search(text)[0]?.id).toBe(id));
});
