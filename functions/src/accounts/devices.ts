import { accountPolicy } from '@urjapath/domain/policy';
import type { CodeAnswer } from '@urjapath/domain/requests';
import { collection } from '../core/collection';
import { digest } from '../core/ids';
import type { Server } from '../core/server';

/** The devices that last signed in with a number, under the number's hash. */
interface KnownDevices {
  id: string;
  userId: string;
  keyHashes: string[];
}

const knownDevices = collection<KnownDevices>('knownDevices');

export async function readDevice(
  { db }: Server,
  { phone, deviceKey }: Pick<CodeAnswer, 'phone' | 'deviceKey'>,
) {
  if (!deviceKey) return null;
  const id = digest('devices', phone);
  const keyHash = digest(phone, deviceKey);
  const knownHashes = (await knownDevices.read(db, id))?.keyHashes ?? [];
  return { id, keyHash, knownHashes, isKnown: knownHashes.includes(keyHash) };
}

/** Null for a caller that sent no `deviceKey`. */
export type Device = Awaited<ReturnType<typeof readDevice>>;

export async function rememberDevice({ db }: Server, device: Device, userId: string) {
  if (!device || device.isKnown) return;
  const { id, keyHash, knownHashes } = device;
  const keyHashes = [keyHash, ...knownHashes].slice(0, accountPolicy.maxKnownDevices);
  await knownDevices.in(db).doc(id).set({ id, userId, keyHashes });
}
