import { MINUTE } from '@urjapath/domain/time';
import { html } from 'hono/html';
import { describe, expect, it } from 'vitest';
import { controlPage } from '.';
import { DevClock } from '../clock';
import { SimulatedNetwork } from '../network';
import { beginCharge } from '../network/sessions';
import { sampleNetworks, showcase } from '../sample';

const charger = showcase['2.2.1'];

function open() {
  const clock = new DevClock(() => 0);
  const origin = 'http://localhost';
  const network = new SimulatedNetwork({ ...sampleNetworks()[0]!, clock, baseUrl: origin });
  const panel = {
    id: 'sms',
    title: 'Inbox',
    hint: '',
    column: 'side',
    render: () => html`No texts`,
  };
  const hosted = new Map<string, any>([
    [network.id, network],
    ['sms', { panel }],
  ]);
  const app = controlPage({
    baseUrl: `${origin}/control`,
    clock,
    hosted,
    advance: (by) => clock.advance(by),
  });
  return {
    clock,
    network,
    view: async (path: string) => (await app.request(path)).text(),
    press: (path: string, form: Record<string, string>) =>
      app.request(`/panels/${path}`, {
        method: 'POST',
        body: new URLSearchParams(form),
        headers: { origin },
      }),
  };
}

describe('the control page', () => {
  it('opens on the showcase charger, with the panels that stand-ins bring', async () => {
    const page = await open().view('/');
    expect(page).toContain(`QR code of ${charger.code}`);
    expect(page).toContain('No texts');
  });

  it('finds chargers by any words, and shows their names as text', async () => {
    const { view, network } = open();
    await network.putLocation({
      ...network.catalogue.location(charger.locationId)!,
      name: 'Tea & <b>Charge',
    });
    expect(await view('/panels/chargers?q=BENGALURU+tea')).toContain('Tea &amp; &lt;b&gt;Charge');
    expect(await view('/panels/chargers?q=atlantis')).toContain('No charger matches');
  });

  it('delivers energy, switches faults and moves the clock, or says why not', async () => {
    const { view, press, network, clock } = open();
    const { session } = beginCharge(network, {
      ...charger,
      connectorId: '1',
      method: 'COMMAND',
      token: { uid: 'one' } as any,
    })!;
    const ids = { network: network.id, session: session.id };
    await press('sessions/deliver', { ...ids, kwh: '2.5' });
    expect((await press('sessions/deliver', { ...ids, kwh: '-1' })).status).toBe(400);
    expect(await view('/panels/sessions')).toContain('2.50');
    await press('sessions/unplug', ids);
    expect(await (await press('sessions/idle', ids)).text()).toBe('That session has ended');
    await press('faults/set', { service: network.id, fault: 'down', on: 'true' });
    await press('clock/advance', { by: `${MINUTE}` });
    expect([network.faults.down, clock.now()]).toEqual([true, MINUTE]);
  });
});
