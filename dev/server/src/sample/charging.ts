import { liesInIndia } from '@urjapath/domain/india';
import { MINUTE } from '@urjapath/domain/time';
import type { NetworkPlan } from '../network';
import type { EvseStatus, Version, WireLocation } from '../network/wire';
import { brands, sampleIdentities } from './brands';
import { diceFor, type Dice } from './dice';
import { locationFrom, type Brand, type Hardware, type LocationSketch } from './locations';
import { showcase } from './showcase';
import { addressAt, citySites, highwaySites, type Site, type WorldSize } from './sites';
import { tariffsOf, type TariffName } from './tariffs';

/** The serials before it are the showcase's. */
const FIRST_SERIAL = 10;

interface Style {
  venues: string[];
  hardware: Hardware[];
  tariffs: (TariffName | null)[];
  hours: LocationSketch['open'][];
}

const cityCars: Style = {
  venues: ['Market', 'Tech Park', 'Metro Parking', 'Arcade', 'Business Centre', 'Square'],
  hardware: ['ccs30', 'ccs60', 'twinCcs', 'ccsAndChademo', 'type2', 'type2Fast', 'bharatDc'],
  tariffs: ['STANDARD', 'IDLE-FEE', 'TIME-OF-DAY', 'ALL-IN'],
  hours: [null, null, null, ['06:00', '23:00'], ['10:00', '22:00']],
};
const lightVehicles: Style = {
  venues: ['Scooter Point', 'Auto Stand', 'Corner Plug'],
  hardware: ['bharatAc', 'bharatDc', 'socket', 'levAc', 'type6', 'type7'],
  tariffs: ['SLOW'],
  hours: [null, ['07:00', '22:00']],
};
const highwayCars: Style = {
  venues: ['Food Court', 'Highway Plaza', 'Dhaba', 'Rest Stop', 'Motel', 'Bypass', 'Toll Plaza'],
  hardware: ['ccs60', 'ccs120', 'twinCcs', 'ccsAndChademo'],
  tariffs: ['STANDARD', 'FAST', 'IDLE-FEE', 'ALL-IN'],
  hours: [null],
};

function statusBy(dice: Dice): EvseStatus {
  if (dice.chance(0.6)) return 'AVAILABLE';
  return dice.pick(['CHARGING', 'CHARGING', 'CHARGING', 'RESERVED', 'OUTOFORDER', 'UNKNOWN']);
}

function sketchAt(site: Site, brand: Brand, style: Style, serial: number): LocationSketch {
  const dice = diceFor(`${brand.partyId} ${site.lat} ${site.lng}`);
  const tariff = dice.pick(style.tariffs);
  // A few city sites are wholly busy, broken or silent, so that the map shows every kind of pin.
  const wholeSite = !site.highway && dice.chance(0.3) ? statusBy(dice) : null;
  return {
    ...dice.near(site, 0.005),
    brand,
    serial,
    name: `${site.area} ${style.venues[serial % style.venues.length]}`,
    address: addressAt(site, dice.between(1, 180)),
    city: site.city,
    open: dice.pick(style.hours),
    facilities: ['RESTAURANT', 'CAFE', 'SUPERMARKET', 'WIFI', 'HOTEL'].filter(() =>
      dice.chance(0.35),
    ),
    reservable: dice.chance(0.6),
    bays: Array.from({ length: dice.between(2, 3) }, (_bay, index) => ({
      hardware: dice.pick(style.hardware),
      // Every highway stop has a working charger, or some trips could not be planned.
      status: site.highway && index === 0 ? 'AVAILABLE' : (wholeSite ?? statusBy(dice)),
      tariff,
    })),
  };
}

/** The only free charger and the only one with no price. */
function oddities(): LocationSketch[] {
  const common = { serial: 3, city: 'Bengaluru', open: null, facilities: [], reservable: false };
  return [
    {
      ...common,
      brand: brands.gulmohar,
      name: 'Lalbagh Visitor Parking',
      address: 'Lalbagh Road',
      lat: 12.9545,
      lng: 77.5857,
      bays: [{ hardware: 'type2', status: 'AVAILABLE', tariff: 'FREE' }],
    },
    {
      ...common,
      brand: brands.neelkanth,
      name: 'Halasuru Office Court',
      address: 'Old Madras Road',
      lat: 12.9772,
      lng: 77.6262,
      bays: [{ hardware: 'ccs30', status: 'AVAILABLE', tariff: null }],
    },
  ];
}

function countrywide(): LocationSketch[] {
  type Placing = [Site, Brand, Style];
  const inCities = citySites
    .flat()
    .flatMap((site, index): Placing[] => [
      [site, index % 2 ? brands.gulmohar : brands.neelkanth, cityCars],
      index % 3 === 2 ? [site, brands.chinkara, cityCars] : [site, brands.bulbul, lightVehicles],
    ]);
  const onHighways = highwaySites
    .flat()
    .map((site, index): Placing => [
      site,
      index % 2 ? brands.gulmohar : brands.chinkara,
      highwayCars,
    ]);
  const placed = [...inCities, ...onHighways].map((placing, index) =>
    sketchAt(...placing, FIRST_SERIAL + index),
  );
  return [...oddities(), ...placed];
}

const partyOf = ({ partyId }: Brand) => ({ country_code: 'IN', party_id: partyId });

/** The 2.2.1 network, then the 2.3.0 one, whose meters report only every 5 minutes. */
export function sampleNetworks(size: WorldSize = 'full'): NetworkPlan[] {
  const others = size === 'full' ? countrywide() : [];
  return (['2.2.1', '2.3.0'] as const).map((version) => {
    const { id, own, carried } = sampleIdentities[version];
    const parties = size === 'full' ? [own, carried] : [own];
    const sketches = [...showcase[version].sketches, ...others];
    return {
      ...own,
      id,
      version,
      ...(version === '2.3.0' && { readingInterval: 5 * MINUTE }),
      locations: sketches.filter(({ brand }) => parties.includes(brand)).map(locationFrom),
      tariffs: parties.flatMap((brand) => tariffsOf(partyOf(brand), version)),
    };
  });
}

/** For benchmarks: `count` locations, dense round the cities and thin along the highways. */
export function syntheticNetwork(count: number, version: Version = '2.2.1') {
  const brand = { partyId: 'SYN', name: 'Synthetic Charge' };
  const urban = citySites.flat();
  const rural = highwaySites.flat();
  const locations = Array.from({ length: count }, (_location, index): WireLocation => {
    const dice = diceFor(`synthetic ${index}`);
    const anchor = dice.pick(dice.chance(0.6) ? urban : rural);
    const position = dice.near(anchor, anchor.highway ? 0.6 : 0.08);
    const site = liesInIndia(position) ? { ...anchor, ...position } : anchor;
    const style = site.highway ? highwayCars : dice.pick([cityCars, lightVehicles]);
    return locationFrom(sketchAt(site, brand, style, index + 1));
  });
  const tariffs = tariffsOf(partyOf(brand), version);
  return {
    ...brand,
    id: 'synthetic',
    version,
    locations,
    tariffs,
    pageSize: 1000,
  } satisfies NetworkPlan;
}
