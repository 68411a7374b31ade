import { afterAll, expect, test } from 'vitest';
import { Work } from '@urjapath/functions/core/work';
import { invoices } from '@urjapath/functions/invoices/records';
import { markErasedInvoices } from '@urjapath/functions/migrations/steps/erased-invoices';
import { startWorld } from '../../support/world';

const world = await startWorld();
afterAll(world.close);

const vehicle = { id: 'car', label: 'Family car', plate: 'KA01AB1234' };

test.each([
  { owner: 'an erased driver', fields: { userId: null, vehicle }, expected: true },
  { owner: 'a driver', fields: { userId: 'driver', vehicle }, expected: undefined },
  { owner: 'a fleet', fields: { userId: null, fleetId: 'fleet', vehicle }, expected: undefined },
  { owner: 'a guest', fields: { userId: null, vehicle: null }, expected: undefined },
])('the invoice of $owner gets awaitsRedaction $expected', async ({ fields, expected }) => {
  const invoice: any = { id: 'invoice', buyer: null, ...fields };
  await world.db.doc('invoices/invoice').set(invoice);
  await Work.run(world.server, async (work) => markErasedInvoices.migrate(work, invoice, invoices));
  expect((await world.read('invoices/invoice')).awaitsRedaction).toBe(expected);
});
