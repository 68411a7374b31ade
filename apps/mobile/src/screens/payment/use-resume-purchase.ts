import { useNavigation } from '@react-navigation/native';
import { toOutcome } from '@urjapath/api';
import { useEffect, useRef } from 'react';
import { useOnline } from '@/hooks/use-online';
import { interruptedPurchase } from '@/services/purchases';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { paymentLeft, paymentOpened } from '@/store/purchases';

/** Marks a Payment screen as the place to come back to, until the driver leaves it. */
export function useResumePoint(purchaseId: string): void {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  useEffect(() => {
    dispatch(paymentOpened(purchaseId));
    // Not on unmount: Android also unmounts the app when it ends it in the background.
    return navigation.addListener('beforeRemove', () => dispatch(paymentLeft(purchaseId)));
  }, [dispatch, navigation, purchaseId]);
}

/** After a relaunch, goes back to the payment that was under way. */
export function useResumePurchase(): void {
  const navigation = useNavigation();
  const online = useOnline();
  const { unanswered, paying } = useAppSelector((state) => state.purchases);
  const interrupted = useRef(unanswered !== null || paying !== null);

  useEffect(() => {
    if (!interrupted.current) return;
    interrupted.current = false;
    void toOutcome(interruptedPurchase()).then((outcome) => {
      if ('error' in outcome) interrupted.current = true;
      else if (outcome.result) navigation.navigate('Payment', { purchaseId: outcome.result });
    });
  }, [navigation, online]);
}
