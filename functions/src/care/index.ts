import {
  careTransitions,
  driverMayCancel,
  type CareRequest,
  type CareState,
} from '@urjapath/domain/care';
import { Refusal } from '@urjapath/domain/errors';
import { PLATFORM } from '@urjapath/domain/flags';
import { emptyBill } from '@urjapath/domain/money';
import { carePolicy } from '@urjapath/domain/policy';
import type { careRequests } from '@urjapath/domain/requests';
import { isFinal, move } from '@urjapath/domain/states';
import { sendAlert } from '../alerts/send';
import type { Handlers } from '../core/call';
import { collection } from '../core/collection';
import type { Feature } from '../core/feature';
import { spend } from '../core/limits';
import type { Work } from '../core/work';
import { storePhotos } from '../photos/store';
import { orderFree } from '../purchases/buy';
import { ownerOf, ownPurchase } from '../purchases/owner';
import type { Product } from '../purchases/product';
import { readQueue } from '../purchases/queue';
import { settle } from '../purchases/settle';
import { setOrderStatus } from '../purchases/status';
import { contactOf } from '../support/contact';

const careRecords = collection<CareRequest>('careRequests');

async function moveTo(work: Work, request: CareRequest, state: CareState): Promise<void> {
  const onlyNote = state === request.state && !isFinal(careTransitions, state);
  work.put(careRecords, {
    ...request,
    state: onlyNote ? state : move(careTransitions, request.state, state),
  });
  if (state === 'completed' || state === 'cancelled') {
    await settle(work, request.id, { bill: emptyBill, status: state, reason: 'cancelled' });
  } else {
    await setOrderStatus(work, request.id, state);
  }
}

async function refuseSecondRequest(work: Work, userId: string, packId: string): Promise<void> {
  const earlier = await work.find(careRecords, (all) =>
    all.where('userId', '==', userId).where('packId', '==', packId),
  );
  if (earlier.some(({ state }) => !isFinal(careTransitions, state))) {
    throw new Refusal('care_already_open', { packId });
  }
}

const handlers: Handlers<keyof typeof careRequests> = {
  'care.request': (call, { photos, ...asked }) =>
    orderFree(call, async (work, id) => {
      const { userId } = call.caller;
      await spend(work, `care ${userId}`, carePolicy.requestsPerDriver);
      await refuseSecondRequest(work, userId, asked.packId);
      work.create(careRecords, {
        id,
        userId,
        ...asked,
        photoIds: storePhotos(work, ownerOf(call.caller), photos),
        state: 'requested',
        note: null,
        healthPercent: null,
        createdAt: work.now,
      });
      return {
        product: 'care',
        kind: 'care',
        operatorId: PLATFORM,
        stationId: null,
        title: asked.packId,
      };
    }),

  'care.cancel': (call, { purchaseId }) =>
    call.commit(async (work) => {
      await ownPurchase(work, call.caller, purchaseId);
      const request = await work.need(careRecords, purchaseId);
      if (request.state === 'cancelled') return null;
      if (!driverMayCancel(request)) throw new Refusal('care_under_way');
      await moveTo(work, { ...request, note: null }, 'cancelled');
      return null;
    }, purchaseId),

  'staff.care.list': ({ server }, input) => readQueue(server, careRecords, input),

  async 'staff.care.get'({ server }, { purchaseId }) {
    const request = await careRecords.read(server.db, purchaseId);
    if (!request) throw new Refusal('not_found');
    return { request, contact: await contactOf(server, request.userId) };
  },

  'staff.care.update': (call, { purchaseId, ...update }) =>
    call.commit(async (work) => {
      const request = await work.need(careRecords, purchaseId);
      const healthPercent = update.state === 'completed' ? (update.healthPercent ?? null) : null;
      await moveTo(work, { ...request, note: update.note ?? null, healthPercent }, update.state);
      await sendAlert(work, request.userId, {
        type: 'booking',
        code: `care_${update.state}`,
        values: { packId: request.packId },
        purchaseId,
      });
      return null;
    }, purchaseId),
};

export const care: Product = {
  deliver: (work, { id }) => setOrderStatus(work, id, 'requested'),
  // It is free, so it is never left unpaid.
  release: () => Promise.resolve(),
  // A purchase can be settled from elsewhere, as when its driver's data is deleted.
  async onSettled(work, { id }) {
    const request = await work.get(careRecords, id);
    if (request && !isFinal(careTransitions, request.state)) {
      work.put(careRecords, { ...request, state: 'cancelled', note: null });
    }
  },
  deadlines: [],
};

export const batteryCare: Feature = { handlers };
