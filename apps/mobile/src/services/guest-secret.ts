import { randomUUID } from 'expo-crypto';
import { backend } from './backend';

const NAME = 'guest-secret';

let secret: Promise<string> | undefined;

async function loadOrMake(): Promise<string> {
  const { secrets } = backend().adapters;
  const stored = await secrets.get(NAME);
  if (stored) return stored;
  const made = `${randomUUID()}-${randomUUID()}`;
  await secrets.set(NAME, made);
  return made;
}

/** Proves that a guest's purchase is this phone's. It is stored before anything can use it. */
export function guestSecret(): Promise<string> {
  secret ??= loadOrMake().catch((error: unknown) => {
    secret = undefined;
    throw error;
  });
  return secret;
}
