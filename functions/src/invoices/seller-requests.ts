import { Refusal } from '@urjapath/domain/errors';
import { gstinStateCode, gstStates } from '@urjapath/domain/input';
import { diffFields } from '@urjapath/domain/office';
import { getRangeBounds } from '@urjapath/domain/periods';
import type { sellerRequests } from '@urjapath/domain/requests';
import { readManagedRecord, requireManager, scopeQuery } from '../access/scope';
import { describeChange } from '../core/audit';
import type { Handlers } from '../core/call';
import { readPage } from '../core/paging';
import { operators } from '../settings/flags';
import { stations } from '../stations/records';
import { describeOperatorChange } from './audit';
import { withNumbers } from './numbering';
import { invoices } from './records';

function omitKey<Value>(record: Record<string, Value> | undefined, omittedKey: string) {
  return Object.fromEntries(Object.entries(record ?? {}).filter(([key]) => key !== omittedKey));
}

export const sellerHandlers: Handlers<keyof typeof sellerRequests> = {
  'staff.gstin.save': ({ caller, commit }, { operatorId, gstin, address }) =>
    commit(async (work) => {
      requireManager(caller, operatorId);
      const operator = await work.need(operators, operatorId);
      const stateCode = gstinStateCode(gstin);
      if (gstinStateCode(operator.legal?.gstin ?? '') === stateCode) {
        throw new Refusal('gstin_state_is_main');
      }
      const registrations = { ...operator.registrations, [stateCode]: { gstin, address } };
      const before = operator.registrations?.[stateCode] ?? null;
      describeOperatorChange(work, operator, before, { gstin, address });
      work.put(operators, { ...operator, registrations });
      return null;
    }),

  'staff.gstin.remove': ({ caller, commit }, { operatorId, stateCode }) =>
    commit(async (work) => {
      requireManager(caller, operatorId);
      const operator = await work.need(operators, operatorId);
      const registrations = omitKey(operator.registrations, stateCode);
      describeOperatorChange(work, operator, operator.registrations?.[stateCode] ?? null, null);
      work.put(operators, { ...operator, registrations });
      return null;
    }),

  async 'staff.gstin.setStationState'(call, { stationId, stateCode }) {
    const { operatorId, name } = await readManagedRecord(call, stations, stationId);
    return call.commit(async (work) => {
      const operator = await work.need(operators, operatorId);
      const stationStates = stateCode
        ? { ...operator.stationStates, [stationId]: stateCode }
        : omitKey(operator.stationStates, stationId);
      work.put(operators, { ...operator, stationStates });
      const describeState = (code?: string | null) => ({ state: code && gstStates[code] });
      describeChange(work, {
        operatorId,
        subjectType: 'station',
        subjectId: stationId,
        subjectName: name,
        changes: diffFields(
          describeState(operator.stationStates?.[stationId]),
          describeState(stateCode),
        ),
      });
      return null;
    });
  },

  async 'staff.invoice.list'({ server, caller }, { operatorId, range, after, pageSize }) {
    const { startAt, endAt } = getRangeBounds(range);
    const query = scopeQuery(invoices.in(server.db), caller, operatorId)
      .where('issuedAt', '>=', startAt)
      .where('issuedAt', '<', endAt);
    const { items, next } = await readPage(query, 'issuedAt', 'asc', after, pageSize);
    const numbered = await withNumbers(server, items);
    return {
      items: numbered.map(({ userId, fleetId, vehicle, assignedVehicle, ...invoice }) => invoice),
      next,
    };
  },
};
