import { formatRupees, type Paise } from '@urjapath/domain/money';
import { tripPolicy } from '@urjapath/domain/policy';
import type { Amenity } from '@urjapath/domain/stations';
import { MINUTE } from '@urjapath/domain/time';
import {
  getStopType,
  locateBackup,
  type Backup,
  type TripPlan,
  type TripSettings,
  type TripStation,
  type TripStop,
} from '@urjapath/domain/trips';
import { connectorWords, kindIcons } from '@/components/station/words';
import { formatDistance, formatDuration, i18n, joinFacts } from '@/i18n';

export const percentWords = (percent: number) =>
  i18n.t('trips.percent', { percent: Math.round(percent) });

export const minutesWords = (minutes: number) =>
  formatDuration(Math.max(1, Math.round(minutes)) * MINUTE);

/** An estimate has no paise. */
export const roundCost = (paise: Paise): Paise => Math.round(paise / 100) * 100;

export const costWords = (paise: Paise) => formatRupees(roundCost(paise));

export const tripWords = ({ origin, destination }: Pick<TripSettings, 'origin' | 'destination'>) =>
  i18n.t('trips.fromTo', { from: origin.name, to: destination.name });

export function serviceWords({ gun, fuel }: TripStation): string {
  if (gun) return connectorWords(gun);
  return i18n.t(fuel ? `fuels.${fuel}` : 'trips.stop.swap');
}

const stopIcons = { charge: kindIcons.charging, swap: kindIcons.swap, fuel: kindIcons.fuel };

export const serviceIcon = (station: TripStation) => stopIcons[getStopType(station)];

/** Food · Toilets, or nothing. */
export const formatAmenities = (amenities: Amenity[]) =>
  joinFacts(
    tripPolicy.preferredAmenities.map(
      (name) => amenities.includes(name) && i18n.t(`amenities.${name}`),
    ),
  );

/** Where a stop's backup lies: from the driver once they have passed it, and otherwise from the stop. */
export function describeBackup(plan: TripPlan, stop: TripStop, backup: Backup, driverKm?: number) {
  const { atKm, side } = locateBackup(plan, stop, backup.station);
  const distance = formatDistance(backup.km);
  const fromStop =
    backup.arrivePercent === null
      ? i18n.t('trips.backup.before', { distance })
      : i18n.t(`trips.backup.sides.${side}`, {
          distance,
          charge: percentWords(Math.floor(backup.arrivePercent)),
        });
  if (driverKm === undefined || side === 'off_route' || driverKm <= atKm) return fromStop;
  return i18n.t('trips.backup.behind', { distance: formatDistance(driverKm - atKm) });
}
