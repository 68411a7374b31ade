import { expect, test } from 'vitest';
import { extractAuditFields } from './audit';

test('the log omits secrets, files and contact details at any depth', () => {
  const input = {
    code: 'CJA69S',
    token: 'a',
    fileBase64: 'b',
    contact: { email: 'c' },
    changes: { phone: 'd', slotCapacity: 4 },
  };
  expect(JSON.parse(extractAuditFields(input, null).details)).toEqual({
    changes: { slotCapacity: 4 },
  });
});

test('the log strips credentials from a URL', () => {
  const input = { versionsUrl: 'https://user:password@cpo.example/versions?key=secret' };
  expect(JSON.parse(extractAuditFields(input, null).details)).toEqual({
    versionsUrl: 'https://cpo.example/versions',
  });
});
