import {
  addCdrToClaim,
  getOutstandingDifference,
  readCdrCost,
  summarizeOrder,
  type CdrClaim,
} from '@urjapath/domain/books';
import { Refusal } from '@urjapath/domain/errors';
import { sumBy } from '@urjapath/domain/groups';
import type { Paise } from '@urjapath/domain/money';
import { sameId } from '@urjapath/domain/ocpi';
import { diffFields } from '@urjapath/domain/office';
import type { Purchase } from '@urjapath/domain/purchases';
import type { differenceRequests } from '@urjapath/domain/requests';
import { scopeQuery } from '../access/scope';
import { describeChange } from '../core/audit';
import type { Handlers } from '../core/call';
import { readPage } from '../core/paging';
import type { Work } from '../core/work';
import type { StoredCdr } from '../networks/cdrs';
import { post } from '../purchases/ledger';
import { purchases } from '../purchases/records';
import { getBilledAmount } from '../purchases/settle';
import { cdrClaims } from './records';

/** A booking's parking, cancellation and no-show fees are not in the network's tariff. */
function getChargeBill(purchase: Purchase): Paise {
  if (purchase.status !== 'completed') return 0;
  const parkingLines = purchase.bill?.lines.filter(({ code }) => code === 'parking') ?? [];
  const parkingPaise = sumBy(parkingLines, (line) => line.netPaise + line.taxPaise);
  return Math.max(0, getBilledAmount(purchase) - parkingPaise);
}

function createClaim(purchase: Purchase): CdrClaim {
  return {
    id: purchase.id,
    ...summarizeOrder(purchase),
    cdrs: [],
    claimedPaise: 0,
    billedPaise: 0,
    acceptedPaise: 0,
    status: 'matched',
    decisionReason: null,
    updatedAt: purchase.createdAt,
  };
}

/** Call it after the CDR has corrected the driver's bill. A repeat writes nothing. */
export async function compareCdr(
  work: Work,
  { purchaseId, json }: Pick<StoredCdr, 'purchaseId' | 'json'>,
): Promise<void> {
  const cdr = readCdrCost(JSON.parse(json));
  if (!cdr) return;
  const [stored, purchase] = await Promise.all([
    work.get(cdrClaims, purchaseId),
    work.get(purchases, purchaseId),
  ]);
  if (!purchase || stored?.cdrs.some(({ id }) => sameId(id, cdr.id))) return;
  const claim = addCdrToClaim(stored ?? createClaim(purchase), cdr, getChargeBill(purchase));
  work.put(cdrClaims, { ...claim, updatedAt: work.now });
}

export const differenceHandlers: Handlers<keyof typeof differenceRequests> = {
  async 'staff.difference.list'({ server, caller }, { operatorId, status, after }) {
    const visible = scopeQuery(cdrClaims.in(server.db), caller, operatorId);
    return readPage(visible.where('status', '==', status), 'updatedAt', 'desc', after);
  },

  'staff.difference.resolve': ({ commit }, { purchaseId, decision, differencePaise, reason }) =>
    commit(async (work) => {
      const claim = await work.need(cdrClaims, purchaseId);
      if (claim.status !== 'open' || getOutstandingDifference(claim) !== differencePaise) {
        throw new Refusal('difference_changed');
      }
      const addedPaise = decision === 'accepted' ? differencePaise : 0;
      await post(work, purchaseId, 'difference', addedPaise);
      work.put(cdrClaims, {
        ...claim,
        status: decision,
        acceptedPaise: claim.acceptedPaise + addedPaise,
        decisionReason: reason,
        updatedAt: work.now,
      });
      describeChange(work, {
        operatorId: claim.operatorId,
        subjectType: 'order',
        subjectId: purchaseId,
        subjectName: claim.reference,
        changes: diffFields({ status: claim.status }, { status: decision, differencePaise }),
      });
      return null;
    }, purchaseId),
};
