import { useNavigation } from '@react-navigation/native';
import type { Outcome } from '@urjapath/api';
import { useEffect, useState } from 'react';

/** Leaves a form after a successful save, one render later, so that its `DiscardGuard` is off. */
export function useFinish() {
  const navigation = useNavigation();
  const [isFinished, setFinished] = useState(false);
  useEffect(() => {
    if (isFinished) navigation.goBack();
  }, [isFinished, navigation]);
  return { isFinished, finish: (outcome: Outcome<unknown>) => setFinished('result' in outcome) };
}
