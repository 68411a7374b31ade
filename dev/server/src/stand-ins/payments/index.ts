import { MINUTE } from '@urjapath/domain/time';
import type { ProviderEvent } from '@urjapath/functions/adapters/payment-provider';
import type { StandIn } from '../stand-in';
import { isSigned, MIN_REFUND_PAISE, SIGNATURE_HEADER, type Brand } from './brand';
import { Gateway } from './gateway';

function provider(brand: Brand): StandIn<Gateway> {
  return {
    create: (surroundings) => new Gateway(brand, surroundings),
    adapters: ({ createPayment, getPayment, refund, getRefund, listRefunds }) => ({
      paymentProviders: [
        {
          ...brand.option,
          minRefundPaise: MIN_REFUND_PAISE,
          minExpiryMs: brand.minExpiryMs,
          createPayment,
          getPayment,
          refund,
          getRefund,
          listRefunds: brand.canListRefunds ? listRefunds : undefined,
          parseWebhook: ({ rawBody, headers }) =>
            isSigned(brand, rawBody, headers[SIGNATURE_HEADER])
              ? [JSON.parse(rawBody.toString()) as ProviderEvent]
              : null,
        },
      ],
    }),
  };
}

export const upiProvider = provider({
  option: { id: 'koyal', name: 'Koyal UPI', methods: ['upi'], requiredCustomerFields: [] },
  checkout: 'url',
  minExpiryMs: 15 * MINUTE,
  canListRefunds: true,
  colour: '#4338ca',
  secret: 'koyal-development-secret',
});

export const cardProvider = provider({
  option: {
    id: 'saras',
    name: 'Saras Pay',
    methods: ['card', 'netbanking'],
    requiredCustomerFields: ['phone'],
  },
  checkout: 'form',
  canListRefunds: false,
  colour: '#9f1239',
  secret: 'saras-development-secret',
});
