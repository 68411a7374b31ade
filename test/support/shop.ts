import { randomUUID } from 'node:crypto';
import { sampleProducts } from '@urjapath/dev-server/sample/products';
import { flagNames, type FlagName } from '@urjapath/domain/flags';
import type { InputOf } from '@urjapath/domain/requests';
import type { ShopProduct } from '@urjapath/domain/shop';
import type { Firestore } from 'firebase-admin/firestore';
import type { TestCaller } from './callers';

export const ADDRESS = {
  name: 'Test driver',
  phone: '098765 43210',
  street: ' 12,  Sample Road\n',
  landmark: '',
  city: 'Pune',
  stateCode: '27',
  pinCode: '४११ ००१',
};

export const TRACKING = { courier: 'Sample Couriers', number: 'SC123456' };

/** Turns every platform flag on, but for those named. */
export function setFlags(db: Firestore, ...off: FlagName[]) {
  const flags = Object.fromEntries(flagNames.map((flag) => [flag, !off.includes(flag)]));
  return db.doc('settings/platform').set({ flags }, { merge: true });
}

/** A product of the test's own: ₹1,180 with GST, and five in stock. */
export async function stockProduct(db: Firestore, fields: Partial<ShopProduct> = {}) {
  const productId = randomUUID();
  const doc = db.doc(`products/${productId}`);
  await doc.set({
    ...sampleProducts[0],
    id: productId,
    pricePaise: 1180_00,
    gstPercent: 18,
    stock: 5,
    ...fields,
  });
  return {
    productId,
    stock: async (): Promise<number> => (await doc.get()).get('stock'),
    buy: (who: TestCaller, quantity = 1, changes: Partial<InputOf<'shop.buy'>> = {}, id?: string) =>
      who.call(
        'shop.buy',
        {
          items: [{ productId, quantity }],
          address: ADDRESS,
          shownPaise: 1_00_000_00,
          pay: { providerId: 'saras', customer: { phone: '+919876543210' } },
          ...changes,
        },
        { id },
      ),
  };
}

export async function deliverGoods(admin: TestCaller, purchaseId: string): Promise<void> {
  await admin.call('staff.goods.dispatch', { purchaseId, tracking: TRACKING });
  await admin.call('staff.goods.deliver', { purchaseId });
}
