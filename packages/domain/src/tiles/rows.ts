import type { Pin, PinFuel, PinGun } from '../pins';
import { amenities, type OpeningHours, type Report, type Span } from '../stations';
import { IST_ZONE } from '../time';

// Pins are stored as arrays without field names, which halves their size.

const WEEK = [1, 2, 3, 4, 5, 6, 7];

const spanRow = ({ from, until }: Span) => [from, until] as const;
const readSpan = ([from, until]: ReturnType<typeof spanRow>): Span => ({ from, until });

/** Days with the same times share an entry, as bits. */
function hoursRow({ weekly, openings, closings }: OpeningHours) {
  const periods: [days: number, opens: number, closes: number][] = [];
  for (const { day, opens, closes } of weekly ?? []) {
    const same = periods.find((period) => period[1] === opens && period[2] === closes);
    if (same) same[0] |= 1 << day;
    else periods.push([1 << day, opens, closes]);
  }
  return [weekly && periods, openings.map(spanRow), closings.map(spanRow)] as const;
}

function readHours([periods, openings, closings]: ReturnType<typeof hoursRow>): OpeningHours {
  return {
    weekly:
      periods &&
      WEEK.flatMap((day) =>
        periods
          .filter(([days]) => days & (1 << day))
          .map(([, opens, closes]) => ({ day, opens, closes })),
      ),
    openings: openings.map(readSpan),
    closings: closings.map(readSpan),
  };
}

/** Pins that lack the optional parts are the majority, and their rows end before them. */
function encodeGun({ plug, powerKw, status, prices, isUnstartable }: PinGun) {
  const row = [plug, powerKw, status, prices] as const;
  return isUnstartable ? ([...row, 1] as const) : row;
}

function decodeGun(row: ReturnType<typeof encodeGun>): PinGun {
  const [plug, powerKw, status, prices, isUnstartable] = row;
  return { plug, powerKw, status, prices, ...(isUnstartable && { isUnstartable: true }) };
}

type ReportRow<Value> = readonly [value: Value, isFromStaff: number, reportedAt: number];

function encodeReport<Value>(report: Report<Value> | undefined): ReportRow<Value> | null {
  return report ? [report.value, Number(report.source === 'staff'), report.reportedAt] : null;
}

function decodeReport<Value>([value, isFromStaff, reportedAt]: ReportRow<Value>): Report<Value> {
  return { value, source: isFromStaff ? 'staff' : 'driver', reportedAt };
}

function encodeFuel({ fuel, unit, status, pricePaise, queue, pressure }: PinFuel) {
  const row = [fuel, unit, status, pricePaise] as const;
  return queue || pressure ? ([...row, encodeReport(queue), encodeReport(pressure)] as const) : row;
}

function decodeFuel(row: ReturnType<typeof encodeFuel>): PinFuel {
  const [fuel, unit, status, pricePaise, queue, pressure] = row;
  return {
    fuel,
    unit,
    status,
    pricePaise,
    ...(queue && { queue: decodeReport(queue) }),
    ...(pressure && { pressure: decodeReport(pressure) }),
  };
}

export function pinRow(pin: Pin) {
  return [
    pin.id,
    pin.lat,
    pin.lng,
    pin.kind,
    Number(pin.listed),
    Number(pin.bookable),
    pin.name,
    pin.operatorName,
    pin.address,
    pin.timeZone === IST_ZONE ? '' : pin.timeZone,
    pin.hours && hoursRow(pin.hours),
    pin.reliability,
    pin.statusAt,
    pin.chargers.map(({ count, guns }) => [count, guns.map(encodeGun)] as const),
    pin.fuels.map(encodeFuel),
    pin.packs.map((pack) => [pack.packType, pack.free, pack.status, pack.pricePaise] as const),
    pin.feedId,
    pin.fleet ?? null,
    pin.amenities.reduce((bits, amenity) => bits | (1 << amenities.indexOf(amenity)), 0),
  ] as const;
}

export type PinRow = ReturnType<typeof pinRow>;

export function readPin(row: PinRow): Pin {
  const [id, lat, lng, kind, listed, bookable, name, operatorName, address, ...rest] = row;
  const [timeZone, hours, reliability, statusAt, chargers, fuels, packs, feedId, ...extras] = rest;
  // A phone's saved tile can end before these, which reads as neither.
  const [fleet, amenityBits] = extras;
  return {
    id,
    lat,
    lng,
    kind,
    listed: listed === 1,
    bookable: bookable === 1,
    name,
    operatorName,
    address,
    timeZone: timeZone || IST_ZONE,
    hours: hours && readHours(hours),
    reliability,
    statusAt,
    feedId,
    ...(fleet && { fleet }),
    amenities: amenities.filter((_, index) => amenityBits & (1 << index)),
    chargers: chargers.map(([count, guns]) => ({
      count,
      guns: guns.map(decodeGun),
    })),
    fuels: fuels.map(decodeFuel),
    packs: packs.map(([packType, free, status, pricePaise]) => ({
      packType,
      free,
      status,
      pricePaise,
    })),
  };
}
