import { Refusal } from '../errors';
import { distanceKm, type Position } from '../geo';
import { helpOffered, requireHubOpen, type Hub, type HubSite } from '../hubs';
import { emptyBill, flatBill, joinBills, makeBill, toRupees, type Bill } from '../money';
import { hubPolicy, mobilityPolicy } from '../policy';
import type { Instant } from '../time';
import { takesPack, takesPlug, type Vehicle } from '../vehicles';
import type { MobilityTerms } from './model';

const { gstPercent } = mobilityPolicy;

export interface MobilityOrder {
  wanted: { type: 'charge'; energyWh: number } | { type: 'swap' };
  /** Where the vehicle stands. Null when the driver comes to the hub. */
  pin: Position | null;
}

/** The most that may be ordered for a vehicle: its battery, in whole kWh. */
export function mostEnergyWh({ batteryKwh }: Vehicle): number {
  return Math.min(Math.ceil(batteryKwh ?? Infinity) * 1000, mobilityPolicy.maxWh);
}

function chargeTerms(hub: Hub, vehicle: Vehicle, quantity: number) {
  const plugs = helpOffered(hub).plugs.filter((plug) => takesPlug(vehicle, plug));
  const unitPaise = hub.prices.perKwhPaise;
  if (unitPaise === null || plugs.length === 0) throw new Refusal('help_unsuited');
  const [least, most] = [mobilityPolicy.minWh, mostEnergyWh(vehicle)];
  if (quantity < least || quantity > most) {
    throw new Refusal('target_out_of_range', { minKwh: least / 1000, maxKwh: most / 1000 });
  }
  return { help: { type: 'charge', plugs, quantity } as const, unitPaise };
}

function swapTerms(hub: Hub, vehicle: Vehicle) {
  const pack = helpOffered(hub).packs.find(({ packType }) => takesPack(vehicle, packType));
  if (!pack) throw new Refusal('help_unsuited');
  const { packType, pricePaise: unitPaise } = pack;
  const quantity = vehicle.swapPackCount ?? 1;
  return { help: { type: 'swap', packType, quantity } as const, unitPaise };
}

/** Prices an order at a hub, or refuses it. The phone shows this, and the server charges it. */
export function quoteMobility(
  { station, hub }: HubSite,
  vehicle: Vehicle,
  { wanted, pin }: MobilityOrder,
  now: Instant,
): MobilityTerms {
  if (pin && distanceKm(pin, station) > hubPolicy.reachKm) {
    throw new Refusal('out_of_reach', { km: hubPolicy.reachKm });
  }
  const terms =
    wanted.type === 'charge' ? chargeTerms(hub, vehicle, wanted.energyWh) : swapTerms(hub, vehicle);
  requireHubOpen(station, now);
  return { ...terms, callOutPaise: pin ? hub.prices.callOutPaise : 0 };
}

/** The quotes of the `sites` that can serve an order. With none, `refusal` is the first site's. */
export function listQuotes(sites: HubSite[], vehicle: Vehicle, order: MobilityOrder, now: Instant) {
  const quotes: (HubSite & { terms: MobilityTerms })[] = [];
  let refusal: Refusal | null = null;
  for (const site of sites) {
    try {
      quotes.push({ ...site, terms: quoteMobility(site, vehicle, order, now) });
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      refusal ??= error;
    }
  }
  return { quotes, refusal: quotes.length === 0 ? refusal : null };
}

export function callOutBill({ callOutPaise }: MobilityTerms): Bill {
  return callOutPaise > 0 ? flatBill('call_out', callOutPaise, gstPercent) : emptyBill;
}

/** For what was delivered, up to the target. With no amount, it is the quote. */
export function mobilityBill(terms: MobilityTerms, delivered = terms.help.quantity): Bill {
  const billed = Math.min(delivered, terms.help.quantity);
  const line =
    terms.help.type === 'charge'
      ? ({ code: 'energy', unit: 'kWh', quantity: billed / 1000 } as const)
      : ({ code: 'swap', unit: 'pack', quantity: billed } as const);
  const rupees = toRupees(terms.unitPaise).times(line.quantity);
  return joinBills(
    callOutBill(terms),
    makeBill([{ ...line, gstPercent, rupees, taxIncluded: true }]),
  );
}
