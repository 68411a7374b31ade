import type { OpsCommand } from '../context';

export const price: OpsCommand = (program, { print }) => {
  program
    .command('price')
    .description('price a CDR’s periods by a tariff, to settle a dispute')
    .argument('<tariff>', 'a JSON file with one OCPI tariff')
    .argument('<cdr>', 'a JSON file with one OCPI CDR')
    .option('--zone <zone>', 'the station’s time zone', 'Asia/Kolkata')
    .action(async (tariffFile: string, cdrFile: string, { zone }: { zone: string }) => {
      const { priceFiles, describePricing } = await import('../pricing');
      const pricing = await priceFiles(tariffFile, cdrFile, zone);
      print(pricing, describePricing(pricing));
    });
};
