import en from './locales/en.json';
import account from './parts/account.json';
import alerts from './parts/alerts.json';
import billing from './parts/billing.json';
import booking from './parts/booking.json';
import components from './parts/components.json';
import map from './parts/map.json';
import mobility from './parts/mobility.json';
import orders from './parts/orders.json';
import purchase from './parts/purchase.json';
import rides from './parts/rides.json';
import shell from './parts/shell.json';
import shop from './parts/shop.json';
import station from './parts/station.json';
import support from './parts/support.json';
import swap from './parts/swap.json';
import trips from './parts/trips.json';

export const englishParts = [
  en,
  account,
  alerts,
  billing,
  booking,
  components,
  map,
  mobility,
  orders,
  purchase,
  rides,
  shell,
  shop,
  station,
  support,
  swap,
  trips,
];

export type English = typeof en &
  typeof account &
  typeof alerts &
  typeof billing &
  typeof booking &
  typeof components &
  typeof map &
  typeof mobility &
  typeof orders &
  typeof purchase &
  typeof rides &
  typeof shell &
  typeof shop &
  typeof station &
  typeof support &
  typeof swap &
  typeof trips;
