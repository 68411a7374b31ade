import { expect, test } from 'vitest';
import { redactSecrets, registerSecret } from './redact';

test.each([
  ['401 for Bearer sk_live_abc123', '401 for Bearer [redacted]'],
  ['Rejected eyJhbGciOi.eyJzdWIi.c2ln', 'Rejected [redacted]'],
  ['GET https://id:pass@pay.example/v1', 'GET https://[redacted]@pay.example/v1'],
  ['GET /send?auth=abc&otp=123456 failed', 'GET /send?auth=[redacted]&otp=[redacted] failed'],
  ['{"api_key":"abcdef123456"}', '{"api_key":"[redacted]"}'],
  ['No customer asha.rao@mail.example', 'No customer [redacted]'],
  ['+919876543210 or 98765 43210 is blocked', '[redacted] or [redacted] is blocked'],
])('%s is redacted', (text, expected) => expect(redactSecrets(text)).toBe(expected));

test('ids, times and amounts are kept', () => {
  const text = 'purchases/Zk3P0aQ9x is due at 1893990600000 for 20000 paise: HTTP 503';
  expect(redactSecrets(text)).toBe(text);
});

test('a registered secret is redacted although it matches no pattern', () => {
  registerSecret('plum-otter-7');
  expect(redactSecrets('plum-otter-7 was refused')).toBe('[redacted] was refused');
});
