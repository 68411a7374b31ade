import { describeError } from '@urjapath/functions/core/server';
import { palettes, type Palette } from '@urjapath/tokens';
import { Hono } from 'hono';
import { csrf } from 'hono/csrf';
import { html } from 'hono/html';
import { getMimeType } from 'hono/utils/mime';
import { readFile } from 'node:fs/promises';
import type { Panel } from './panel';

const APP_ASSETS = '../../../../apps/mobile/assets';
const files = {
  'page.css': './assets/page.css',
  'page.js': './assets/page.js',
  'icon.png': `${APP_ASSETS}/icon.png`,
  'regular.ttf': `${APP_ASSETS}/fonts/NotoSans-Regular.ttf`,
  'semibold.ttf': `${APP_ASSETS}/fonts/NotoSans-SemiBold.ttf`,
};

function shadesOf({ colors, tones }: Palette): Record<string, string> {
  const toned = Object.entries(tones).flatMap(([tone, shades]) =>
    Object.entries(shades).map(([shade, value]) => [`${tone}-${shade}`, value]),
  );
  return { ...colors, ...Object.fromEntries(toned) };
}

/** Every colour token as a CSS variable that follows the system's scheme. */
const variables = Object.entries(shadesOf(palettes.light))
  .map(([name, light]) => `--${name}: light-dark(${light}, ${shadesOf(palettes.dark)[name]})`)
  .join(';');

function section(panel: Panel) {
  const { id, title, hint, search } = panel;
  return html`<section data-panel="${id}" aria-label="${title}">
    <h2>${title}</h2>
    <p>${hint}</p>
    ${search && html`<input type="search" placeholder="${search}" aria-label="${search}" />`}
    <div class="body">${panel.render('')}</div>
  </section>`;
}

function wholePage(base: string, panels: Panel[]) {
  const column = (name: Panel['column']) =>
    panels.filter((panel) => panel.column === name).map(section);
  return html`<!doctype html>
    <html lang="en" style="${variables}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>Urjapath control</title>
        <base href="${base}/" />
        <link rel="icon" href="icon.png" />
        <link rel="stylesheet" href="page.css" />
        <script type="module" src="page.js"></script>
      </head>
      <body>
        <header>
          <img src="icon.png" alt="" />
          <h1>Urjapath control</h1>
          <p>You play the chargers, the banks and the clock. Nothing here is real.</p>
        </header>
        <main>
          <div>${column('main')}</div>
          <div>${column('side')}</div>
        </main>
        <output></output>
      </body>
    </html>`;
}

export function pageOf(baseUrl: string, panels: () => Panel[]): Hono {
  const app = new Hono();
  const find = (id: string) => panels().find((panel) => panel.id === id);

  for (const [name, path] of Object.entries(files)) {
    app.get(`/${name}`, async (c) => {
      c.header('Content-Type', getMimeType(name));
      return c.body(new Uint8Array(await readFile(new URL(path, import.meta.url))));
    });
  }

  return app
    .get('/panels/:id', (c) => {
      const panel = find(c.req.param('id'));
      return panel ? c.html(panel.render(c.req.query('q')?.trim() ?? '')) : c.notFound();
    })
    .post('/panels/:id/:name', csrf(), async (c) => {
      const { id, name } = c.req.param();
      const run = new Map(Object.entries(find(id)?.actions ?? {})).get(name);
      if (!run) return c.notFound();
      try {
        await run(await c.req.parseBody());
        return c.body(null, 204);
      } catch (error) {
        return c.text(describeError(error), 400);
      }
    })
    .get('/*', (c) => c.html(wholePage(new URL(baseUrl).pathname, panels())));
}
