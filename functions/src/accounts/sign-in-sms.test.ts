import { languages } from '@urjapath/domain/languages';
import { describe, expect, test } from 'vitest';
import { buildSignInSms } from './sign-in-sms';

describe.each(languages)('the sign-in SMS in %s', (language) => {
  const { text } = buildSignInSms('+919000000001', language, '482913');

  test('starts with the code, so that a notification preview shows it', () => {
    expect(text).toMatch(/^482913 /);
  });

  test('fits one UCS-2 segment', () => {
    expect(text.length).toBeLessThanOrEqual(70);
  });
});
