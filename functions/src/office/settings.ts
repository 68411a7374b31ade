import { brandKey } from '@urjapath/domain/brands';
import { Refusal } from '@urjapath/domain/errors';
import {
  newOperator,
  PLATFORM,
  type Operator,
  type PlatformSettings,
} from '@urjapath/domain/flags';
import type { settingsRequests } from '@urjapath/domain/requests';
import { isAdmin, requireManager } from '../access/scope';
import type { Call, Handlers } from '../core/call';
import { newId } from '../core/ids';
import { readPage } from '../core/paging';
import { settings } from '../core/settings';
import type { Work } from '../core/work';
import { operators } from '../settings/flags';
import { syncOperatorStations } from './operator-sync';

// A new deployment has neither of the platform's documents until an admin first saves it.
export const DEFAULT_SETTINGS: PlatformSettings = {
  id: PLATFORM,
  flags: {},
  helpline: null,
  grievanceContact: null,
};

function requireOperator(operatorId: string, stored: Operator | null): Operator {
  if (!stored && operatorId !== PLATFORM) throw new Refusal('not_found');
  return stored ?? newOperator(PLATFORM, 'Urjapath');
}

/** Names that differ only in case, spacing, punctuation or a legal suffix count as the same. */
async function requireUnusedName(work: Work, name: string, ownId?: string): Promise<void> {
  const all = await work.find(operators, (query) => query);
  if (all.some((other) => other.id !== ownId && brandKey(other.name) === brandKey(name))) {
    throw new Refusal('operator_name_taken');
  }
}

function updatePlatformSettings(
  call: Call,
  change: (current: PlatformSettings) => Partial<PlatformSettings>,
) {
  return call.commit(async (work) => {
    const before = (await work.get(settings, PLATFORM)) ?? DEFAULT_SETTINGS;
    work.put(settings, { ...before, ...change(before) });
    return null;
  });
}

export const settingsHandlers: Handlers<keyof typeof settingsRequests> = {
  'staff.platform.get': async ({ server }) =>
    (await settings.read(server.db, PLATFORM)) ?? DEFAULT_SETTINGS,

  'staff.platform.setFlag': (call, { flag, on }) =>
    updatePlatformSettings(call, ({ flags }) => ({ flags: { ...flags, [flag]: on } })),

  'staff.platform.setContacts': (call, { helpline, grievanceContact }) =>
    updatePlatformSettings(call, () => ({ helpline, grievanceContact })),

  'staff.platform.setMinAppVersion': (call, { minAppVersion }) =>
    updatePlatformSettings(call, () => ({ minAppVersion })),

  'staff.operator.list': ({ server }, { after }) =>
    readPage(operators.in(server.db), 'name', 'asc', after),

  async 'staff.operator.get'({ server, caller }, { operatorId }) {
    requireManager(caller, operatorId);
    return requireOperator(operatorId, await operators.read(server.db, operatorId));
  },

  'staff.operator.create': ({ commit }, { name }) =>
    commit(async (work) => {
      await requireUnusedName(work, name);
      return work.create(operators, newOperator(newId(), name));
    }),

  'staff.operator.update': ({ caller, commit }, { operatorId, changes: { service, ...rest } }) =>
    commit(async (work) => {
      requireManager(caller, operatorId);
      const before = requireOperator(operatorId, await work.get(operators, operatorId));
      if (rest.name) {
        if (!isAdmin(caller)) throw new Refusal('forbidden');
        await requireUnusedName(work, rest.name, operatorId);
      }
      const others = before.servicesOff.filter((off) => off !== service?.service);
      const servicesOff = service && !service.on ? [...others, service.service] : others;
      if (rest.name || service?.service === 'booking' || service?.service === 'swap') {
        syncOperatorStations.enqueue(work, { operatorId }, { operatorId });
      }
      return work.put(operators, { ...before, ...rest, servicesOff });
    }),
};
