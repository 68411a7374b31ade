import { formatRupees, type Paise } from '@urjapath/domain/money';
import { MINUTE } from '@urjapath/domain/time';
import type { TripSettings, TripStation } from '@urjapath/domain/trips';
import { connectorWords, kindIcons } from '@/components/station/words';
import { formatDuration, i18n } from '@/i18n';

export const percentWords = (percent: number) =>
  i18n.t('trips.percent', { percent: Math.round(percent) });

export const minutesWords = (minutes: number) =>
  formatDuration(Math.max(1, Math.round(minutes)) * MINUTE);

/** An estimate has no paise. */
export const costWords = (paise: Paise) => formatRupees(Math.round(paise / 100) * 100);

export const tripWords = ({ origin, destination }: TripSettings) =>
  i18n.t('trips.fromTo', { from: origin.name, to: destination.name });

export const serviceWords = ({ gun }: TripStation) =>
  gun ? connectorWords(gun) : i18n.t('trips.stop.swap');

export const serviceIcon = ({ gun }: TripStation) => kindIcons[gun ? 'charging' : 'swap'];
