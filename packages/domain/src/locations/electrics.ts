import { readEnum, readNumber, type Fields } from '../ocpi';
import type { Connector, Plug } from '../stations';
import { currentOf, readPlug } from './plugs';

/** No charger of its kind gives fewer watts than this, so a smaller figure is in kilowatts. */
const LEAST_WATTS = { fast: 2000, slow: 100 };
const LIGHT_VEHICLE_PLUGS: Plug[] = ['bharat_dc', 'type6', 'type7'];
/** From here up, a three-phase voltage is line-to-line. */
const LINE_TO_LINE_VOLTS = 340;
const MAX_STATED_KW = { AC: 100, DC: 4000 };
/** The highest voltage and the highest current are seldom available together. */
const MOST_ESTIMATED_KW = { AC: 44, DC: 400 };

function positive(raw: unknown): number | null {
  const value = readNumber(raw);
  return value !== null && value > 0 ? value : null;
}

function phaseFactor(powerType: string, volts: number): number {
  if (powerType === 'AC_1_PHASE' || powerType === 'AC_2_PHASE_SPLIT') return 1;
  if (volts >= LINE_TO_LINE_VOLTS) return Math.sqrt(3);
  if (powerType === 'AC_2_PHASE') return 2;
  return powerType === 'AC_3_PHASE' ? 3 : 1;
}

/** The power is zero where a feed gives nothing to go on. */
export function readElectrics(
  connector: Fields,
  inIndia: boolean,
): Pick<Connector, 'standard' | 'current' | 'powerKw'> {
  const name = readEnum(connector.standard);
  const powerType = readEnum(connector.power_type);
  const volts = positive(connector.max_voltage ?? connector.voltage);
  const amps = positive(connector.max_amperage ?? connector.amperage);
  const standard = readPlug(name, { inIndia, volts });
  const current = currentOf(standard, powerType === 'DC' || name.endsWith('DC') ? 'DC' : 'AC');

  function statedKw(): number | null {
    const power = positive(connector.max_electric_power);
    if (power === null) return null;
    const kind = current === 'AC' || LIGHT_VEHICLE_PLUGS.includes(standard) ? 'slow' : 'fast';
    const kw = power < LEAST_WATTS[kind] ? power : power / 1000;
    return kw <= MAX_STATED_KW[current] ? kw : null;
  }

  function estimatedKw(): number {
    if (volts === null || amps === null) return 0;
    const factor = current === 'DC' ? 1 : phaseFactor(powerType, volts);
    const kw = (volts * amps * factor) / 1000;
    return kw <= MAX_STATED_KW.DC ? Math.min(kw, MOST_ESTIMATED_KW[current]) : 0;
  }

  return { standard, current, powerKw: Math.round((statedKw() ?? estimatedKw()) * 10) / 10 };
}
