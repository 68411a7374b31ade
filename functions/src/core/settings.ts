import { isOn, PLATFORM, type FlagName, type PlatformSettings } from '@urjapath/domain/flags';
import { collection } from './collection';
import type { Server } from './server';

export const settings = collection<PlatformSettings>('settings');

/** Reads outside any transaction, so that requests do not queue on one shared document. */
export async function isFlagOn(server: Server, flag: FlagName): Promise<boolean> {
  return isOn(await settings.read(server.db, PLATFORM), flag);
}
