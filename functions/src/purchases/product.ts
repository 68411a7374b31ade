import type { Refusal } from '@urjapath/domain/errors';
import type { PaymentMethod, Purchase } from '@urjapath/domain/purchases';
import type { Deadline, Server } from '../core/server';
import type { Work } from '../core/work';

/** How a product takes its scarce resources. The purchase path decides when: see holds.ts. */
export interface Inventory {
  /** Why `purchase`, which holds nothing, cannot have them now. It must not write. */
  findShortage(work: Work, purchase: Purchase): Promise<Refusal | null>;
  /** Takes them off sale, for a courtesy hold or at payment. It must not refuse. */
  acquire(work: Work, purchase: Purchase): Promise<unknown>;
  /** Set when a courtesy hold is shorter than the time to pay. */
  holdDuration?: number;
}

/** All that a kind of purchase adds to the shared path, besides the quote that it gives `buy`. */
export interface Product {
  /**
   * The money arrived in time. Start the service, or `settle` at once if it can no longer be
   * given. It must not refuse: that would undo the record of the payment.
   */
  deliver(work: Work, purchase: Purchase): Promise<unknown>;
  /** The purchase ended unpaid, as its status says. Give back what it took, unless `isUnheld`. */
  release(work: Work, purchase: Purchase): Promise<unknown>;
  /**
   * The purchase has been settled, by this product or by another subject. End the product's record
   * and release what it held. Runs in the same transaction, before the invoice and the reward.
   */
  onSettled(work: Work, purchase: Purchase): Promise<unknown>;
  /** Of the records that share the purchase's id. `purchase.check` applies them. */
  deadlines: Deadline[];
  inventory?: Inventory;
  /** Set when only providers of one method may be used. */
  method?: PaymentMethod;
}

export function productOf(server: Server, { product }: Pick<Purchase, 'product'>): Product {
  return server.registry.products[product] as Product;
}
