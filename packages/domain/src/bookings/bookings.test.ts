import {
  bookableDates,
  cancelTerms,
  chargePlan,
  countSlot,
  createFillCode,
  datesOf,
  findSlotAtTimeOfDay,
  fitsArrival,
  getRepeatStart,
  getStartDeadline,
  listArrivalSlotStarts,
  noShowFee,
  parseFillCode,
  quoteBooking,
  remindersFor,
  shortageIn,
  slotEnd,
  slotsOn,
  type Booking,
  type Slot,
  type SlotDay,
  type Wanted,
} from '@urjapath/domain/bookings';
import { flatBill, joinBills } from '@urjapath/domain/money';
import { fuels, plugs, type Connector, type Station } from '@urjapath/domain/stations';
import { DAY, HOUR, istClock, MINUTE } from '@urjapath/domain/time';
import { vehicleKinds, type Vehicle } from '@urjapath/domain/vehicles';
import fc from 'fast-check';
import { afterEach, describe, expect, test, vi } from 'vitest';
import { stationFacts } from '../../../../test/support/stations';

const MONDAY = '2030-01-07';
const at = (time: string) => Date.parse(`${MONDAY}T${time}+05:30`);
const slot = { slotStart: at('10:00'), slotMinutes: 30 };
const car = {
  kind: 'ev',
  connectorTypes: ['ccs2', 'type2'],
  batteryKwh: 40,
  maxAcKw: 7.2,
  maxDcKw: 50,
  swapPackType: null,
} as Vehicle;

const openDaily = (opens: number, closes: number) => {
  const weekly = [1, 2, 3, 4, 5, 6, 7].map((day) => ({
    day,
    opens: opens * 60,
    closes: closes * 60,
  }));
  return stationFacts({ hours: { weekly, openings: [], closings: [] } }).station;
};
const startsOn = (station: Station) =>
  slotsOn(station, MONDAY, 30, at('00:00')).map((one) => istClock(one.slotStart).format('HH:mm'));

const everything: Partial<Station> = {
  slotCapacity: 1,
  packs: [{ packType: 'small', pricePaise: 90_00, ready: 2, held: 0 }],
  fuels: fuels.map((fuel) => ({
    fuel,
    pricePerUnit: '102.86',
    unit: 'litre',
    available: true,
    updatedAt: 0,
  })),
};

function quote(
  wanted: Wanted,
  own: Partial<Vehicle> = {},
  gun: Partial<Connector> = {},
  site = {},
) {
  const facts = stationFacts({ ...everything, ...site }, [{ ocpi: {} as never, ...gun }]);
  const vehicle = { ...car, ...own };
  const order = { ...slot, wanted, parking: false };
  return quoteBooking({ ...facts, vehicle, connector: facts.connectors[0]! }, order).bill;
}
const charge = { type: 'charge', connectorId: 'gun-0' } as const;

describe('slots', () => {
  afterEach(() => void vi.unstubAllEnvs());

  test.each(['UTC', 'America/Los_Angeles'])("follow India's clock on a machine in %s", (zone) => {
    vi.stubEnv('TZ', zone);
    const day = slotsOn(openDaily(6, 22), MONDAY, 30, at('00:00'));
    expect(day[0]?.slotStart).toBe(at('06:00'));
    expect(slotEnd(day.at(-1)!)).toBe(at('22:00'));
    expect(datesOf({ slotStart: at('00:15'), slotMinutes: 15 })).toEqual([MONDAY]);
    expect(bookableDates(at('00:15'))[0]).toBe(MONDAY);
  });

  test('run through overnight hours', () => {
    expect(startsOn(openDaily(23, 1)).join(' ')).toBe('00:00 00:15 00:30 23:00 23:15 23:30 23:45');
  });

  test('of one EVSE are refused exactly when they overlap, and all come free again', () => {
    const slots = fc.record({
      slotStart: fc.nat(24).map((cell) => at('21:00') + cell * 15 * MINUTE),
      slotMinutes: fc.constantFrom(15, 30, 90),
    });
    const count = (days: SlotDay[], one: Slot, change: 1 | -1) =>
      days.map((day) => countSlot(day, ['evse'], one, change));
    const property = fc.property(fc.array(slots, { minLength: 1, maxLength: 12 }), (wanted) => {
      let days: SlotDay[] = [MONDAY, '2030-01-08'].map((id) => ({ id, taken: {} }));
      const won: Slot[] = [];
      for (const one of wanted) {
        const clash = won.some(
          (other) => other.slotStart < slotEnd(one) && one.slotStart < slotEnd(other),
        );
        expect(shortageIn(days, openDaily(0, 0), ['evse'], one)).toBe(clash ? 'slot_taken' : null);
        if (clash) continue;
        won.push(one);
        days = count(days, one, 1);
      }
      for (const one of won) days = count(days, one, -1);
      expect(days.map(({ taken }) => taken)).toEqual([{ evse: {} }, { evse: {} }]);
    });
    fc.assert(property, { seed: 7 });
  });
});

