import type { Purchase } from '@urjapath/domain/purchases';
import type { World } from './world';

function findProvider(world: World, { payment }: Purchase) {
  return world.hub.providers.find(({ id }) => id === payment?.providerId)!;
}

/** The provider pays the purchase's first refund a second time, under another key. */
export function plantDoubleRefund(world: World, purchase: Purchase): void {
  const provider = findProvider(world, purchase);
  const original = provider
    .books()
    .refunds.find(({ reference }) => reference === purchase.payment!.id);
  provider.refund({ ...original!, refundId: 'planted-duplicate' });
}

/** The provider captures the purchase's latest payment, and its webhook never arrives. */
export function plantLostWebhook(world: World, purchase: Purchase): void {
  const provider = findProvider(world, purchase);
  provider.faults.dropWebhooks = true;
  provider.pay(purchase.payment!.id);
  provider.faults.dropWebhooks = false;
}
