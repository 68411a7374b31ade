import { randomUUID } from 'expo-crypto';

export function newRequestId(): string {
  return randomUUID();
}
