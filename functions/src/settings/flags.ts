import { Refusal } from '@urjapath/domain/errors';
import { offers, type Operator, type SiteService } from '@urjapath/domain/flags';
import { collection } from '../core/collection';
import type { Server } from '../core/server';

export const operators = collection<Operator>('operators');

/** Reads outside any transaction, so that purchases do not queue on one shared document. */
export async function requireService(server: Server, operatorId: string, service: SiteService) {
  if (!offers(await operators.read(server.db, operatorId), service)) {
    throw new Refusal('feature_off');
  }
}
