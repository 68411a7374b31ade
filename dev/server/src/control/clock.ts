import { DAY, HOUR, istClock, MINUTE } from '@urjapath/domain/time';
import type { Clock } from '@urjapath/functions/adapters/index';
import { html } from 'hono/html';
import { z } from 'zod';
import { action, button, type Panel } from './panel';

const jumps = {
  '+1 min': MINUTE,
  '+5 min': 5 * MINUTE,
  '+15 min': 15 * MINUTE,
  '+1 hour': HOUR,
  '+1 day': DAY,
};

export function clockPanel(clock: Clock, advance: (duration: number) => unknown): Panel {
  return {
    id: 'clock',
    title: 'Clock',
    hint: 'The server and every stand-in share this time. It cannot go back.',
    column: 'side',
    render() {
      const now = istClock(clock.now());
      const buttons = Object.entries(jumps).map(([label, by]) => button(label, 'advance', { by }));
      return html`<div>
        <strong class="figure">${now.format('HH:mm')} <small>IST</small></strong>
        <p>${now.format('dddd, D MMMM YYYY')}</p>
        <div class="buttons">${buttons}</div>
      </div>`;
    },
    actions: {
      advance: action({ by: z.coerce.number().positive().max(DAY) }, ({ by }) => advance(by)),
    },
  };
}
