import { z } from 'zod';
import { payChoice } from '../pay-choice';
import { shopPolicy } from '../policy';
import type { Purchase } from '../purchases';
import { id, text } from '../schemas';
import {
  goodsStates,
  productCategories,
  productDetails,
  typedAddress,
  type GoodsOrder,
  type ShopProduct,
} from '../shop';
import { paged, type Page } from './paging';
import { purchaseInput, returns, type RequestTable } from './spec';
import { admin, reason } from './staff';

const routine = purchaseInput.extend({ reason: reason.optional() });

export const shopRequests = {
  /** What is on sale, cheapest first. */
  'shop.products': {
    who: 'driver',
    flag: 'marketplace',
    input: paged.extend({ category: z.enum(productCategories).optional() }),
    result: returns<Page<ShopProduct>>(),
  },
  /** Today's price and stock of some products. Those no longer on sale are left out. */
  'shop.lookUp': {
    who: 'driver',
    flag: 'marketplace',
    input: z.object({ productIds: z.array(id).max(shopPolicy.maxLines) }),
    result: returns<ShopProduct[]>(),
  },
  'shop.buy': {
    who: 'driver',
    flag: 'marketplace',
    input: z.object({
      items: z
        .array(z.object({ productId: id, quantity: z.int().min(1).max(shopPolicy.maxQuantity) }))
        .min(1)
        .max(shopPolicy.maxLines)
        .refine((items) => new Set(items.map((item) => item.productId)).size === items.length),
      address: typedAddress,
      /** The total that the driver was shown. A dearer one is refused. */
      shownPaise: z.int().min(0),
      pay: payChoice,
    }),
    result: returns<Purchase>(),
  },
  /** Free until dispatch. It works with the flag off, since the order is already paid for. */
  'shop.cancel': { who: 'driver', input: purchaseInput, result: returns<null>() },

  /** Every product, listed or not, by English name. */
  'staff.product.list': { who: admin, input: paged, result: returns<Page<ShopProduct>>() },
  /** Without `productId` it adds a product, with no stock. */
  'staff.product.save': {
    who: admin,
    input: z.object({ productId: id.optional(), details: productDetails, reason }),
    result: returns<ShopProduct>(),
  },
  /** Adds to the stock, or takes from it. A total would undo the sales made while it was typed. */
  'staff.product.changeStock': {
    who: admin,
    input: z.object({ productId: id, change: z.int().min(-100_000).max(100_000), reason }),
    result: returns<ShopProduct>(),
  },
  /** Orders that wait for staff come oldest first, and ended ones newest first. */
  'staff.goods.list': {
    who: admin,
    input: paged.extend({ state: z.enum(goodsStates) }),
    result: returns<Page<GoodsOrder & { purchase: Purchase }>>(),
  },
  /** On an order that is already shipped, it corrects the tracking. */
  'staff.goods.dispatch': {
    who: admin,
    input: routine.extend({
      tracking: z.object({
        courier: text(60),
        number: text(60),
        url: z
          .url({ protocol: /^https$/ })
          .max(500)
          .nullable()
          .default(null),
      }),
    }),
    result: returns<null>(),
  },
  'staff.goods.deliver': { who: admin, input: routine, result: returns<null>() },
  /** Refunds in full. `restock` says whether the goods can be sold again. */
  'staff.goods.cancel': {
    who: admin,
    input: purchaseInput.extend({ restock: z.boolean(), reason }),
    result: returns<null>(),
  },
} as const satisfies RequestTable;
