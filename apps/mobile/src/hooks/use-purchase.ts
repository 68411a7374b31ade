import { useIsFocused } from '@react-navigation/native';
import { toOutcome, type Outcome } from '@urjapath/api';
import type { Purchase } from '@urjapath/domain/purchases';
import { SECOND } from '@urjapath/domain/time';
import { useCallback, useEffect, useState } from 'react';
import { getPurchasePath } from '@/services/paths';
import { askAboutPurchase } from '@/services/purchases';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { failureShown } from '@/store/purchases';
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

function getPollInterval(purchase: Purchase | null | undefined, isListening: boolean) {
  // Webhooks get lost, so an open payment is checked even while its document is live.
  if (purchase?.state === 'unpaid') return (isListening ? 10 : 3) * SECOND;
  if (isListening) return null;
  const isRefunding = purchase?.refunds.some(({ status }) => status !== 'succeeded');
  return (isRefunding ? 10 : 15) * SECOND;
}

/** A guest's purchase that failed while none of its screens was open. */
export function useUnseenFailure(): Purchase | undefined {
  return useAppSelector(({ purchases }) =>
    purchases.ofGuest.find(({ id }) => id === purchases.unseenFailureId),
  );
}

function useFailureAcknowledgement(purchaseId: string | null): void {
  const dispatch = useAppDispatch();
  const isUnseen = useUnseenFailure()?.id === purchaseId;
  const isShown = useIsFocused() && isUnseen;
  useEffect(() => {
    if (isShown) dispatch(failureShown());
  }, [dispatch, isShown]);
}

/**
 * Follows a purchase: live for its signed-in owner, by polling for a guest. Both survive offline.
 * A null `purchaseId` follows nothing.
 */
export function usePurchase(purchaseId: string | null): Remote<Purchase | null> {
  const online = useOnline();
  const remembered = useGuestPurchases().find(({ id }) => id === purchaseId);
  // One bought before signing in stays a guest's until the server says that it has been adopted.
  const listening = useUser() !== null && !remembered;
  const live = useLiveDoc<Purchase>(listening && purchaseId ? getPurchasePath(purchaseId) : null, {
    keep: 'personal',
  });
  const purchase = listening ? live.data : remembered;
  useFailureAcknowledgement(purchaseId);

  const [last, setLast] = useState<Outcome<Purchase>>();
  const question = purchase?.state === 'unpaid' ? 'purchase.check' : 'purchase.get';
  const ask = useCallback(async () => {
    if (purchaseId) setLast(await toOutcome(askAboutPurchase(question, purchaseId)));
  }, [question, purchaseId]);
  usePoll(ask, purchaseId ? getPollInterval(purchase, listening) : null);

  if (listening || !purchaseId) return live;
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
