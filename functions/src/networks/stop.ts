import { networkPolicy } from '@urjapath/domain/policy';
import type { Instant } from '@urjapath/domain/time';
import { newId } from '../core/ids';
import { task } from '../core/outbox';
import type { Work } from '../core/work';
import { sendCommand, type CommandRef } from './send-command';
import { chargeTokens, referenceOf, type ChargeToken } from './tokens';

export const stopTask = task<CommandRef & { sessionId: string; giveUpAt: Instant }>({
  name: 'network.stop',
  retry: true,
  async run(server, { tokenId, commandId, sessionId, giveUpAt }, read) {
    const token = await read(chargeTokens, tokenId);
    // Only the newest stop is retried, so asking again never piles up work.
    if (token?.stopCommandId !== commandId || server.clock.now() > giveUpAt) return 'done';
    if (token.session?.id === sessionId && token.session.ended) return 'done';
    const fields = { session_id: sessionId };
    await sendCommand(server, token, { type: 'STOP_SESSION', commandId, fields });
    return 'done';
  },
});

/** With no session id yet, the wish is kept, and carried out when the session arrives. */
export async function stopSession(work: Work, tokenId: string, sessionId: string | null) {
  const commandId = newId();
  const { purchaseId, charger } = await work.patch(chargeTokens, tokenId, {
    stopCommandId: commandId,
  });
  const giveUpAt = work.now + networkPolicy.stopRetryFor;
  if (sessionId)
    stopTask.enqueue(
      work,
      { tokenId, commandId, sessionId, giveUpAt },
      { purchaseId, partnerId: charger.networkId },
    );
}

/** It needs no outbox entry, because its caller's deadline repeats it. */
export const singleStopTask = task<{
  token: Pick<ChargeToken, 'id' | 'charger'>;
  sessionId: string;
}>({
  name: 'network.stopOnce',
  retry: false,
  async run(server, { token, sessionId }) {
    const fields = { session_id: sessionId };
    await sendCommand(server, token, { type: 'STOP_SESSION', commandId: newId(), fields });
    return 'done';
  },
});

/**
 * Sends STOP_SESSION, unless the session has ended. It may be called again at any time. A caller
 * that does so until the session ends passes `retry: false`.
 */
export async function requestStop(
  work: Work,
  { purchaseId, retry = true }: { purchaseId: string; retry?: boolean },
): Promise<void> {
  const token = await work.get(chargeTokens, referenceOf(purchaseId));
  if (!token || token.session?.ended) return;
  if (!retry && token.session?.begun)
    singleStopTask.enqueue(work, { token, sessionId: token.session.id });
  else await stopSession(work, token.id, token.session?.id ?? null);
}
