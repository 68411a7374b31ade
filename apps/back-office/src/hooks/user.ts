import { useEffect, useState } from 'react';
import { subscribeToUser, type User } from '../services/auth';

/** Undefined until the stored session has been restored, and null when signed out. */
export function useUser(): User | null | undefined {
  const [user, setUser] = useState<User | null>();
  useEffect(() => subscribeToUser(setUser), []);
  return user;
}
