import { formatRupees } from '@urjapath/domain/money';
import type { Match, Standing } from '@urjapath/domain/pins';
import type { Amenity, Connector, SiteStatus, StationKind } from '@urjapath/domain/stations';
import { IST_OFFSET, MINUTE } from '@urjapath/domain/time';
import type { Tone } from '@urjapath/tokens';
import type { IconName } from '@/components/icon';
import { formatPower, formatTime, i18n, joinFacts } from '@/i18n';

export const kindIcons: Record<StationKind, IconName> = {
  charging: 'flash-outline',
  swap: 'battery-charging-outline',
  fuel: 'water-outline',
  hub: 'bicycle-outline',
};

export const amenityIcons: Record<Amenity, IconName> = {
  restroom: 'man-outline',
  food: 'restaurant-outline',
  shop: 'bag-handle-outline',
  wifi: 'wifi-outline',
  hotel: 'bed-outline',
  air: 'speedometer-outline',
  puc: 'leaf-outline',
  car_wash: 'sparkles-outline',
  oil_change: 'construct-outline',
  atm: 'cash-outline',
  lighting: 'bulb-outline',
  easy_access: 'enter-outline',
};

/** The same colours and symbols as the pins. */
export const statusLooks: Record<SiteStatus, { tone: Tone; icon: IconName }> = {
  available: { tone: 'green', icon: 'checkmark' },
  busy: { tone: 'amber', icon: 'hourglass' },
  offline: { tone: 'red', icon: 'close' },
  closed: { tone: 'grey', icon: 'moon' },
  unknown: { tone: 'grey', icon: 'help' },
};

export function statusWords({
  pin,
  standing: { status, chargers, guns, packs, offers },
}: Match): string {
  if (pin.listed) return i18n.t('station.listed.title');
  const freePacks = packs.reduce((sum, pack) => sum + pack.free, 0);
  if (status === 'available' && chargers.free > 0) return i18n.t('station.chargersFree', chargers);
  if (status === 'available' && freePacks > 0)
    return i18n.t('station.packs.ready', { count: freePacks });
  if (offers === 0 && status === pin.fleet && status !== 'unknown')
    return i18n.t(`station.fleet.${status}`);
  if (status === 'unknown' && guns.length > 0 && guns.every((gun) => gun.isUnstartable))
    return i18n.t('scan.problems.charger_not_startable');
  if (status === 'busy' && chargers.total === 0) return i18n.t('station.packs.none');
  if (status === 'offline' && pin.kind === 'fuel') return i18n.t('station.fuels.out');
  return i18n.t(`station.status.${status}`);
}

export function priceWords(price: Standing['price']): string {
  if (!price) return i18n.t('station.price.unavailable');
  if (price.paise === 0) return i18n.t('station.price.free');
  return i18n.t(`station.price.${price.per}`, { price: formatRupees(price.paise) });
}

/** CCS2 · 60 kW */
export function connectorWords({
  standard,
  powerKw,
}: Pick<Connector, 'standard' | 'powerKw'>): string {
  return joinFacts([i18n.t(`plugs.${standard}`), powerKw > 0 && formatPower(powerKw)]);
}

/** Monday is 1. */
export const weekdayName = (day: number) =>
  i18n.t('format.weekdays', { returnObjects: true })[day % 7] ?? '';

/** Minutes after midnight, as a time of day. */
export const clockWords = (minutes: number) => formatTime(minutes * MINUTE - IST_OFFSET);
