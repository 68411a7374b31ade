import type { OpsCommand } from '../context';
import { readJsonFile } from '../files';

export const checkFeed: OpsCommand = (program, { print }) => {
  program
    .command('check-feed')
    .description('show what the server would make of a saved OCPI locations reply')
    .argument('<file>', 'a JSON file: a reply, a list of locations or one location')
    .action(async (file: string) => {
      const { inspectFeed } = await import('@urjapath/functions/ingest/inspect');
      const { stations, skipped } = inspectFeed(await readJsonFile(file), Date.now());
      const connectors = stations.flatMap((station) => station.connectors);
      const lines = [
        `Stations: ${stations.length}`,
        `Connectors: ${connectors.length}`,
        `  with an unrecognised plug: ${connectors.filter((one) => one.standard === 'other').length}`,
        `  with no power rating: ${connectors.filter((one) => one.powerKw === 0).length}`,
        `Skipped: ${skipped.length}`,
        ...skipped.map(({ sourceId, reason }) => `  ${JSON.stringify(sourceId)}: ${reason}`),
      ];
      print({ stations, skipped }, lines.join('\n'));
    });
};
