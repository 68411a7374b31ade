import type { Connector, Plug } from '../stations';

/** Matched against a name in capitals with no separators. The first match wins. */
const SPELLINGS: [RegExp, Plug][] = [
  [/T1COMBO|CCS(TYPE|COMBO)?1(?!\d)|COMBO1/, 'ccs1'],
  [/TYPE7|LECCS|170172S?(EC)?7/, 'type7'],
  [/TYPE6|621966|170172S?(EC)?6|LEVDC/, 'type6'],
  [/CCS|T2COMBO|COMBO2/, 'ccs2'],
  [/CHADEMO/, 'chademo'],
  [/DC001|BHARATDC/, 'bharat_dc'],
  [/AC001|BHARATAC|^IEC60309(2SINGLE16)?$/, 'bharat_ac'],
  [/^GBT/, 'gbt'],
  [/LEVAC|1701722/, 'lev_ac'],
  [/62196T2|TYPE(2|II(?!I))|MENNEKES/, 'type2'],
  [/62196T1|TYPE1|J1772/, 'type1'],
  [/^DOMESTICM$|^(SOCKET)?1[56]A|(3|THREE)PIN/, 'socket_15a'],
];

/** Other countries' household sockets, whose names Indian networks borrow for the 15 A one. */
const BORROWED_IN_INDIA = /^DOMESTIC[DFGI]$/;

/** Bharat DC-001 is the GB/T plug at low voltage. */
const BHARAT_DC_MAX_VOLTS = 200;

/** A plug's name as OCPI, an Indian adaptor or a person writes it. */
export function readPlug(
  name: string,
  { inIndia = true, volts = null }: { inIndia?: boolean; volts?: number | null } = {},
): Plug {
  const plain = name.toUpperCase().replace(/[^A-Z\d]/g, '');
  if (inIndia && BORROWED_IN_INDIA.test(plain)) return 'socket_15a';
  const plug = SPELLINGS.find(([spelling]) => spelling.test(plain))?.[1] ?? 'other';
  if (!inIndia) return plain.startsWith('IEC60309') ? 'other' : plug;
  // With no voltage to go by, `GB_T_…` is how Indian adaptors name Bharat DC-001.
  const lowVoltage = volts === null ? /^GB_T_/i.test(name) : volts <= BHARAT_DC_MAX_VOLTS;
  return plug === 'gbt' && plain !== 'GBTAC' && lowVoltage ? 'bharat_dc' : plug;
}

const DC_PLUGS: Plug[] = ['ccs1', 'ccs2', 'chademo', 'bharat_dc', 'type6'];
const AC_PLUGS: Plug[] = ['type1', 'type2', 'bharat_ac', 'lev_ac', 'socket_15a'];

/** Feeds often mislabel the current, so what they state counts only where a plug can carry both. */
export function currentOf(plug: Plug, stated: Connector['current']): Connector['current'] {
  if (DC_PLUGS.includes(plug)) return 'DC';
  return AC_PLUGS.includes(plug) ? 'AC' : stated;
}
