import { LegalNotice } from '@/components/legal-notice';
import { canBook } from '@/screens/station/booking-actions';
import type { SectionProps } from './props';

/** Swap now and Fill now can pay from this screen's footer, with no checkout screen of ours. */
export function CheckoutNotice(at: SectionProps) {
  return canBook(at, 'swap') || canBook(at, 'fuel') ? <LegalNotice context="checkout" /> : null;
}
