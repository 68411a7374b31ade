import { Command, CommanderError, Option } from 'commander';
import { commands } from './commands';
import type { Context } from './context';

// Read before parsing, so that a mistake in the arguments is reported as JSON too.
const wantsJson = process.argv.includes('--json');

function print(json: object, text: string): void {
  process.stdout.write(`${wantsJson ? JSON.stringify(json) : text.trimEnd()}\n`);
}

function fail(message: string): void {
  const error = message.replace(/^error: /, '').replace(/\s*\n\s*/g, ' ');
  if (wantsJson) print({ error }, error);
  process.stderr.write(`error: ${error}\n`);
  process.exitCode = 1;
}

const program = new Command('ops')
  .description('Urjapath’s command line for operators')
  .option('--json', 'print one JSON object on standard output, errors included')
  .addOption(new Option('--project <id>', 'the Firebase project to work on').env('GCLOUD_PROJECT'))
  .configureHelp({ showGlobalOptions: true })
  .configureOutput({ writeOut: (help) => print({ help }, help), outputError: () => undefined })
  .exitOverride();

const context: Context = {
  print,
  async withServer(work) {
    const { withServer } = await import('./server');
    return withServer(program.opts<{ project?: string }>().project, work);
  },
};

for (const addTo of commands) addTo(program, context);

try {
  await program.parseAsync();
} catch (error) {
  if (!(error instanceof CommanderError)) {
    fail(error instanceof Error ? error.message : String(error));
  } else if (error.exitCode !== 0) {
    fail(error.code === 'commander.help' ? 'Name one of the commands.' : error.message);
  }
}
