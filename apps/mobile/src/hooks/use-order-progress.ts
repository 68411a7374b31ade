import { StackActions, useIsFocused, useNavigation } from '@react-navigation/native';
import type { Instant } from '@urjapath/domain/time';
import { useEffect } from 'react';
import { useCountdown } from './use-now';
import { usePurchaseRequest } from './use-purchase';

/** Milliseconds until `dueAt`. At zero it has the server apply the deadline ahead of the sweep. */
export function useOrderDeadline(purchaseId: string, dueAt: Instant | null | undefined): number {
  const { run } = usePurchaseRequest();
  return useCountdown(dueAt, () => void run('purchase.check', purchaseId));
}

/** Replaces the focused screen with the purchase's receipt once `isClosed` is true. */
export function useReceiptRedirect(purchaseId: string, isClosed: boolean): void {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  useEffect(() => {
    if (isClosed && isFocused) navigation.dispatch(StackActions.replace('Receipt', { purchaseId }));
  }, [navigation, isClosed, isFocused, purchaseId]);
}
