import { DAY } from '@urjapath/domain/time';
import { describeError, type Server } from '@urjapath/functions/core/server';
import {
  formatDiscrepancy,
  summarizeDiscrepancies,
  type Discrepancy,
} from '@urjapath/functions/reconcile/discrepancy';
import { reconcilePages } from '@urjapath/functions/reconcile/run';
import { z } from 'zod';

export interface ReconcileOptions {
  days?: number;
  /** The `resumeToken` of an unfinished run. */
  resume?: string;
}

const checkpointSchema = z.object({
  period: z.object({ since: z.number().nullable(), until: z.number() }),
  cursor: z
    .object({ scanName: z.string(), path: z.string(), rangeValue: z.number().nullable() })
    .nullable(),
});
type Checkpoint = z.infer<typeof checkpointSchema>;

function encodeToken(checkpoint: Checkpoint): string {
  return Buffer.from(JSON.stringify(checkpoint)).toString('base64url');
}

function decodeToken(token: string): Checkpoint {
  try {
    return checkpointSchema.parse(JSON.parse(Buffer.from(token, 'base64url').toString()));
  } catch (cause) {
    throw new Error('--resume must be the token that an unfinished run printed.', { cause });
  }
}

function createCheckpoint(server: Server, days: number | undefined): Checkpoint {
  const until = server.clock.now();
  return { period: { since: days ? until - days * DAY : null, until }, cursor: null };
}

/** Stops after the current page once `signal` aborts, and reports a token to resume with. */
export async function runReconciliation(
  server: Server,
  { days, resume }: ReconcileOptions,
  signal?: AbortSignal,
) {
  const checkpoint = resume === undefined ? createCheckpoint(server, days) : decodeToken(resume);
  const found: Discrepancy[] = [];
  let purchases = 0;
  let error: string | undefined;
  try {
    for await (const page of reconcilePages(server, checkpoint.period, checkpoint.cursor)) {
      purchases += page.purchaseCount;
      found.push(...page.discrepancies);
      checkpoint.cursor = page.cursor;
      signal?.throwIfAborted();
    }
  } catch (cause) {
    error = describeError(cause);
  }
  const failures = found.filter(({ kind }) => kind !== 'awaiting_poll');
  const unverified = found.filter(({ kind }) => kind === 'provider_unavailable');
  return {
    ok: error === undefined && failures.length === 0,
    purchases,
    ...summarizeDiscrepancies(failures),
    awaitingPoll: found.length - failures.length,
    discrepancies: found.filter(({ kind }) => kind !== 'provider_unavailable'),
    providerErrors: [...new Set(unverified.map(({ detail }) => detail))],
    error,
    resumeToken: error === undefined ? null : encodeToken(checkpoint),
  };
}

export function formatReport(report: Awaited<ReturnType<typeof runReconciliation>>): string {
  const lines = [
    `Purchases checked: ${report.purchases}`,
    `Paise unaccounted for: ${report.lostPaise}`,
    `Sold twice: ${report.doubleSold}`,
    `Stuck or still held: ${report.stuck}`,
    `Wrong invoices: ${report.wrongInvoices}`,
    `Wrong points: ${report.wrongPoints}`,
    `Results that the next poll will record: ${report.awaitingPoll}`,
    `Payments not compared with their provider: ${report.unverifiedPayments}`,
    ...report.providerErrors.map((message) => `  ${message}`),
    ...report.discrepancies.map(formatDiscrepancy),
  ];
  if (report.resumeToken) {
    lines.push(`Stopped early: ${report.error}`, `Continue with --resume ${report.resumeToken}`);
  }
  return lines.join('\n');
}
