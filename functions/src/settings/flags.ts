import { Refusal } from '@urjapath/domain/errors';
import {
  isOn,
  offers,
  PLATFORM,
  type FlagName,
  type Operator,
  type PlatformSettings,
  type SiteService,
} from '@urjapath/domain/flags';
import { collection } from '../core/collection';
import type { Server } from '../core/server';

export const settings = collection<PlatformSettings>('settings');
export const operators = collection<Operator>('operators');

// Both read outside any transaction, so that purchases do not queue on one shared document.

export async function isFlagOn(server: Server, flag: FlagName): Promise<boolean> {
  return isOn(await settings.read(server.db, PLATFORM), flag);
}

export async function requireService(server: Server, operatorId: string, service: SiteService) {
  if (!offers(await operators.read(server.db, operatorId), service)) {
    throw new Refusal('feature_off');
  }
}
