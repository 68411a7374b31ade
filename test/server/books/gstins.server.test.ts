import { monthOf, monthTotal } from '@urjapath/domain/spending';
import { lateInvoicing } from '@urjapath/functions/invoices/missing-gstin';
import { describe, expect, test } from 'vitest';
import { reason, setUpBooksWorld } from './seller';

const DELHI = { lat: 28.63, lng: 77.22, city: 'New Delhi', address: 'Sample Marg' };
const DELHI_GSTIN = '07ZZZCN0003Z1ZC';

const { world, admin, createSeller, refund } = setUpBooksWorld();

const runLateInvoicing = () => lateInvoicing.run(world().server, () => true);

/** A seller that is registered in Karnataka only, with a station in Delhi. */
async function createDelhiSeller() {
  const { operatorId, stationId, sell } = await createSeller(0, DELHI);
  const registration = { operatorId, gstin: DELHI_GSTIN, address: 'Sample Marg', reason };
  return {
    stationId,
    register: () => admin().call('staff.gstin.save', registration),
    listAttention: async () => (await admin().call('staff.attention.list', { operatorId })).items,
    async sell() {
      const { driver, purchaseId } = await sell(1180_00);
      const listInvoices = () => driver.call('invoice.ofPurchase', { purchaseId });
      return { driver, purchaseId, listInvoices };
    },
  };
}

test('a sale carries the GSTIN of its station’s state', async () => {
  const seller = await createDelhiSeller();
  await seller.register();

  const sale = await seller.sell();

  expect(await sale.listInvoices()).toMatchObject([
    { form: 'tax_invoice', seller: { gstin: DELHI_GSTIN }, placeOfSupply: '07' },
  ]);
});

test('staff can correct a station’s state', async () => {
  const { stationId, sell } = await createDelhiSeller();
  await sell();

  await admin().call('staff.gstin.setStationState', { stationId, stateCode: '29', reason });

  expect(await (await sell()).listInvoices()).toMatchObject([{ placeOfSupply: '29' }]);
});

describe('without a GSTIN for the state', () => {
  test('staff are told until they enter it', async () => {
    const seller = await createDelhiSeller();
    await seller.sell();
    await runLateInvoicing();
    const expected = { kind: 'gstin_missing', detail: 'Sample Fuels, Delhi' };
    expect(await seller.listAttention()).toMatchObject([expected]);

    await seller.register();
    await runLateInvoicing();

    expect(await seller.listAttention()).toEqual([]);
  });

  test('one invoice follows for what is still kept, and takes later refunds', async () => {
    const seller = await createDelhiSeller();
    const sale = await seller.sell();
    await refund(sale.purchaseId, 118_00);

    await seller.register();
    await runLateInvoicing();
    await runLateInvoicing();
    await refund(sale.purchaseId, 59_00);

    expect(await sale.listInvoices()).toMatchObject([
      { form: 'receipt', seller: { gstin: null }, bill: { taxPaise: 180_00 } },
      { form: 'refund_note', bill: { totalPaise: 118_00 } },
      { form: 'cancellation_note', bill: { totalPaise: 1062_00 } },
      { form: 'tax_invoice', seller: { gstin: DELHI_GSTIN }, bill: { totalPaise: 1062_00 } },
      { form: 'credit_note', seller: { gstin: DELHI_GSTIN }, bill: { totalPaise: 59_00 } },
    ]);
  });

  test('the later invoice adds its GST to the driver’s month, and no spending', async () => {
    const seller = await createDelhiSeller();
    const { driver } = await seller.sell();

    await seller.register();
    await runLateInvoicing();

    const month = await world().read(`users/${driver.userId}/months/${monthOf(world().now())}`);
    expect(monthTotal(month)).toMatchObject({ spentPaise: 1180_00, gstPaise: 180_00, orders: 1 });
  });
});
