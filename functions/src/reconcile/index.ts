import { reconcilePolicy } from '@urjapath/domain/policy';
import { raiseAttention } from '../core/attention';
import { collection } from '../core/collection';
import type { Feature } from '../core/feature';
import type { Job, Server } from '../core/server';
import { Work } from '../core/work';
import { formatDiscrepancy, type Discrepancy } from './discrepancy';
import { reconcilePages, type ReconcileCursor } from './run';
import type { Period } from './scans';

export const DAILY_RUN_ID = 'daily';

/** `reconcileRuns/daily`: the checkpoint of the current run, or the last finished one. */
interface ReconcileRun {
  id: string;
  period: Period;
  cursor: ReconcileCursor | null;
  finished: boolean;
}

export const reconcileRuns = collection<ReconcileRun>('reconcileRuns');

/** Each period starts where the previous one ended, so an outage leaves no gap. */
async function loadRun(server: Server): Promise<ReconcileRun> {
  const previous = await reconcileRuns.read(server.db, DAILY_RUN_ID);
  if (previous && !previous.finished) return previous;
  const period = { since: previous?.period.until ?? null, until: server.clock.now() };
  return { id: DAILY_RUN_ID, period, cursor: null, finished: false };
}

function reportDiscrepancy(work: Work, discrepancy: Discrepancy): void {
  const { kind, path, purchaseId } = discrepancy;
  if (kind === 'awaiting_poll') return;
  // An outage of a provider or of the sweep affects many records, and gets one item.
  const isOutage = kind === 'provider_unavailable' || kind === 'overdue';
  const subjectId = isOutage ? kind : `${kind}~${path.replaceAll('/', '~')}`;
  const detail = formatDiscrepancy(discrepancy);
  raiseAttention(work, 'books_differ', subjectId, { purchaseId, detail });
}

export const reconcileJob: Job = {
  name: 'reconcile',
  every: reconcilePolicy.interval,
  async run(server, hasTime) {
    const run = await loadRun(server);
    for await (const { discrepancies, cursor } of reconcilePages(server, run.period, run.cursor)) {
      await Work.run(server, async (work) => {
        for (const discrepancy of discrepancies) reportDiscrepancy(work, discrepancy);
        work.put(reconcileRuns, { ...run, cursor });
      });
      if (!hasTime()) return 'later';
    }
    await Work.run(server, async (work) =>
      work.put(reconcileRuns, { ...run, cursor: null, finished: true }),
    );
    return 'done';
  },
};

export const reconciliation: Feature = { jobs: [reconcileJob] };