describe('the estimate', () => {
  const socket = { standard: 'type2', current: 'AC', powerKw: 22 } as Connector;

  test('for 30 minutes at 22 kW, in a car that takes 7.2 kW, is 3.6 kWh', () => {
    expect(chargePlan(car, socket, slot).energyWh).toBe(3600);
    expect(quote(charge, {}, socket).totalPaise).toBe(85_00);
  });

  test('is capped by the battery, and raised to the smallest prepayment', () => {
    expect(quote(charge, { batteryKwh: 10 }).totalPaise).toBe(236_00);
    expect(quote(charge, { batteryKwh: 1 }).totalPaise).toBe(50_00);
  });

  test("gives way to the driver's amount, within the limits", () => {
    expect(quote({ ...charge, amountPaise: 5000_00 }).totalPaise).toBe(5000_00);
    for (const amountPaise of [49_99, 5000_01]) {
      expect(() => quote({ ...charge, amountPaise })).toThrow('amount_out_of_range');
    }
  });

  test('for fuel is quantity times price, and for a swap the price of each pack', () => {
    const petrol = { type: 'fuel', fuel: 'petrol', amount: { quantity: 7.25 } } as const;
    expect(quote(petrol, { kind: 'petrol' })).toMatchObject({ totalPaise: 745_74, taxPaise: 0 });
    const twoPacks = { swapPackType: 'small', swapPackCount: 2 };
    expect(quote({ type: 'swap' }, twoPacks).totalPaise).toBe(180_00);
  });

  test('is refused for a connector that we cannot start', () => {
    const connector = { startBlocker: 'charger_needs_card' } as const;
    expect(() => quote(charge, {}, connector)).toThrow('charger_needs_card');
  });

  test('is refused with no price, and where nobody vouches for the station', () => {
    const { station, connectors } = stationFacts({}, [{ ocpi: {} as never }]);
    const unpriced = { station, connector: connectors[0]!, tariffs: [], vehicle: car };
    const order = { ...slot, wanted: charge, parking: false };
    expect(() => quoteBooking(unpriced, order)).toThrow('charger_unpriced');
    expect(() => quote(charge, {}, {}, { source: 'listed' })).toThrow('not_bookable');
    expect(() => quote(charge, {}, {}, { unseen: true })).toThrow('not_bookable');
  });
});

