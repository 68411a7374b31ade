import { randomInt, randomUUID } from 'node:crypto';
import { monthOf } from '@urjapath/domain/spending';
import {
  createDriverExample,
  createGuestExample,
  createPurchaseExample,
  type ExampleTable,
} from './example';
import { completeCharge, requestCode } from './fixtures';

export const accountExamples = {
  'account.methods': createGuestExample({}),
  'account.sendCode': {
    isScoped: false,
    prepare: async (world) => ({
      caller: world.guest(),
      input: {
        phone: `+918${randomInt(1e8, 1e9)}`,
        attempt: randomUUID(),
        deviceKey: randomUUID(),
        language: 'en',
      },
    }),
  },
  'account.signIn': {
    isScoped: false,
    prepare: async (world) => ({ caller: world.caller(), input: await requestCode(world) }),
  },
  'account.addPhone': {
    isScoped: false,
    prepare: async (world) => ({
      caller: await world.driver({ phone: null, email: `${randomUUID()}@urjapath.test` }),
      input: await requestCode(world),
    }),
  },

  'push.register': {
    isScoped: false,
    prepare: async (world) => ({ caller: await world.driver(), input: { token: randomUUID() } }),
  },
  'push.forget': {
    isScoped: false,
    async prepare(world) {
      const input = { token: randomUUID() };
      await (await world.driver()).call('push.register', input);
      return { caller: world.caller(), input };
    },
  },

  'billing.get': createDriverExample({}),
  'billing.save': createDriverExample({ details: null }),
  'invoice.ofPurchase': createPurchaseExample(completeCharge),
  'invoice.ofMonth': {
    isScoped: false,
    async prepare(world) {
      const { driver } = await completeCharge(world);
      return { caller: driver, input: { month: monthOf(world.now()) } };
    },
  },
  'fleet.months': createDriverExample({ until: '2030-01' }),

  'privacy.export': createDriverExample({}),
  'privacy.status': createDriverExample({}),
  'privacy.requestDeletion': createDriverExample({}),
  'privacy.undoDeletion': {
    isScoped: false,
    async prepare(world) {
      const driver = await world.driver();
      await driver.call('privacy.requestDeletion', {});
      return { caller: driver, input: {} };
    },
  },
} satisfies ExampleTable;
