import { expect, test } from 'vitest';
import { scrub } from './scrub';

test.each([
  '+91 98765 43210',
  '482913',
  'driver@example.com',
  'driver@okbank',
  'KA 01 AB 1234',
  '22BH1234AA',
  '12.971599',
  'upi://pay?pa=shop&am=200',
  'https://pay.example/checkout?token=abc',
  '3f2b8c1e-9d4a-4b7e-8c21-5a6f7e8d9c0b',
  'eyJhbGciOiJSUzI1NiJ9.eyJzdWIiOiIxIn0.c2ln',
])('a crash report leaves out %s', (secret) => {
  expect(scrub(`Failed for ${secret} today`)).toBe('Failed for [removed] today');
});

test('an ordinary message stays readable', () => {
  const message = "Cannot read property 'connectors' of undefined (status 500)";
  expect(scrub(message)).toBe(message);
});
