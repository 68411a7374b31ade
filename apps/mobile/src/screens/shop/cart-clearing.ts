import { useCartClearing } from '@/hooks/use-cart';

export function CartClearing() {
  useCartClearing();
  return null;
}
