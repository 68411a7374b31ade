import { useIsFocused, useNavigation } from '@react-navigation/native';
import { isDefinite, type Outcome } from '@urjapath/api';
import { isFleetChoice } from '@urjapath/domain/pay-choice';
import type { Purchase } from '@urjapath/domain/purchases';
import type { InputOf } from '@urjapath/domain/requests';
import { SECOND } from '@urjapath/domain/time';
import type { Failure } from '@urjapath/domain/wire';
import { useEffect, useEffectEvent, useState } from 'react';
import { placeOrder } from '@/services/purchases';
import type { BuyRequest } from '@/store/purchases';
import { useCheckout } from './use-checkout';
import { useOnline } from './use-online';
import { usePurchase } from './use-purchase';
import { useSetting } from './use-setting';
import { useTask } from './use-task';

const ASK_AGAIN_AFTER = 3 * SECOND;

export interface Buying {
  busy: boolean;
  /** The reply was lost, and the same request is being sent again until one comes. */
  checking: boolean;
  error: Failure | null;
}

/** Leaves a form that the driver has come back to once its order is paid, so they do not pay twice. */
function usePaidRedirect(purchaseId: string | null): void {
  const navigation = useNavigation();
  const state = usePurchase(purchaseId).data?.state;
  const isPaid = useIsFocused() && (state === 'paid' || state === 'settled');
  useEffect(() => {
    if (purchaseId && isPaid) navigation.navigate('Payment', { purchaseId });
  }, [navigation, purchaseId, isPaid]);
}

/** Buys anything: sends the request, opens the provider's checkout and shows the Payment screen. */
export function useBuy<Name extends BuyRequest>(
  name: Name,
): Buying & { buy(input: InputOf<Name>): Promise<Outcome<Purchase>> } {
  const navigation = useNavigation();
  const focused = useIsFocused();
  const online = useOnline();
  const openCheckout = useCheckout();
  const [, rememberProvider] = useSetting('lastProviderId');
  const [unanswered, setUnanswered] = useState<InputOf<BuyRequest> | null>(null);
  const [placedId, setPlacedId] = useState<string | null>(null);
  usePaidRedirect(placedId);

  const { run, busy, error } = useTask(async (input: InputOf<BuyRequest>) => {
    const purchase = await placeOrder(name, input);
    if (!isFleetChoice(input.pay)) rememberProvider(input.pay.providerId);
    navigation.navigate('Payment', { purchaseId: purchase.id });
    const isRetry = name === 'purchase.pay';
    if (!isRetry) setPlacedId(purchase.id);
    // The checkout would cover the warning that nothing is held.
    const needsWarning = purchase.isUnheld && !isRetry;
    if (!purchase.funding && !needsWarning) void openCheckout(purchase);
    return purchase;
  });

  async function buy(input: InputOf<BuyRequest>) {
    const outcome = await run(input);
    const undecided = 'error' in outcome && !isDefinite(outcome.error);
    setUnanswered(undecided && (outcome.error.code === 'timeout' || unanswered) ? input : null);
    return outcome;
  }

  const askAgain = useEffectEvent(buy);
  useEffect(() => {
    if (!unanswered || busy || !online || !focused) return;
    const timer = setTimeout(() => void askAgain(unanswered), ASK_AGAIN_AFTER);
    return () => clearTimeout(timer);
  }, [unanswered, busy, online, focused]);

  return { buy, busy, checking: unanswered !== null, error: unanswered ? null : error };
}
