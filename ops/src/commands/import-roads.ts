import { basename } from 'node:path';
import type { RoadSkip } from '@urjapath/domain/roads';
import type { OpsCommand } from '../context';
import { readUserFile } from '../files';
import { createReasonOption } from './reason-option';

const skipWords: [RoadSkip, string][] = [
  ['not_a_line', 'not a line'],
  ['not_a_main_road', 'not a main road'],
  ['not_open', 'not open to traffic'],
  ['bad_position', 'positions unreadable or outside India'],
];

export const importRoads: OpsCommand = (program, { print, withServer }) => {
  program
    .command('import-roads')
    .description('replace the roads that trips are planned on')
    .argument('<file>', 'GeoJSON lines with `highway` or `class` properties, gzipped or not')
    .option('--credit <text>', 'whom plans credit for the roads, in place of the file’s own credit')
    .addOption(createReasonOption())
    .action(async (file: string, options: { credit?: string; reason?: string }) => {
      const { parseRoadFile, roadsFrom } = await import('@urjapath/functions/roads/file');
      const { storeRoads } = await import('@urjapath/functions/roads/store');
      const { runLoggedCommand } = await import('../audit');
      const built = roadsFrom(parseRoadFile(await readUserFile(file)));
      const { roads, rows, skipped } = built;
      const credit = options.credit?.trim() || built.credit;
      const { storedBytes } = await withServer((server) =>
        runLoggedCommand(server, 'import-roads', { fileName: basename(file), ...options }, () =>
          storeRoads(server, { ...built, credit }),
        ),
      );
      const nodes = new Set(rows.flatMap(([from, to]) => [from, to])).size;
      const lines = [
        `Roads: ${roads}`,
        ...skipWords.flatMap(([why, words]) =>
          skipped[why] ? `Skipped, ${words}: ${skipped[why]}` : [],
        ),
        `Stored ${nodes} junctions and ${rows.length} stretches in ${Math.ceil(storedBytes / 1000)} kB.`,
        credit
          ? `Credit: ${credit}`
          : 'The file names nobody to credit. Add --credit if it should.',
      ];
      print({ roads, skipped, nodes, edges: rows.length, storedBytes, credit }, lines.join('\n'));
    });
};
