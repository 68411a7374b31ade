import type { Purchase } from '@urjapath/domain/purchases';
import { useTranslation } from 'react-i18next';
import { useAdapters } from './use-adapters';
import { useToast } from './use-toast';

/** Opens an unpaid purchase's checkout. Only the server can say what came of it. */
export function useCheckout() {
  const { t } = useTranslation();
  const { checkout } = useAdapters();
  const toast = useToast();
  return async ({ state, payment }: Purchase) => {
    if (state !== 'unpaid' || !payment?.checkoutUrl) return;
    const opened = await checkout.open(payment.checkoutUrl).catch(() => false);
    if (!opened)
      toast({
        tone: 'amber',
        message: t('payment.cannotOpen', { provider: payment.providerName }),
      });
  };
}
