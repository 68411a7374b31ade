import type { Session, SessionFailure } from '@urjapath/domain/charging';
import { reliabilityPolicy } from '@urjapath/domain/policy';
import type { reliabilityRequests } from '@urjapath/domain/requests';
import type { Instant } from '@urjapath/domain/time';
import { readCharger } from '../charging/offers';
import { sessionEnded } from '../charging/records';
import { raiseAttention } from '../core/attention';
import type { Handlers } from '../core/call';
import { callerKey } from '../core/caller';
import { collection } from '../core/collection';
import type { Feature } from '../core/feature';
import { digest } from '../core/ids';
import { limitGuestAddress, spend } from '../core/limits';
import type { Work } from '../core/work';
import { evseChanged } from '../stations/events';
import { stations } from '../stations/records';
import { findAlternatives } from './alternatives';
import { countHappening, rescoring, siteTallies, type Happening } from './score';

/** Who reported which charger, as a hash. `deleteAt` is for Firestore's time-to-live policy. */
const faultReports = collection<{ id: string; until: Instant; deleteAt: Date }>('faultReports');

/** False if this caller has already reported this charger recently. */
async function tryRecordReport(work: Work, reporterKey: string | null, evseKey: string) {
  const id = digest(reporterKey, evseKey);
  if (work.now < ((await work.get(faultReports, id))?.until ?? 0)) return false;
  const until = work.now + reliabilityPolicy.sameReportGap;
  work.put(faultReports, { id, until, deleteAt: new Date(until) });
  return true;
}

/** A driver who never plugs in can cause any failure that counts as a report. */
const countByFailure: Partial<Record<SessionFailure, Happening['counts']>> = {
  rejected: 'failedStarts',
  inoperative: 'failedStarts',
  timeout: 'reports',
  invalid: 'reports',
  not_plugged_in: 'reports',
};

async function countSession(work: Work, session: Session): Promise<void> {
  const { stationId, failure, energyWh, userId, connector } = session;
  const counts = failure ? countByFailure[failure] : energyWh > 0 && 'starts';
  if (!counts) return;
  if (
    counts === 'reports' &&
    !(userId && (await tryRecordReport(work, userId, connector.evseKey)))
  ) {
    return;
  }
  countHappening.defer(work, { stationId, counts, at: work.now });
}

const handlers: Handlers<keyof typeof reliabilityRequests> = {
  async 'station.reportFault'(call, input) {
    const { caller } = call;
    const { station, connector } = await readCharger(call.server, input);
    return call.commit(async (work) => {
      if (!(await tryRecordReport(work, callerKey(caller), connector.evseKey))) return null;
      await spend(work, `reports ${callerKey(caller)}`, reliabilityPolicy.reportsPerCaller);
      await limitGuestAddress(work, 'reports', caller, reliabilityPolicy.guestReportsPerAddress);
      raiseAttention(work, 'fault_reported', connector.evseKey, {
        operatorId: station.operatorId,
        detail: `${station.name}, ${connector.label}: ${input.kind.replaceAll('_', ' ')}`,
      });
      // Guests cost nothing to invent, so their reports reach the operator but not the score.
      if (caller.userId) {
        countHappening.defer(work, { stationId: station.id, counts: 'reports', at: work.now });
      }
      return null;
    });
  },

  'station.alternatives': findAlternatives,
};

export const reliability: Feature = {
  handlers,
  deadlines: [rescoring],
  tasks: [countHappening],
  listeners: [
    sessionEnded.listen(countSession),

    evseChanged.listen(async (work, { stationId, from, to }) => {
      const changesUptime = [from, to].some(
        (status) => status === 'outoforder' || status === 'unknown',
      );
      const isNew = async () =>
        (await work.get(stations, stationId))?.reliabilityScore === null &&
        !(await siteTallies.read(work.server.db, stationId));
      if (changesUptime || (await isNew())) work.merge(siteTallies, stationId, { dueAt: work.now });
    }),
  ],
};
