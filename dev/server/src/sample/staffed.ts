import type { Operator } from '@urjapath/domain/flags';
import {
  createStationDefaults,
  type Amenity,
  type Fuel,
  type FuelOffer,
  type Station,
} from '@urjapath/domain/stations';
import { IST_ZONE, type Instant } from '@urjapath/domain/time';
import { diceFor, type Dice } from './dice';
import { staffOperators } from './operators';
import {
  addressAt,
  citySites,
  highwaySites,
  swapCorridorSites,
  type Site,
  type WorldSize,
} from './sites';

const pumpPrices: Record<Fuel, { paise: number; unit: FuelOffer['unit'] }> = {
  petrol: { paise: 100_00, unit: 'litre' },
  cng: { paise: 80_00, unit: 'kg' },
  biodiesel: { paise: 85_00, unit: 'litre' },
  h2: { paise: 450_00, unit: 'kg' },
};
export const packPrices = { 'lfp-48v-2kwh': 90_00, 'nmc-60v-3kwh': 140_00 };
const forecourt: Amenity[] = ['restroom', 'air', 'puc', 'car_wash', 'oil_change', 'atm', 'shop'];

/** Well-known stations in central Bengaluru that offer everything, at round prices. */
export const staffedShowcase = { fuel: 'sample-fuel', swap: 'sample-swap', hub: 'sample-hub' };
type StaffedKind = keyof typeof staffedShowcase;

interface Plot {
  site: Site;
  /** Null for a showcase station, which leaves nothing to chance. */
  dice: Dice | null;
  now: Instant;
}

function bare(kind: StaffedKind, operator: Operator, { site, dice, now }: Plot): Station {
  const { lat, lng } = dice?.near(site, 0.006) ?? site;
  const mark = [lat, lng].map((degrees) => Math.round(degrees * 1e4)).join('-');
  return {
    id: dice ? `${staffedShowcase[kind]}-${mark}` : staffedShowcase[kind],
    kind,
    source: 'staff',
    networkId: null,
    operatorId: operator.id,
    operatorName: operator.name,
    name: `${operator.name} ${site.area}`,
    address: addressAt(site, dice?.between(1, 180) ?? 1),
    city: site.city,
    lat,
    lng,
    timeZone: IST_ZONE,
    hours: {
      weekly: dice?.chance(site.highway ? 0 : 0.3)
        ? [1, 2, 3, 4, 5, 6, 7].map((day) => ({ day, opens: 6 * 60, closes: 23 * 60 }))
        : null,
      openings: [],
      closings: [],
    },
    ...createStationDefaults(),
    updatedAt: now,
  };
}

function fuelStation(plot: Plot, operator: Operator, sold: Fuel[]): Station {
  const { dice, now } = plot;
  return {
    ...bare('fuel', operator, plot),
    amenities: forecourt.filter(() => !dice?.chance(0.4)),
    parking: dice?.chance(0.5) ? null : { feePaise: 30_00, capacity: dice?.between(2, 8) ?? 6 },
    slotCapacity: dice?.pick([0, 2, 4, 6]) ?? 4,
    fuels: sold.map((fuel) => ({
      fuel,
      pricePerUnit: ((pumpPrices[fuel].paise + (dice?.between(-400, 700) ?? 0)) / 100).toFixed(2),
      unit: pumpPrices[fuel].unit,
      available: !dice?.chance(0.1),
      updatedAt: now,
    })),
  };
}

function swapStation(plot: Plot): Station {
  return {
    ...bare('swap', staffOperators.jugnu, plot),
    slotCapacity: 4,
    packs: Object.entries(packPrices).map(([packType, pricePaise]) => ({
      packType,
      pricePaise,
      ready: plot.dice?.between(plot.site.highway ? 4 : 0, 9) ?? 12,
      held: 0,
    })),
  };
}

function hub(plot: Plot): Station {
  return { ...bare('hub', staffOperators.myna, plot), fleet: 'available' };
}

/** The stations that a partner's staff keep up to date: fuel, swap and shared-vehicle hubs. */
export function staffedStations(size: WorldSize, now: Instant): Station[] {
  const { palash, kadamba } = staffOperators;
  const central = (area: string, lat: number, lng: number): Plot => ({
    site: { area, lat, lng, city: 'Bengaluru', highway: null },
    dice: null,
    now,
  });
  const known = [
    fuelStation(central('Residency Road', 12.9699, 77.6035), palash, [
      'petrol',
      'cng',
      'biodiesel',
      'h2',
    ]),
    swapStation(central('Hudson Circle', 12.9678, 77.5885)),
    hub(central('Cubbon Park Metro', 12.981, 77.5972)),
  ];
  if (size === 'showcase') return known;

  /** A plot at every `step`th site of each city or road. */
  const plots = (purpose: string, groups: Site[][], step: number, first = 0) =>
    groups
      .flatMap((sites) => sites.filter((_site, index) => index % step === first))
      .map((site) => ({ site, now, dice: diceFor(`${purpose} ${site.lat} ${site.lng}`) }));
  return [
    ...known,
    ...[...plots('petrol', citySites, 2), ...plots('petrol', highwaySites, 3)].map((plot) =>
      fuelStation(
        plot,
        palash,
        plot.dice.pick<Fuel[]>([['petrol'], ['petrol', 'cng'], ['petrol', 'cng', 'biodiesel']]),
      ),
    ),
    ...plots('gas', citySites, 4, 1).map((plot, index) =>
      fuelStation(plot, kadamba, ['cng', index % 2 ? 'biodiesel' : 'h2']),
    ),
    ...plots('swap', citySites, 3).map(swapStation),
    ...plots('swap', swapCorridorSites, 1).map(swapStation),
    ...plots('hub', citySites, 5, 2).map(hub),
  ];
}
