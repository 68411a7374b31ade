import { Hono } from 'hono';
import { html } from 'hono/html';
import { sheet } from '../hub/sheet';
import type { StandIn } from './stand-in';

const titleByPath = {
  '/privacy': 'Privacy policy',
  '/terms': 'Terms of use',
  '/store': 'Store listing',
};

function createPages(): Hono {
  const app = new Hono();
  for (const [path, title] of Object.entries(titleByPath)) {
    const content = html`<h1>${title}</h1>
      <p>A production build opens your own page here.</p>`;
    app.get(path, (context) =>
      context.html(sheet({ title: 'Urjapath', colour: '#047857' }, content)),
    );
  }
  return app;
}

/** The pages that the dev apps link to. */
export const website: StandIn = {
  create: () => ({ app: createPages() }),
  adapters: () => ({}),
};
