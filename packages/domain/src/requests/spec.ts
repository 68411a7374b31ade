import { z } from 'zod';
import type { Role } from '../access';
import type { FlagName } from '../flags';
import { id } from '../schemas';

export interface RequestSpec {
  /** `buyer` is a signed-in driver or a guest with a secret. A list admits any of its roles. */
  who: 'anyone' | 'buyer' | 'driver' | readonly Role[];
  input: z.ZodType;
  result: unknown;
  /** Refused with `feature_off` unless this platform flag is on. */
  flag?: FlagName;
  maxBytes?: number;
}

export type RequestTable = Record<string, RequestSpec>;

/** Names a result's type. Results come from our own server, so nothing checks them at run time. */
export function returns<Result>(): Result {
  return undefined as Result;
}

export const purchaseInput = z.object({ purchaseId: id });
