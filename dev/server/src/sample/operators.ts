import { newOperator, PLATFORM, type Operator } from '@urjapath/domain/flags';
import { gstStates, parseGstin } from '@urjapath/domain/input';
import { brands } from './brands';
import { showcase } from './showcase';

/** The states of the sample world's cities and highways. */
const STATE_CODES = [
  '03',
  '04',
  '06',
  '07',
  '08',
  '09',
  '19',
  '24',
  '27',
  '29',
  '32',
  '33',
  '36',
  '37',
];

/** The GSTIN of the same company in another state. */
function deriveGstin(mainGstin: string, stateCode: string): string {
  const stem = stateCode + mainGstin.slice(2, -1);
  const candidates = Array.from({ length: 36 }, (_, digit) =>
    parseGstin(stem + digit.toString(36)),
  );
  const gstin = candidates.find(Boolean);
  if (!gstin) throw new Error(`No check character completes the GSTIN ${stem}`);
  return gstin;
}

/** The companies, addresses and GSTINs are made up. Each GSTIN passes its checksum. */
function registered(id: string, name: string, address: string, gstin: string): Operator {
  const otherStates = STATE_CODES.filter((code) => id !== PLATFORM && !gstin.startsWith(code));
  const registrations = otherStates.map((code) => [
    code,
    { gstin: deriveGstin(gstin, code), address: `2 Sample Road, ${gstStates[code]}` },
  ]);
  return {
    ...newOperator(id, name),
    legal: { name: `${name} Private Limited`, address, gstin },
    registrations: Object.fromEntries(registrations),
  };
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
