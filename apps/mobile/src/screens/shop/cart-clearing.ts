import { useCartClearing } from './use-cart';

export function CartClearing() {
  useCartClearing();
  return null;
}
