import { html } from 'hono/html';
import { z } from 'zod';
import type { SimulatedNetwork } from '../network';
import { evseOf } from '../network/cdrs';
import { meterModes, type Charge } from '../network/cpo';
import { isFlowing } from '../network/sessions';
import { networkField, type Networks } from './networks';
import { action, button, form, nothing, pill, type Panel } from './panel';

const MOST_ACTIVE = 20;
const MOST_ENDED = 2;

function stateOf(charge: Charge) {
  if (charge.session.status === 'PENDING') return pill('grey', 'Pending');
  if (charge.session.status !== 'ACTIVE') return pill('grey', 'Ended');
  if (charge.idle) return pill('amber', 'Idle');
  return isFlowing(charge) ? pill('blue', 'Charging') : pill('green', 'Meter held');
}

function controls({ session, meter, idle }: Charge, ids: { network: string; session: string }) {
  if (session.status !== 'ACTIVE') {
    return [button('Send a CDR', 'cdr', ids), button('Credit its CDR', 'credit', ids)];
  }
  return [
    button('+1 kWh', 'deliver', { ...ids, kwh: 1 }),
    form(
      'deliver',
      ids,
      html`<input
          name="kwh"
          type="number"
          min="0.001"
          max="200"
          step="any"
          required
          placeholder="kWh"
          aria-label="Energy to deliver, in kWh"
        /><button>Deliver</button>`,
    ),
    meter === 'running' && !idle
      ? button('Hold the meter', 'meter', { ...ids, meter: 'manual' })
      : button('Let it run', 'meter', { ...ids, meter: 'running' }),
    !idle && button('Go idle', 'idle', ids),
    button('Unplug', 'unplug', ids),
  ];
}

function row({ network, charge }: { network: SimulatedNetwork; charge: Charge }) {
  const { session } = charge;
  const spot = network.catalogue.spot(evseOf(charge));
  return html`<article class="session">
    <div>
      <h3>${spot?.location.name ?? session.location_id} ${stateOf(charge)}</h3>
      <p>${spot?.evse.evse_id ?? session.evse_uid} · ${network.name}</p>
    </div>
    <strong class="figure">${(charge.wh / 1000).toFixed(2)} <small>kWh</small></strong>
    <div class="buttons">${controls(charge, { network: network.id, session: session.id })}</div>
  </article>`;
}

export function sessionsPanel(networks: Networks): Panel {
  const ids = { network: networkField(networks), session: z.string() };
  return {
    id: 'sessions',
    title: 'Sessions',
    hint: 'A new session climbs to 5 kWh in half a minute, then holds until you deliver more or let it run.',
    column: 'main',
    render() {
      const all = networks()
        .flatMap((network) =>
          Object.values(network.state.charges).map((charge) => ({ network, charge })),
        )
        .sort((a, b) =>
          b.charge.session.start_date_time.localeCompare(a.charge.session.start_date_time),
        );
      if (all.length === 0) return nothing('Nothing is charging. Pay for a charger in the app.');
      const active = all.filter(({ charge }) => charge.session.status === 'ACTIVE');
      const ended = all.filter(({ charge }) => charge.session.status !== 'ACTIVE');
      return html`${[...active.slice(0, MOST_ACTIVE), ...ended.slice(0, MOST_ENDED)].map(row)}`;
    },
    actions: {
      deliver: action(
        { ...ids, kwh: z.coerce.number().positive().max(200) },
        ({ network, session, kwh }) => network.deliver(session, kwh),
      ),
      meter: action({ ...ids, meter: z.enum(meterModes) }, ({ network, session, meter }) =>
        network.setMeter(session, meter),
      ),
      idle: action(ids, ({ network, session }) => network.idle(session)),
      unplug: action(ids, ({ network, session }) => network.unplug(session)),
      cdr: action(ids, ({ network, session }) => network.sendCdr(session)),
      credit: action(ids, ({ network, session }) => network.creditCdr(session)),
    },
  };
}
