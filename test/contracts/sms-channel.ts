import { randomInt } from 'node:crypto';
import { languages } from '@urjapath/domain/languages';
import { buildSignInSms } from '@urjapath/functions/accounts/sign-in-sms';
import type { SmsChannel } from '@urjapath/functions/adapters/sms-channel';
import { describe, expect, test } from 'vitest';

interface SmsSandbox {
  channel: SmsChannel;
  /** In E.164. */
  reachableNumber: string;
  /** In E.164. The gateway refuses it permanently. */
  unreachableNumber: string;
  /** Resolves with the text that `reachableNumber` received last. */
  readLastText(): Promise<string | undefined>;
}

export function testSmsChannel(name: string, getSandbox: () => SmsSandbox): void {
  describe(name, () => {
    test.each(languages)('delivers the sign-in text in %s unchanged', async (language) => {
      const { channel, reachableNumber, readLastText } = getSandbox();
      const code = String(randomInt(100_000, 1_000_000));
      const message = buildSignInSms(reachableNumber, language, code);
      expect(await channel.send(message)).toEqual({ status: 'sent' });
      expect(await readLastText()).toBe(message.text);
    });

    test('reports an unreachable number as rejected', async () => {
      const { channel, unreachableNumber } = getSandbox();
      const message = buildSignInSms(unreachableNumber, 'en', '482913');
      expect(await channel.send(message)).toEqual({ status: 'rejected' });
    });
  });
}
