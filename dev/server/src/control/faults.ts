import { html } from 'hono/html';
import { z } from 'zod';
import { action, form, type Panel } from './panel';

export interface Faulty {
  name?: string;
  /** Switches, by name. */
  faults?: object;
  /** What each switch does, where its name is not enough. */
  faultNotes?: Record<string, string>;
}

function inWords(name: string): string {
  const words = name.replace(/[A-Z]/g, (capital) => ` ${capital.toLowerCase()}`);
  return words.charAt(0).toUpperCase() + words.slice(1).replace('cdr', 'CDR');
}

function group([service, { name = service, faults, faultNotes }]: [string, Faulty]) {
  if (!faults) return null;
  const switches = Object.entries(faults).map(([fault, on]) =>
    form(
      'set',
      { service, fault, on: String(!on) },
      html`<button class="switch" aria-pressed="${String(on)}" title="${faultNotes?.[fault]}">
        ${inWords(fault)}
      </button>`,
    ),
  );
  return html`<div role="group" aria-label="${name}">
    <h3>${name}</h3>
    <div class="buttons">${switches}</div>
  </div>`;
}

export function faultsPanel(services: ReadonlyMap<string, Faulty>): Panel {
  return {
    id: 'faults',
    title: 'Faults',
    hint: 'A fault stays on, in red, until you switch it off.',
    column: 'side',
    render: () => html`${[...services].map(group)}`,
    actions: {
      set: action(
        { service: z.string(), fault: z.string(), on: z.stringbool() },
        ({ service, fault, on }) => {
          const faults = services.get(service)?.faults ?? {};
          if (!Object.hasOwn(faults, fault)) throw new Error('There is no such fault');
          Object.assign(faults, { [fault]: on });
        },
      ),
    },
  };
}
