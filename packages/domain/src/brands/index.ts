/** Companies that go by several names: first the one on their signs. */
const BRANDS = [
  ['Indian Oil', 'IOCL', 'IOC', 'IndianOil'],
  ['Bharat Petroleum', 'BPCL'],
  ['Hindustan Petroleum', 'HPCL', 'HP'],
  ['Jio-bp', 'JioBP', 'Jio-bp pulse', 'Reliance BP', 'Reliance BP Mobility'],
  ['Nayara Energy', 'Nayara', 'Essar'],
  ['Indraprastha Gas', 'IGL'],
  ['Mahanagar Gas', 'MGL'],
  ['Tata Power', 'Tata Power EZ Charge'],
  ['Ather', 'Ather Energy', 'Ather Grid'],
];

const LEGAL_FORM = /\b(pvt|private|ltd|limited|llp|co|company|corp|corporation)\b/g;

function plainName(name: string): string {
  return name
    .normalize('NFKC')
    .toLowerCase()
    .replace(LEGAL_FORM, '')
    .replace(/[^\p{L}\p{M}\d]/gu, '');
}

const BY_NAME = new Map(BRANDS.flatMap((names) => names.map((name) => [plainName(name), names])));

/** Every name of an operator, the best known first. */
export function brandNames(name: string): string[] {
  return BY_NAME.get(plainName(name)) ?? [name];
}

/** The same for every way of writing one operator's name. */
export function brandKey(name: string): string {
  return plainName(brandNames(name)[0] ?? name);
}
