import { initialSessionFields, type ChargerHold, type Session } from '@urjapath/domain/charging';
import { chargingPolicy } from '@urjapath/domain/policy';
import { chargerHolds, sessions } from '../../charging/records';
import { purchases } from '../../purchases/records';
import type { MigrationStep } from '../step';

/** Adds the fields for polling, estimating between readings and reporting incidents. */
export const sessionPaceStep: MigrationStep<Session> = {
  id: 'session-pace',
  collection: sessions,
  async migrate(work, session) {
    if (session.quotedAt !== undefined) return;
    const purchase = await work.getUnlocked(purchases, session.id);
    const startBy = session.status === 'starting' ? session.dueAt : null;
    const derived: Partial<Session> = {
      startBy,
      startSentAt: startBy ? startBy - chargingPolicy.startTimeout : session.startedAt,
      floorWh: session.energyWh,
      energyIncreasedAt: session.readingAt,
      incident: session.awaitingRecord ? 'session_silent' : null,
    };
    const defaults: Partial<Session> = { ...initialSessionFields, ...derived };
    work.put(sessions, { ...defaults, ...session, quotedAt: purchase?.createdAt ?? work.now });
  },
};

/** Gives each off-sale charger the time at which it goes back on sale. Drops `unpaidHolds`. */
export const offSaleExpiryStep: MigrationStep<ChargerHold & { unpaidHolds?: unknown }> = {
  id: 'off-sale-expiry',
  collection: chargerHolds,
  migrate(work, { unpaidHolds, ...hold }) {
    if (hold.dueAt !== undefined) return;
    const resumeAt = (hold.lateStarts.at(-1) ?? work.now) + chargingPolicy.offSaleDuration;
    work.put(chargerHolds, { ...hold, dueAt: hold.offSale ? resumeAt : null });
  },
};
