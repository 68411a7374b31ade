import { MINUTE } from '../time';

const CHARGING = '998714';
const RENTAL = '997311';
const OTHER_SERVICE = '999799';

export const invoicePolicy = {
  /** The SAC of each kind of order, for lines that bring no HSN code of their own. */
  serviceCodes: {
    charge: CHARGING,
    charge_booking: CHARGING,
    swap: CHARGING,
    mobility_charge: CHARGING,
    mobility_swap: CHARGING,
    care: CHARGING,
    parking: '996743',
    ride: RENTAL,
    ride_debt: RENTAL,
    fuel: OTHER_SERVICE,
    fleet_payment: OTHER_SERVICE,
    goods: '996812',
  },
  /** From this taxable value the law wants even an unregistered buyer named. */
  nameBuyerFromPaise: 50_000_00,
  /** How many invoices one transaction numbers. */
  numberedAtOnce: 200,
  /** A station's address may name the state of any town this much farther than the nearest. */
  stateSearchRadiusKm: 40,
  lateInvoiceInterval: MINUTE,
  /** How many receipts one transaction replaces with tax invoices. */
  replacementPageSize: 25,
  monthsInChart: 6,
  rowsPerPage: 200,
} as const;
