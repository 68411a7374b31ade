import { PHOTO } from '../photos';
import { stockProduct } from '../shop';
import type { World } from '../world';
import { createDriverExample, createPurchaseExample, type ExampleTable } from './example';
import {
  buyCharge,
  buyGoods,
  getCareOrder,
  getGoodsOrder,
  openTicket,
  requestCare,
} from './fixtures';

function createProductExample<Input>(getInput: (world: World, productId: string) => Input) {
  return {
    isScoped: false,
    async prepare(world: World) {
      const { productId } = await stockProduct(world.db);
      return { caller: await world.driver(), input: getInput(world, productId) };
    },
  };
}

function createTicketExample<Fields>(fields: Fields) {
  return {
    isScoped: true,
    async prepare(world: World) {
      const { driver, ticketId } = await openTicket(world);
      return { caller: driver, input: { ticketId, ...fields } };
    },
  };
}

export const shopExamples = {
  'shop.products': createDriverExample({}),
  'shop.lookUp': createProductExample((_world, productId) => ({ productIds: [productId] })),
  'shop.buy': createProductExample(getGoodsOrder),
  'shop.cancel': createPurchaseExample(buyGoods),
  'rewards.ledger': createDriverExample({}),

  'care.request': {
    isScoped: false,
    prepare: async (world) => ({ caller: await world.driver(), input: getCareOrder() }),
  },
  'care.cancel': createPurchaseExample(requestCare),

  'ticket.open': createPurchaseExample(buyCharge, {
    category: 'payment',
    text: 'The payment page did not open.',
  }),
  'ticket.reply': createTicketExample({ text: 'It happened again.', photos: [PHOTO] }),
  'ticket.close': createTicketExample({}),
  'ticket.get': createTicketExample({}),
  'ticket.list': createDriverExample({}),
  'photo.get': {
    isScoped: true,
    async prepare(world) {
      const { driver, photoId } = await openTicket(world);
      return { caller: driver, input: { photoId } };
    },
  },
} satisfies ExampleTable;
