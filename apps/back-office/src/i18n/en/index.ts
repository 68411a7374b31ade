import audit from './audit.json';
import books from './books.json';
import care from './care.json';
import common from './common.json';
import counter from './counter.json';
import deletion from './deletion.json';
import dispatch from './dispatch.json';
import errors from './errors.json';
import fleets from './fleets.json';
import hubs from './hubs.json';
import members from './members.json';
import messages from './messages.json';
import networks from './networks.json';
import orders from './orders.json';
import overview from './overview.json';
import prices from './prices.json';
import products from './products.json';
import rideDebts from './ride-debts.json';
import settings from './settings.json';
import shell from './shell.json';
import signIn from './sign-in.json';
import siteReports from './site-reports.json';
import stationImport from './station-import.json';
import stations from './stations.json';
import terms from './terms.json';
import tickets from './tickets.json';

export const en = {
  audit,
  books,
  care,
  common,
  counter,
  deletion,
  dispatch,
  errors,
  fleets,
  hubs,
  members,
  messages,
  networks,
  orders,
  overview,
  prices,
  products,
  rideDebts,
  settings,
  shell,
  signIn,
  siteReports,
  stationImport,
  stations,
  terms,
  tickets,
};
