import type { SignedInUser } from '@/store/auth';
import { useAppSelector } from '@/store/hooks';

/** Null for a guest. It is known from the first render, with or without a connection. */
export function useUser(): SignedInUser | null {
  return useAppSelector((state) => state.auth.user);
}
