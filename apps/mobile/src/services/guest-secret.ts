import { randomUUID } from 'expo-crypto';
import { backend } from './backend';

const NAME = 'guest-secret';

let secret: Promise<string> | undefined;

async function makeSecret(): Promise<string> {
  const made = `${randomUUID()}-${randomUUID()}`;
  await backend().adapters.secrets.set(NAME, made);
  return made;
}

async function loadOrMake(): Promise<string> {
  return (await backend().adapters.secrets.get(NAME)) || makeSecret();
}

function remember(coming: Promise<string>): Promise<string> {
  secret = coming.catch((error: unknown) => {
    secret = undefined;
    throw error;
  });
  return secret;
}

/** Proves that a guest's purchase is this phone's. It is stored before anything can use it. */
export function guestSecret(): Promise<string> {
  return secret ?? remember(loadOrMake());
}

/** The next person to use this phone starts with a secret of their own. */
export function replaceGuestSecret(): Promise<string> {
  return remember(makeSecret());
}
