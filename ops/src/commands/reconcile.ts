import { InvalidArgumentError, Option } from 'commander';
import type { OpsCommand } from '../context';
import type { ReconcileOptions } from '../reconcile';

const MAX_DAYS = 3650;

function parseDays(value: string): number {
  const days = Number(value);
  if (Number.isInteger(days) && days >= 1 && days <= MAX_DAYS) return days;
  throw new InvalidArgumentError(`It must be an integer from 1 to ${MAX_DAYS}.`);
}

export const reconcile: OpsCommand = (program, { print, withServer }) => {
  program
    .command('reconcile')
    .description('check money, holds, invoices and points; exit with 1 unless all are verified')
    .option('--days <count>', 'skip purchases that closed earlier (default: skip none)', parseDays)
    .addOption(new Option('--resume <token>', 'continue an interrupted run').conflicts('days'))
    .action(async (options: ReconcileOptions) => {
      const { formatReport, runReconciliation } = await import('../reconcile');
      const { createPaymentProviders } = await import('@urjapath/functions/payment-providers');
      const paymentProviders = createPaymentProviders();
      const interruption = new AbortController();
      process.on('SIGINT', () => interruption.abort(new Error('interrupted')));
      const report = await withServer((server) =>
        runReconciliation({ ...server, paymentProviders }, options, interruption.signal),
      );
      print(report, formatReport(report));
      if (!report.ok) process.exitCode = 1;
    });
};
