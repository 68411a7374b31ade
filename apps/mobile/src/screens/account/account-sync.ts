import { useAccountSync } from '@/hooks/use-account-sync';

export function AccountSync() {
  useAccountSync();
  return null;
}
