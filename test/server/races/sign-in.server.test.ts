import { randomUUID } from 'node:crypto';
import { afterAll, expect, test } from 'vitest';
import { outcomesOf } from '../../support/bookings';
import { startWorld } from '../../support/world';
import { createRivals } from './rivals';

const world = await startWorld();
afterAll(world.close);

async function requestCode(phone: string) {
  const attempt = randomUUID();
  await world.guest().call('account.sendCode', { phone, attempt, language: 'en' });
  return { phone, attempt, code: world.sms.codesFor(phone)[0]! };
}

test('a code works once, even when one request reaches three instances', async () => {
  const [input, id] = [await requestCode('+919876543210'), randomUUID()];
  const clients = await createRivals(world, 3, world.caller);
  const requests = clients.map((client) => client.call('account.signIn', input, { id }));
  expect(await outcomesOf(requests)).toEqual(['code_expired', 'code_expired', 'won']);
});

test('simultaneous wrong guesses all count towards the limit of five', async () => {
  const input = await requestCode('+919876500000');
  const guess = { ...input, code: input.code === '000000' ? '000001' : '000000' };
  const clients = await world.spreadAcrossInstances(Array(8).fill(world.caller()), 2);
  const outcomes = await outcomesOf(clients.map((client) => client.call('account.signIn', guess)));
  expect(outcomes.filter((code) => code === 'code_wrong')).toHaveLength(4);
  await expect(world.caller().call('account.signIn', input)).rejects.toThrow('code_spent');
});