describe.each(vehicleKinds)('a vehicle of kind %s', (kind) => {
  const fitting = <Choice>(all: readonly Choice[], attempt: (choice: Choice) => unknown) =>
    all.filter((choice) => {
      try {
        return attempt(choice);
      } catch (error) {
        expect(error).toMatchObject({ code: 'vehicle_incompatible' });
        return false;
      }
    });

  test('books only its own fuels', () => {
    const own = {
      ev: [],
      petrol: ['petrol'],
      cng: ['petrol', 'cng'],
      biodiesel: ['biodiesel'],
      h2: ['h2'],
      hybrid: ['petrol'],
    };
    const amount = { paise: 500_00 };
    expect(fitting(fuels, (fuel) => quote({ type: 'fuel', fuel, amount }, { kind }))).toEqual(
      own[kind],
    );
  });

  test('books only its own plugs and packs', () => {
    expect(fitting(plugs, (standard) => quote(charge, { kind }, { standard }))).toEqual(
      kind === 'ev' || kind === 'hybrid' ? car.connectorTypes : [],
    );
    const packs = ['small', 'large', null];
    expect(
      fitting(packs, (swapPackType) => quote({ type: 'swap' }, { kind, swapPackType })),
    ).toEqual(kind === 'ev' ? ['small'] : []);
  });
});

const booking = { ...slot, state: 'confirmed', moved: 'no', excused: false } as Booking;

test('a fee is never more than its share, whatever mix of taxes was paid', () => {
  const property = fc.property(
    fc.integer({ min: 50_00, max: 10_000_00 }),
    fc.nat(500_00),
    (fuel, parking) => {
      const bill = joinBills(flatBill('fuel', fuel, 0), flatBill('parking', parking, 18));
      const paid = { ...booking, quote: bill };
      expect(cancelTerms(paid, slot.slotStart).refundPaise).toBe(Math.ceil(bill.totalPaise / 2));
      expect(noShowFee(paid).totalPaise).toBe(Math.floor(bill.totalPaise / 5));
    },
  );
  fc.assert(property, { seed: 7 });
});

test('reminders come before the fee does and when check-in opens, and only while they help', () => {
  const times = (changes: Partial<Booking>, now = at('07:00')) =>
    remindersFor({ ...booking, ...changes }, now).map((reminder) => reminder.at);
  expect(times({})).toEqual([at('08:45'), at('09:50')]);
  expect(times({}, at('08:50'))).toEqual([at('09:50')]);
  expect(times({ slotStart: slot.slotStart + HOUR, moved: 'late' })).toEqual([at('10:50')]);
  expect(times({ state: 'cancelled' })).toEqual([]);
});

test.each([
  ['10:00', '10:30'],
  ['10:28', '10:33'],
])('a check-in at %s for 10:00 to 10:30 must start by %s', (checkIn, expected) => {
  expect(getStartDeadline({ ...booking, checkedInAt: at(checkIn) })).toBe(at(expected));
});

test.each([
  ['16:05', '16:15'],
  ['00:05', '07:00'],
  ['23:50', '23:45'],
])('at %s, a future day preselects %s', (time, expected) => {
  const slots = slotsOn(stationFacts({ hours: null }).station, MONDAY, 15, at('00:00'));
  expect(findSlotAtTimeOfDay(slots, at(time) - 2 * DAY)?.slotStart).toBe(at(expected));
});

test.each([
  ['09:00', 0],
  ['09:58', DAY],
])("at %s, last week's 10:00 booking repeats at the next bookable 10:00", (time, offset) => {
  const past = { ...slot, slotStart: slot.slotStart - 7 * DAY };
  expect(getRepeatStart(past, at(time))).toBe(at('10:00') + offset);
});

test('the first slot that a late stop is offered fits its arrival', () => {
  const property = fc.property(fc.nat(DAY), (offset) => {
    const arriveAt = at('00:00') + offset;
    return fitsArrival({ slotStart: listArrivalSlotStarts(arriveAt)[0]! }, arriveAt);
  });
  fc.assert(property, { seed: 7 });
});

describe('a Fill now code', () => {
  const { code, content } = createFillCode('sample-Fuel_1');

  test.each([code, content, ` ${content}?from=sticker\n`])('%j names its station', (text) => {
    expect(parseFillCode(text)).toBe('sample-Fuel_1');
  });

  test.each(['IN*ABC*E100', 'urjapath://fill/', 'urjapath://fill/a/b'])('is not %j', (text) => {
    expect(parseFillCode(text)).toBeNull();
  });
});
