import { newOperator, PLATFORM, type Operator } from '@urjapath/domain/flags';
import { brands } from './brands';
import { showcase } from './showcase';

/** The companies, addresses and GSTINs are made up. Each GSTIN passes its checksum. */
function registered(id: string, name: string, address: string, gstin: string): Operator {
  return { ...newOperator(id, name), legal: { name: `${name} Private Limited`, address, gstin } };
}

export const staffOperators = {
  palash: {
    ...registered('palash', 'Palash Fuels', '4 Sample Road, Bengaluru 560001', '29ZZZCP0001Z1Z6'),
    message: {
      en: 'Tyre air is free with every fill.',
      hi: 'हर बार ईंधन भरवाने पर टायर में हवा मुफ़्त है।',
    },
  },
  kadamba: newOperator('kadamba', 'Kadamba Clean Fuels'),
  jugnu: registered('jugnu', 'Jugnu Swap', '9 Sample Road, Bengaluru 560034', '29ZZZCJ0002Z1ZB'),
  myna: registered('myna', 'Myna Rides', '12 Sample Road, Bengaluru 560038', '29ZZZCM0006Z1Z4'),
} satisfies Record<string, Operator>;

/** The networks' other parties are left for a sync to create, with no legal details. */
export const sampleOperators: Operator[] = [
  ...Object.values(staffOperators),
  registered(
    showcase['2.2.1'].operatorId,
    brands.neelkanth.name,
    '21 Sample Road, Bengaluru 560025',
    '29ZZZCN0003Z1Z6',
  ),
  registered(
    showcase['2.3.0'].operatorId,
    brands.gulmohar.name,
    '7 Sample Marg, Mumbai 400051',
    '27ZZZCG0004Z1ZG',
  ),
  registered(PLATFORM, 'Urjapath', '1 Sample Road, Bengaluru 560001', '29ZZZCU0005Z1ZX'),
];
