import { randomUUID } from 'expo-crypto';
import { backend } from './backend';
import { cacheResult } from './cache-result';

const SECRET_NAME = 'device-key';

/** Lets the server recognize a phone that has signed in before. A sign-out keeps it. */
export const getDeviceKey = cacheResult(async () => {
  const { secrets } = backend().adapters;
  const storedKey = await secrets.get(SECRET_NAME);
  if (storedKey) return storedKey;
  const deviceKey = randomUUID();
  await secrets.set(SECRET_NAME, deviceKey);
  return deviceKey;
});
