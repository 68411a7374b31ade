import { useNavigation } from '@react-navigation/native';
import type { Failure } from '@urjapath/domain/wire';
import { useAction } from './use-action';

export function isUnmatchedCode(failure: Failure | null): boolean {
  return failure?.code === 'ride_code_unknown' || failure?.code === 'locks_unavailable';
}

/** Looks up a scanned code, then opens that vehicle's confirmation or the debt that blocks it. */
export function useVehicleLookup() {
  const navigation = useNavigation();
  const { run, busy, error, reset } = useAction('ride.lookUp');

  /** Resolves to false if `code` could not be matched to a shared vehicle. */
  async function lookUpVehicle(code: string): Promise<boolean> {
    const outcome = await run({ code });
    if ('result' in outcome) {
      navigation.navigate('RideConfirm', outcome.result);
      return true;
    }
    if (outcome.error.code === 'ride_debt_owed') {
      reset();
      navigation.navigate('RideDebt');
    }
    return !isUnmatchedCode(outcome.error);
  }

  return { lookUpVehicle, busy, error, reset };
}
