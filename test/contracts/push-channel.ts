import { randomUUID } from 'node:crypto';
import type { Alert } from '@urjapath/domain/alerts';
import type { PushChannel } from '@urjapath/functions/adapters/push-channel';
import { describe, expect, test } from 'vitest';

interface PushSandbox {
  channel: PushChannel;
  validToken: string;
  /** The token of an uninstalled app. */
  expiredToken: string;
  /** Resolves with the alerts that `validToken` has received, decoded as the app decodes them. */
  readAlerts(): Promise<Alert[]>;
}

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
      await channel.send([validToken], alert);
      expect(await readAlerts()).toContainEqual(alert);
    });

    test('reports an expired token as dead', async () => {
      const { channel, expiredToken } = getSandbox();
      const reports = await channel.send([expiredToken], buildAlert());
      expect(reports).toEqual([{ token: expiredToken, status: 'dead' }]);
    });

    test('sends to a valid token that follows an expired one', async () => {
      const { channel, validToken, expiredToken } = getSandbox();
      const reports = await channel.send([expiredToken, validToken], buildAlert());
      expect(reports).toContainEqual({ token: validToken, status: 'sent' });
    });
  });
}
