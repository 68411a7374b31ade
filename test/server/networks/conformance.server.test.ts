import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { patchSession, readCdr, readSession } from '@urjapath/domain/ocpi';
import { HOUR } from '@urjapath/domain/time';
import { requestStop } from '@urjapath/functions/networks/commands';
import {
  releaseHold,
  requestAdvanceBooking,
  requestReservation,
} from '@urjapath/functions/networks/reservations';
import { afterAll, describe, expect, it } from 'vitest';
import { realData } from '../../support/data';
import { officialSchemas } from '../../support/ocpi-schemas';
import { startPartners } from './partners';

const folder = realData('ocpi');
const load = (...path: string[]) => JSON.parse(readFileSync(join(folder!, ...path), 'utf8'));

const { world, act, partner } = await startPartners();
afterAll(world.close);

describe.skipIf(!folder).each(['2.2.1', '2.3.0'] as const)('OCPI %s', (version) => {
  const examples = (prefix: string) =>
    readdirSync(join(folder!, 'spec-examples', version))
      .filter((name) => name.startsWith(prefix))
      .sort()
      .map((name) => load('spec-examples', version, name));

  it('reads every session and CDR among the examples', () => {
    const sessions = examples('session_example');
    expect(sessions.map(readSession)).toMatchObject([
      { status: 'pending', usage: { energyWh: 0 } },
      {
        status: 'completed',
        usage: {
          energyWh: 41_120,
          periods: [{ energyWh: 120 }, { energyWh: 41_000 }, { idleSeconds: 2585 }],
        },
      },
    ]);
    const patched = examples('session_patch').map((patch) =>
      readSession(patchSession(sessions[0], patch)),
    );
    expect(patched.map((session) => session?.usage.energyWh)).toEqual([15_000, 0]);
    expect(examples('cdr_').map(readCdr)).toMatchObject([
      { usage: { energyWh: 15_342, periods: [{ chargingSeconds: 7103 }] } },
    ]);
  });

  it('sends only what passes the official schemas', async () => {
    const { cpo, order, start, got, push } = await partner({ version });
    const held = order('E2');
    await act((work) => requestReservation(work, { ...held, until: work.now + HOUR }));
    await act((work) =>
      requestAdvanceBooking(work, { ...held, from: work.now + HOUR, until: work.now + 2 * HOUR }),
    );
    await act((work) => releaseHold(work, held.purchaseId));
    const charge = await start();
    const verdict = await push('POST', `/receiver/tokens/${charge.command.token.uid}/authorize`);
    await act((work) => requestStop(work, charge));

    const sent: [string, string, unknown[]][] = [
      ['credentials', 'Credentials', got('credentials')],
      ['versions', 'Version', cpo.sent[0]!.data as unknown[]],
      ['versions', 'VersionDetails', [cpo.sent[1]!.data]],
      ['commands-receiver', 'StartSession', got('START_SESSION')],
      ['commands-receiver', 'StopSession', got('STOP_SESSION')],
      ['commands-receiver', 'ReserveNow', got('RESERVE_NOW')],
      ['commands-receiver', 'CancelReservation', got('CANCEL_RESERVATION')],
      ['tokens-sender', 'AuthorizationInfo', [verdict.data]],
      ['tokens-sender', 'OCPIResponse', [verdict, await push('GET', '/nowhere')]],
    ];
    if (version === '2.3.0') sent.push(['bookings-sender', 'BookingRequest', got('bookings')]);

    const errorsIn = officialSchemas(folder!, version);
    expect(sent.flatMap((bodies) => errorsIn(...bodies))).toEqual([]);

    const routed = cpo.received.filter(({ headers }) => headers['ocpi-to-party-id'] === 'AAA');
    expect(routed).toEqual(cpo.received.filter(({ path }) => /commands|bookings/.test(path)));
  });
});
