import type { Tone } from '@urjapath/tokens';
import { html } from 'hono/html';
import { z } from 'zod';
import type { SimulatedNetwork } from '../network';
import { powerKwOf, type Spot } from '../network/catalogue';
import { evseStatuses, fold, objectsIn } from '../network/wire';
import { renderDeviceCard } from './device-card';
import { networkField, type Networks } from './networks';
import { action, form, nothing, pill, type Panel } from './panel';

const MOST_SHOWN = 6;

const tones: Record<string, Tone> = {
  AVAILABLE: 'green',
  CHARGING: 'blue',
  BLOCKED: 'amber',
  RESERVED: 'amber',
  OUTOFORDER: 'red',
  INOPERATIVE: 'red',
};

/** With nothing typed, each network's first charger, which in the sample world is its showcase. */
function matching(network: SimulatedNetwork, query: string): Spot[] {
  const spots = network.catalogue.spots();
  if (!query) return spots.slice(0, 1);
  const words = fold(query).split(/\s+/);
  return spots.filter(({ location: { name, address, city, operator }, evse }) => {
    const text = fold([name, address, city, operator?.name, evse.evse_id, evse.uid].join(' '));
    return words.every((word) => text.includes(word));
  });
}

function card(network: SimulatedNetwork, { location, evse, locationId, evseUid }: Spot) {
  const guns = objectsIn(evse.connectors).map(
    (gun) => html`<p>${Number(powerKwOf(gun).toFixed(1))} kW · ${gun.standard}</p>`,
  );
  const choices = evseStatuses.map((status) => html`<option>${status}</option>`);
  return renderDeviceCard(
    String(evse.evse_id || evseUid || locationId),
    html`${pill(tones[evse.status] ?? 'grey', evse.status)}
      <h3>${location.name ?? locationId}</h3>
      <p>${[evse.physical_reference, location.city].filter(Boolean).join(' · ')}</p>
      ${guns}
      <p>${network.name} · OCPI ${network.plan.version}</p>
      ${form(
        'status',
        { network: network.id, locationId, evseUid },
        html`<select name="status" aria-label="Set status">
          <option value="" hidden>Set status</option>
          ${choices}
        </select>`,
      )}`,
  );
}

export function chargersPanel(networks: Networks): Panel {
  return {
    id: 'chargers',
    title: 'Chargers',
    hint: 'Scan a code with the app, or copy it and paste it into Scan and Pay.',
    column: 'main',
    search: 'Search by name, city or code',
    render(query) {
      const found = networks().flatMap((network) =>
        matching(network, query).map((spot) => ({ network, spot })),
      );
      if (found.length === 0) return nothing('No charger matches. Try fewer words.');
      const cards = found.slice(0, MOST_SHOWN).map(({ network, spot }) => card(network, spot));
      const more = found.length - cards.length;
      return html`<div class="cards">${cards}</div>
        ${more > 0 && nothing(`${more} more. Add a word to narrow the search.`)}`;
    },
    actions: {
      status: action(
        {
          network: networkField(networks),
          locationId: z.string(),
          evseUid: z.string(),
          status: z.enum(evseStatuses),
        },
        ({ network, locationId, evseUid, status }) => network.setEvse(locationId, evseUid, status),
      ),
    },
  };
}
