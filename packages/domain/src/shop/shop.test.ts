import { sampleProducts } from '@urjapath/dev-server/sample/products';
import { goodsBill, orderItem, productDetails } from '@urjapath/domain/shop';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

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
