import { getStartFailure } from '@urjapath/domain/ocpi';
import { newId } from '../core/ids';
import { task } from '../core/outbox';
import { Work } from '../core/work';
import { startRefused } from './reports';
import { chargerFields, exchangeCommand, type CommandRef, type CommandReply } from './send-command';
import { chargeTokens, referenceOf, tokenFor, type ChargeToken, type TokenOrder } from './tokens';

/** Takes a start's response or its result. A session that has begun outranks either. */
export async function takeStartResult(
  work: Work,
  command: CommandRef,
  { result, message }: CommandReply,
) {
  const failure = getStartFailure(result, message);
  if (!failure) return;
  const token = await work.need(chargeTokens, command.tokenId);
  const { start, session, purchaseId } = token;
  if (start?.commandId !== command.commandId || start.refusal || session?.begun) return;
  work.put(chargeTokens, { ...token, blocked: true, start: { ...start, refusal: result } });
  await work.emit(startRefused, { purchaseId, failure });
}

export const startTask = task<CommandRef>({
  name: 'network.start',
  retry: false,
  async run(server, command, read) {
    const token = await read(chargeTokens, command.tokenId);
    if (!token || token.blocked) return 'done';
    const reply = await exchangeCommand(server, token, {
      type: 'START_SESSION',
      commandId: command.commandId,
      fields: { ...chargerFields(server, token), connector_id: token.charger.connectorId },
    });
    if (reply.result !== 'ACCEPTED') {
      await Work.run(server, (work) => takeStartResult(work, command, reply), token.purchaseId);
    }
    return 'done';
  },
});

/** Makes the token of an abandoned start usable for another attempt. */
function resetToken(token: ChargeToken): ChargeToken {
  const abandonedSessionIds = [...(token.abandonedSessionIds ?? [])];
  if (token.session) abandonedSessionIds.push(token.session.id);
  return { ...token, blocked: false, start: null, session: null, cdrs: [], abandonedSessionIds };
}

/** Sends START_SESSION once per attempt, with the token of its reservation if it has one. */
export async function requestStart(work: Work, order: TokenOrder): Promise<void> {
  const stored = await tokenFor(work, order);
  const token = stored.start && stored.blocked ? resetToken(stored) : stored;
  if (token.start) return;
  const commandId = newId();
  const start = { commandId, at: work.now, refusal: null };
  work.put(chargeTokens, { ...token, start, stopCommandId: null });
  startTask.enqueue(work, { tokenId: token.id, commandId }, { purchaseId: order.purchaseId });
}

/** From now on a network that asks about the purchase's token is told BLOCKED. */
export async function blockToken(work: Work, purchaseId: string): Promise<void> {
  const token = await work.get(chargeTokens, referenceOf(purchaseId));
  if (token && !token.blocked) work.put(chargeTokens, { ...token, blocked: true });
}
