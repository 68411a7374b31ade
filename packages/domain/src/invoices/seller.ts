import type { LegalDetails, Operator } from '../flags';
import { gstinStateCode } from '../input';

/**
 * The operator as the seller of a supply from `stateCode`. Its GSTIN is null unless it has entered
 * one for that state. A null `stateCode` selects its main registration.
 */
export function getSeller(operator: Operator, stateCode: string | null): LegalDetails {
  const main = operator.legal ?? { name: operator.name, address: '', gstin: null };
  if (stateCode === null || (main.gstin && gstinStateCode(main.gstin) === stateCode)) return main;
  return { ...main, gstin: null, ...operator.registrations?.[stateCode] };
}
