import type { PaymentMethod, Purchase } from '@urjapath/domain/purchases';
import type { Deadline, Server } from '../core/server';
import type { Work } from '../core/work';

/** All that a kind of purchase adds to the shared path, besides the quote that it gives `buy`. */
export interface Product {
  /**
   * The money arrived in time. Start the service, or `settle` at once if it can no longer be
   * given. It must not refuse: that would undo the record of the payment.
   */
  deliver(work: Work, purchase: Purchase): Promise<unknown>;
  /** The purchase ended unpaid, as its status says. Give back whatever it held. */
  release(work: Work, purchase: Purchase): Promise<unknown>;
  /**
   * The purchase has been settled, by this product or by another subject. End the product's record
   * and release what it held. Runs in the same transaction, before the invoice and the reward.
   */
  onSettled(work: Work, purchase: Purchase): Promise<unknown>;
  /** Of the records that share the purchase's id. `purchase.check` applies them. */
  deadlines: Deadline[];
  /** Set when only providers of one method may be used. */
  method?: PaymentMethod;
}

export function productOf(server: Server, { product }: Pick<Purchase, 'product'>): Product {
  return server.registry.products[product] as Product;
}
