import { listedKinds, listFields, type Cells } from '@urjapath/domain/lists';
import { fuels } from '@urjapath/domain/stations';
import { InvalidArgumentError, Option } from 'commander';
import type { OpsCommand } from '../context';
import type { ImportOptions } from '../importing';
import { createReasonOption } from './reason-option';

function addColumn(pair: string, named: Cells = {}): Cells {
  const [, name, title] = /^(\w+)=(.+)$/.exec(pair) ?? [];
  const field = listFields.find((known) => known === name);
  if (!field)
    throw new InvalidArgumentError(`Write FIELD=TITLE, with one of: ${listFields.join(', ')}.`);
  return { ...named, [field]: title };
}

export const importStations: OpsCommand = (program, context) => {
  program
    .command('import-stations')
    .description('put a list of charging, swap or fuel stations on the map')
    .argument('<file>', 'a CSV, gzipped CSV or XLSX file')
    .addOption(new Option('--kind <kind>', 'for rows that do not say').choices(listedKinds))
    .addOption(new Option('--fuel <fuel>', 'for fuel stations whose rows name none').choices(fuels))
    .option(
      '--column <field=title>',
      `name a column; repeat for more (${listFields.join(', ')})`,
      addColumn,
    )
    .option('--encoding <name>', 'for a CSV file that is not UTF-8, such as windows-1252 or utf-16')
    .option('--dry-run', 'only read the file; needs no project')
    .addOption(createReasonOption())
    .action(async (file: string, options: ImportOptions) => {
      const { importFile } = await import('../importing');
      await importFile(file, options, context);
    });
};
