import { useAccountSync } from './use-account-sync';

export function AccountSync() {
  useAccountSync();
  return null;
}
