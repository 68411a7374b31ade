import { mobilityPolicy } from '@urjapath/domain/policy';
import { useEffect, useState } from 'react';

/**
 * True just after mounting. Each step's button replaces the previous one's, so a double tap would
 * otherwise take two steps.
 */
export function useStepCooldown(): boolean {
  const [isCoolingDown, setIsCoolingDown] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setIsCoolingDown(false), mobilityPolicy.stepCooldown);
    return () => clearTimeout(timer);
  }, []);
  return isCoolingDown;
}
