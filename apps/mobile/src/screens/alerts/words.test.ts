import type { Alert } from '@urjapath/domain/alerts';
import { expect, test } from 'vitest';
import { alerts } from '@urjapath/strings/locales/en.json';
import { alertWords } from './words';

const getWords = (code: string, values = {}) =>
  alertWords({ type: 'booking', code, values } as Alert);

const codesWithRefund = Object.entries(alerts)
  .filter(([, sentence]) => /refund is {{/.test(sentence))
  .map(([code]) => code);

test('an alert is titled by what happened', () => {
  expect(getWords('goods_shipped').title).toBe('Order shipped');
});

test('an unknown code is titled by its type', () => {
  expect(getWords('not_invented_yet').title).toBe('Order or account update');
});

test.each(codesWithRefund)('%s names a refund only when there is one', (code) => {
  const getBody = (paise: number) =>
    getWords(code, { refundPaise: paise, refundedPaise: paise }).body;
  expect(getBody(82_00)).toContain('₹82');
  expect(getBody(0)).not.toContain('refund');
});
