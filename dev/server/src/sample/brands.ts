import type { Brand } from './locations';

export const brands = {
  neelkanth: { partyId: 'NLK', name: 'Neelkanth Charge' },
  chinkara: { partyId: 'CHK', name: 'Chinkara Highway Power' },
  gulmohar: { partyId: 'GUL', name: 'Gulmohar Volt' },
  bulbul: { partyId: 'BUL', name: 'Bulbul Plug' },
} satisfies Record<string, Brand>;

/** One network on each OCPI version. Each connection carries a second party beside its own. */
export const sampleIdentities = {
  '2.2.1': { id: 'neelkanth', own: brands.neelkanth, carried: brands.chinkara },
  '2.3.0': { id: 'gulmohar', own: brands.gulmohar, carried: brands.bulbul },
};
