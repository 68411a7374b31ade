import { istMidnight } from '../time';

export const booksPolicy = {
  /** Each schedule is oldest first. Append a new rate: an old one still applies to old sales. */
  taxRates: {
    /** GST collected at source, on the taxable value (CGST Act, section 52). */
    tcs: [
      { from: istMidnight('2018-10-01'), percent: 1 },
      { from: istMidnight('2024-07-10'), percent: 0.5 },
    ],
    /** Income tax deducted at source, on gross sales. */
    tds: [{ from: istMidnight('2024-10-01'), percent: 0.1 }],
    commissionGst: [{ from: istMidnight('2017-07-01'), percent: 18 }],
  },
  /** The SAC on commission invoices: other support services. */
  commissionServiceCode: '998599',
  maxCommissionPercent: 50,
  defaultCycle: 'week',
  /** A CDR's total may differ from our bill by this much without being listed. */
  differenceTolerancePaise: 1_00,
  /** GSTR-1 lists an inter-state invoice to an unregistered buyer above this value on its own. */
  largeInvoicePaise: 1_00_000_00,
  postingBatchSize: 400,
  maxTransfersPerFile: 200,
} as const;
