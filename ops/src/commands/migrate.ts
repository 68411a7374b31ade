import type { StepReport } from '@urjapath/functions/migrations/run';
import type { OpsCommand } from '../context';

const DESCRIPTION =
  'Converts the data of an earlier release to the current format. Run it after every deploy. ' +
  'It is safe beside live traffic. After an interruption, run it without --rescan to continue.';

function formatStep({ id, status, documentCount }: StepReport): string {
  return status === 'skipped' ? `${id}: already done` : `${id}: ${documentCount} checked`;
}

export const migrate: OpsCommand = (program, { print, withServer }) => {
  program
    .command('migrate')
    .summary('convert the data of an earlier release to the current format')
    .description(DESCRIPTION)
    .option('--rescan', 'check every document again, also for steps that are already done')
    .action(async ({ rescan }: { rescan?: boolean }) => {
      const { runMigrations } = await import('@urjapath/functions/migrations/run');
      const steps = await withServer((server) => runMigrations(server, { rescan }));
      print({ steps }, [...steps.map(formatStep), 'The data is up to date.'].join('\n'));
    });
};
