import { toOutcome, type Outcome } from '@urjapath/api';
import type { Purchase } from '@urjapath/domain/purchases';
import { SECOND } from '@urjapath/domain/time';
import { useCallback, useState } from 'react';
import { getPurchasePath } from '@/services/paths';
import { askAboutPurchase } from '@/services/purchases';
import { useAppSelector } from '@/store/hooks';
import { remoteState, type Remote } from './remote';
import { useLiveDoc } from './use-live';
import { useOnline } from './use-online';
import { usePoll } from './use-poll';
import { useTask } from './use-task';
import { useUser } from './use-user';

export function useGuestPurchases(): Purchase[] {
  return useAppSelector((state) => state.purchases.ofGuest);
}

/** `run(name, purchaseId)` gets, checks or abandons a purchase. */
export function usePurchaseRequest() {
  return useTask(askAboutPurchase);
}

function pollGap(purchase: Purchase | null | undefined, listening: boolean): number | null {
  // Webhooks get lost, so an open payment is checked even while its document is live.
  if (purchase?.state === 'unpaid') return (listening ? 10 : 3) * SECOND;
  if (listening) return null;
  if (!purchase || purchase.state === 'paid') return 15 * SECOND;
  return purchase.refunds.some(({ status }) => status !== 'succeeded') ? 10 * SECOND : Infinity;
}

/** Follows a purchase: live for its signed-in owner, by asking for a guest. Both survive offline. */
export function usePurchase(purchaseId: string): Remote<Purchase | null> {
  const online = useOnline();
  const remembered = useGuestPurchases().find(({ id }) => id === purchaseId);
  // One bought before signing in stays a guest's until the server says that it has been adopted.
  const listening = useUser() !== null && !remembered;
  const live = useLiveDoc<Purchase>(listening ? getPurchasePath(purchaseId) : null, {
    keep: 'personal',
  });
  const purchase = listening ? live.data : remembered;

  const [last, setLast] = useState<Outcome<Purchase>>();
  const question = purchase?.state === 'unpaid' ? 'purchase.check' : 'purchase.get';
  const ask = useCallback(
    () => toOutcome(askAboutPurchase(question, purchaseId)).then(setLast),
    [question, purchaseId],
  );
  usePoll(ask, pollGap(purchase, listening));

  if (listening) return live;
  const refused = last && 'error' in last ? last.error : undefined;
  return {
    ...remoteState({
      wanted: true,
      data: remembered ?? (last && 'result' in last ? last.result : undefined),
      confirmed: last !== undefined,
      failure: online ? refused : { code: 'offline', values: {} },
    }),
    retry: ask,
  };
}
