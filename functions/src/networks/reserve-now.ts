import { writeDateTime, type HoldStatus } from '@urjapath/domain/ocpi';
import type { Instant } from '@urjapath/domain/time';
import { newId } from '../core/ids';
import { task } from '../core/outbox';
import { Work } from '../core/work';
import { holdChanged } from './reports';
import { chargerFields, sendCommand, type CommandRef } from './send-command';
import { chargeTokens, type ChargeToken, type Hold } from './tokens';

const isOpen = ({ status }: Hold) => status === 'asked' || status === 'held';

export async function takeReservationStatus(work: Work, command: CommandRef, status: HoldStatus) {
  const token = await work.need(chargeTokens, command.tokenId);
  const { reservation, purchaseId } = token;
  if (reservation?.commandId !== command.commandId || token.session?.begun) return;
  if (!isOpen(reservation) || reservation.status === status) return;
  work.put(chargeTokens, { ...token, reservation: { ...reservation, status } });
  await work.emit(holdChanged, { purchaseId, status });
}

/** Safe to repeat: the same reservation id replaces the hold. */
export const reserveTask = task<CommandRef>({
  name: 'network.reserve',
  retry: true,
  async run(server, command, read) {
    const { tokenId, commandId } = command;
    const token = await read(chargeTokens, tokenId);
    if (token?.reservation?.commandId !== commandId || token.start) return 'done';
    const { id, status, until } = token.reservation;
    if (status !== 'asked' || until <= server.clock.now()) return 'done';
    const fields = {
      ...chargerFields(server, token),
      reservation_id: id,
      expiry_date: writeDateTime(until),
    };
    const result = await sendCommand(server, token, { type: 'RESERVE_NOW', commandId, fields });
    if (result !== 'ACCEPTED') {
      await Work.run(
        server,
        (work) => takeReservationStatus(work, command, 'refused'),
        token.purchaseId,
      );
    }
    return 'done';
  },
});

interface Cancellation {
  /** As it was, since the token may have moved to another charger. */
  token: Pick<ChargeToken, 'id' | 'charger'>;
  reservationId: string;
  until: Instant;
}

export const cancelReservationTask = task<Cancellation>({
  name: 'network.cancelReservation',
  retry: true,
  async run(server, { token, reservationId, until }) {
    if (until <= server.clock.now()) return 'done';
    const fields = { reservation_id: reservationId };
    await sendCommand(server, token, { type: 'CANCEL_RESERVATION', commandId: newId(), fields });
    return 'done';
  },
});

export function reserve(work: Work, token: ChargeToken, until: Instant): void {
  const commandId = newId();
  const id = token.reservation && isOpen(token.reservation) ? token.reservation.id : newId();
  work.put(chargeTokens, { ...token, reservation: { id, commandId, status: 'asked', until } });
  reserveTask.enqueue(
    work,
    { tokenId: token.id, commandId },
    { purchaseId: token.purchaseId, partnerId: token.charger.networkId },
  );
}

export async function cancelReservation(work: Work, token: ChargeToken): Promise<void> {
  const { id, charger, reservation, purchaseId } = token;
  if (!reservation || !isOpen(reservation)) return;
  await work.patch(chargeTokens, id, { reservation: { ...reservation, status: 'released' } });
  cancelReservationTask.enqueue(
    work,
    { token: { id, charger }, reservationId: reservation.id, until: reservation.until },
    { purchaseId, partnerId: charger.networkId },
  );
}
