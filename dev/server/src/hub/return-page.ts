import { Hono } from 'hono';
import { html } from 'hono/html';
import { sheet } from './sheet';

/** Where a checkout ends. A browser cannot follow the app's own link, so its window closes. */
export const returnPage = new Hono().get('/', (context) =>
  context.html(
    sheet(
      { title: 'Urjapath', colour: '#047857' },
      html`<h1>Back to the app</h1>
        <p>You can close this window. The app shows what became of the payment.</p>
        <a class="main" href="urjapath://payment">Open the phone app</a>
        <script>
          window.close();
        </script>`,
    ),
  ),
);
