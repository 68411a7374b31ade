import { randomUUID } from 'node:crypto';
import type { Alert, AlertText } from '@urjapath/domain/alerts';
import type { PushChannel } from '@urjapath/functions/adapters/push-channel';
import { describe, expect, test } from 'vitest';

interface PushSandbox {
  channel: PushChannel;
  validToken: string;
  /** The token of an uninstalled app. */
  expiredToken: string;
  /** Resolves with the alerts that `validToken` has received, decoded as the app decodes them. */
  readAlerts(): Promise<Alert[]>;
  /** Resolves with the notifications that the system shows for `validToken`. */
  readTexts(): Promise<AlertText[]>;
}

const TEXT = { title: 'चार्जिंग शुरू नहीं हुई', body: 'पूरे ₹200 आपको वापस मिलेंगे।' };

function buildAlert(): Alert {
  return {
    id: randomUUID(),
    userId: 'driver',
    type: 'session',
    code: 'session_failed',
    values: { station: 'शिवाजीनगर', refundPaise: 20_000 },
    purchaseId: 'purchase',
    read: false,
    createdAt: Date.now(),
  };
}

export function testPushChannel(name: string, getSandbox: () => PushSandbox): void {
  describe(name, () => {
    test('delivers the alert unchanged, with its numbers as numbers', async () => {
      const { channel, validToken, readAlerts } = getSandbox();
      const alert = buildAlert();
      await channel.send([validToken], alert, TEXT);
      expect(await readAlerts()).toContainEqual(alert);
    });

    test('delivers the title and body as a visible notification', async () => {
      const { channel, validToken, readTexts } = getSandbox();
      await channel.send([validToken], buildAlert(), TEXT);
      expect(await readTexts()).toContainEqual(TEXT);
    });

    test('reports an expired token as dead', async () => {
      const { channel, expiredToken } = getSandbox();
      const reports = await channel.send([expiredToken], buildAlert(), TEXT);
      expect(reports).toEqual([{ token: expiredToken, status: 'dead' }]);
    });

    test('sends to a valid token that follows an expired one', async () => {
      const { channel, validToken, expiredToken } = getSandbox();
      const reports = await channel.send([expiredToken, validToken], buildAlert(), TEXT);
      expect(reports).toContainEqual({ token: validToken, status: 'sent' });
    });
  });
}
