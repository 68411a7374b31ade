import { gstinStateCode } from '../input';
import { sumTaxByRate, type Paise, type TaxedBill } from '../money';
import type { TaxDocument } from './model';

/** Union territories with no legislature levy UTGST in place of SGST. */
const UNION_TERRITORIES = ['04', '26', '31', '35', '38'];

export type TaxName = 'CGST' | 'SGST' | 'UTGST' | 'IGST';

export interface Tax {
  name: TaxName;
  percent: number;
  amountPaise: Paise;
}

type Taxed = Pick<TaxDocument, 'seller' | 'placeOfSupply'> & { bill: Pick<TaxedBill, 'lines'> };

/**
 * The bill's GST by rate: in halves within the seller's state, and as IGST beyond it. The parts
 * add up to what was charged, so an odd paisa goes to the central half.
 */
export function taxesOf({ bill, seller, placeOfSupply }: Taxed): Tax[] {
  if (!seller.gstin || !placeOfSupply) return [];
  const withinState = gstinStateCode(seller.gstin) === placeOfSupply;
  const local = UNION_TERRITORIES.includes(placeOfSupply) ? 'UTGST' : 'SGST';
  return sumTaxByRate(bill).flatMap(([percent, amountPaise]): Tax[] => {
    if (!withinState) return [{ name: 'IGST', percent, amountPaise }];
    const half = Math.floor(amountPaise / 2);
    return [
      { name: 'CGST', percent: percent / 2, amountPaise: amountPaise - half },
      { name: local, percent: percent / 2, amountPaise: half },
    ];
  });
}
