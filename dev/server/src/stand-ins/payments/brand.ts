import { createHmac, timingSafeEqual } from 'node:crypto';
import type { ProviderOption } from '@urjapath/domain/purchases';

/** What sets one made-up provider apart from the other. */
export interface Brand {
  option: ProviderOption;
  checkout: 'url' | 'form';
  /** An earlier `expiresAt` is refused, as Razorpay's payment links do. */
  minExpiryMs?: number;
  /** False for a provider that, like PhonePe, reports a refund only by its id. */
  canListRefunds: boolean;
  colour: string;
  secret: string;
}

export const MIN_REFUND_PAISE = 100;
export const SIGNATURE_HEADER = 'x-webhook-signature';

export function sign(brand: Brand, content: string | Buffer): string {
  return createHmac('sha256', brand.secret).update(content).digest('hex');
}

export function isSigned(brand: Brand, content: string | Buffer, signature = ''): boolean {
  const expected = Buffer.from(sign(brand, content));
  const given = Buffer.from(signature);
  return given.length === expected.length && timingSafeEqual(given, expected);
}
