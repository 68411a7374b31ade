import type { Position } from '@urjapath/domain/geo';
import { PLANNED_AT } from '../network/plan';
import type { EvseStatus, WireLocation } from '../network/wire';
import type { TariffName } from './tariffs';

const gun = (standard: string, power_type: string, volts: number, amps: number, watts: number) => ({
  standard,
  format: power_type === 'DC' ? 'CABLE' : 'SOCKET',
  power_type,
  max_voltage: volts,
  max_amperage: amps,
  max_electric_power: watts,
});
const ccs2 = (kw: number) => gun('IEC_62196_T2_COMBO', 'DC', 1000, 2.5 * kw, kw * 1000);

/** Kinds of EVSE, by their guns. OCPI has no name for the last three, so they take Indian ones. */
const hardware = {
  ccs30: [ccs2(30)],
  ccs60: [ccs2(60)],
  ccs120: [ccs2(120)],
  twinCcs: [ccs2(60), ccs2(60)],
  ccsAndChademo: [ccs2(50), gun('CHADEMO', 'DC', 500, 125, 50_000)],
  type2: [gun('IEC_62196_T2', 'AC_1_PHASE', 230, 32, 7400)],
  type2Fast: [gun('IEC_62196_T2', 'AC_3_PHASE', 230, 32, 22_000)],
  bharatAc: [gun('IEC_60309_2_single_16', 'AC_1_PHASE', 230, 15, 3300)],
  bharatDc: [gun('GBT_DC', 'DC', 72, 200, 15_000)],
  socket: [gun('DOMESTIC_M', 'AC_1_PHASE', 230, 15, 3300)],
  levAc: [gun('IS_17017_2_2', 'AC_1_PHASE', 230, 16, 3300)],
  type6: [gun('IEC_62196_6', 'DC', 120, 100, 6000)],
  type7: [gun('IS_17017_2_7', 'DC', 120, 100, 3000)],
};
export type Hardware = keyof typeof hardware;

/** A made-up charging operator. */
export interface Brand {
  partyId: string;
  name: string;
}

export interface LocationSketch extends Position {
  brand: Brand;
  /** Unique within the brand. Every id and code comes from it. */
  serial: number;
  name: string;
  address: string;
  city: string;
  /** The same each day. Null is round the clock. */
  open: [from: string, until: string] | null;
  facilities: string[];
  reservable: boolean;
  bays: { hardware: Hardware; status: EvseStatus; tariff: TariffName | null }[];
}

const padded = (value: number, digits: number) => String(value).padStart(digits, '0');
const locationIdOf = ({ brand, serial }: LocationSketch) => `${brand.partyId}-${padded(serial, 4)}`;

/** `code` is what the charger's sticker holds. */
export function bayIds(sketch: LocationSketch, index: number) {
  const locationId = locationIdOf(sketch);
  const bay = padded(index + 1, 2);
  const code = `IN*${sketch.brand.partyId}*E${padded(sketch.serial, 4)}${bay}`;
  return { locationId, evseUid: `${locationId}-${bay}`, code };
}

export function locationFrom(sketch: LocationSketch): WireLocation {
  const { brand, name, address, city, open, facilities } = sketch;
  const regular_hours = [1, 2, 3, 4, 5, 6, 7].map((weekday) => ({
    weekday,
    period_begin: open?.[0],
    period_end: open?.[1],
  }));
  return {
    country_code: 'IN',
    party_id: brand.partyId,
    id: locationIdOf(sketch),
    publish: true,
    name,
    address,
    city,
    country: 'IND',
    coordinates: { latitude: sketch.lat.toFixed(6), longitude: sketch.lng.toFixed(6) },
    operator: { name: brand.name },
    facilities,
    time_zone: 'Asia/Kolkata',
    opening_times: open ? { twentyfourseven: false, regular_hours } : { twentyfourseven: true },
    evses: sketch.bays.map((bay, index) => {
      const { evseUid, code } = bayIds(sketch, index);
      return {
        uid: evseUid,
        evse_id: code,
        physical_reference: `Bay ${index + 1}`,
        status: bay.status,
        capabilities: ['REMOTE_START_STOP_CAPABLE', ...(sketch.reservable ? ['RESERVABLE'] : [])],
        connectors: hardware[bay.hardware].map((electrics, gunIndex) => ({
          id: String(gunIndex + 1),
          ...electrics,
          tariff_ids: bay.tariff ? [bay.tariff] : [],
          last_updated: PLANNED_AT,
        })),
        last_updated: PLANNED_AT,
      };
    }),
    last_updated: PLANNED_AT,
  };
}
