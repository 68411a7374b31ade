import fc from 'fast-check';
import { expect, test } from 'vitest';
import { readCode } from '.';

function keysOf(code: string): string[] {
  const meaning = readCode(code);
  return meaning.kind === 'charger' ? meaning.readings.map(({ key }) => key) : [];
}

test.each([
  'in-abc-e100',
  '\u200eIN ABC E१००\r\n',
  'ＩＮ＊ABC＊E100',
  'URJAPATH://charger/IN%2AABC%2AE100?from=sticker',
  'https://abc.example/charge/IN*ABC*E100/',
  'abc.example/#/start?lang=hi&evse=INABCE100&broken=%E0',
  'beckn://discover?&message.catalogs.items.provider.id=abc&message.catalogs.items.id=IND*ABC*E100&version=1.0',
])('%j names the EVSE', (code) => {
  expect(keysOf(code)).toContain('INABCE100');
});

test.each([
  'upi://pay?pa=shop@bank',
  ' UPI://PAY?pa=x',
  '000201010211021640000000000000005204541153033565802IN',
])('%j is a payment sticker', (code) => {
  expect(readCode(code)).toEqual({ kind: 'payment_sticker' });
});

test('a link’s words and short numbers are not taken for codes', () => {
  expect(keysOf('https://cafe.example/menu/2?table=14')).toEqual(['HTTPSCAFEEXAMPLEMENU2TABLE14']);
});

test('any text gives a few keys, each fit to be a document id', () => {
  const text = fc.oneof(
    fc.string({ unit: 'binary', maxLength: 2000 }),
    fc.webUrl({ withQueryParameters: true }),
  );
  fc.assert(
    fc.property(text, (code) => {
      expect(keysOf(code).length).toBeLessThanOrEqual(6);
      for (const key of keysOf(code)) expect(key).toMatch(/^[A-Za-z\d%-]{1,120}$/);
    }),
    { seed: 3 },
  );
});

test.each([
  '{"station":"PUNE-MALL-04","connector":2}',
  '{"a":{"b":"2","c":"PUNE-MALL-04"}}',
  '{"v":1,"cpId":"PUNE-MALL-04","gunNo":2}',
])('%s names the printed reference and its gun', (code) => {
  expect(readCode(code)).toEqual({
    kind: 'charger',
    readings: [{ key: 'PUNEMALL04', connectorId: '2' }],
  });
});
