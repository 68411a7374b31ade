import Big from 'big.js';
import { sumBy } from '../groups';
import { toPaise, withGst, type Paise } from '../money';
import { readCdr, sameId } from '../ocpi';
import { readFields, readList, readNumber, readText } from '../ocpi-values';
import { booksPolicy, chargingPolicy } from '../policy';
import type { CdrClaim, CdrCost } from './model';

/** An OCPI 2.2.1 or 2.3.0 Price, with tax. One that names no tax gets the GST that our bill adds. */
function readPriceWithTax(raw: unknown): Paise | null {
  const price = readFields(raw);
  const withTax = readNumber(price.incl_vat);
  if (withTax !== null) return toPaise(withTax);
  const beforeTax = readNumber(price.before_taxes ?? price.excl_vat ?? raw);
  if (beforeTax === null) return null;
  const taxes = readList(price.taxes).map((tax) => readNumber(readFields(tax).amount) ?? 0);
  if (taxes.length === 0) return toPaise(withGst(beforeTax, chargingPolicy.gstPercent));
  return toPaise(taxes.reduce((total, tax) => total.plus(tax), new Big(beforeTax)));
}

/** Null for a CDR that states no usable cost and credits nothing. */
export function readCdrCost(raw: unknown): CdrCost | null {
  const fields = readFields(raw);
  const [id, cdr] = [readText(fields.id), readCdr(raw)];
  if (!id || !cdr) return null;
  const costPaise = cdr.credits ? 0 : readPriceWithTax(fields.total_cost);
  if (costPaise === null || !Number.isSafeInteger(costPaise)) return null;
  return { id, credits: cdr.credits, holdOnly: cdr.holdOnly, costPaise };
}

/** What accepting the claim would add to the operator's statement. */
export function getOutstandingDifference(
  claim: Pick<CdrClaim, 'claimedPaise' | 'billedPaise' | 'acceptedPaise'>,
): Paise {
  return claim.claimedPaise - claim.billedPaise - claim.acceptedPaise;
}

/** Compares the sum of the uncredited CDRs with `chargeBillPaise`. A decision stands until either changes. */
export function addCdrToClaim(claim: CdrClaim, cdr: CdrCost, chargeBillPaise: Paise): CdrClaim {
  const cdrs = [...claim.cdrs, cdr];
  const isCredited = (id: string) => cdrs.some(({ credits }) => credits && sameId(credits, id));
  const uncredited = cdrs.filter(({ id, credits }) => !credits && !isCredited(id));
  const claimedPaise = sumBy(uncredited, ({ costPaise }) => costPaise);
  // Until the CDR of the charging itself arrives, our bill has nothing to be compared with.
  const billedPaise = uncredited.every(({ holdOnly }) => holdOnly) ? 0 : chargeBillPaise;
  const updated = { ...claim, cdrs, claimedPaise, billedPaise };
  if (claimedPaise === claim.claimedPaise && billedPaise === claim.billedPaise) return updated;

  if (Math.abs(getOutstandingDifference(updated)) > booksPolicy.differenceTolerancePaise) {
    return { ...updated, status: 'open', decisionReason: null };
  }
  return { ...updated, status: claim.acceptedPaise === 0 ? 'matched' : 'accepted' };
}
