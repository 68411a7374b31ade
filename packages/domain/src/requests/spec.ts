import { z } from 'zod';
import type { Role } from '../access';
import type { FlagName } from '../flags';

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

/** A document id. It cannot name another path, nor one of Firestore's reserved ids. */
export const id = z.string().regex(/^[A-Za-z0-9][\w~%.:*-]{0,299}$/);

export const purchaseInput = z.object({ purchaseId: id });

export const paise = z.int().min(0).max(10_00_000_00);

export const instant = z.int().min(0).max(4_102_444_800_000);

export const position = z.object({
  lat: z.number().min(-90).max(90),
  lng: z.number().min(-180).max(180),
});

export const text = (max: number) => z.string().trim().min(1).max(max);
