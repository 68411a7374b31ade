import { expect, test } from 'vitest';
import { getClientAddress } from './client-address';

test('entries that the client wrote are ignored', () => {
  expect(getClientAddress('192.0.2.1, 203.0.113.7')).toBe('203.0.113.7');
});

test.each(['2001:db8:0:1::5', '2001:0DB8:0000:0001:a:b:c:d', '2001:db8::1:0:0:0:9'])(
  'the IPv6 address %s is reduced to its /64 prefix',
  (address) => expect(getClientAddress(address)).toBe('2001:db8:0:1::/64'),
);

test('an IPv4-mapped address is kept whole', () => {
  expect(getClientAddress('::ffff:203.0.113.7')).toBe('::ffff:203.0.113.7');
});

test('a missing header gives an empty address', () => {
  expect(getClientAddress()).toBe('');
});
