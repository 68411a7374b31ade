import { html } from 'hono/html';

/** A phone-sized page, for what a stand-in shows the driver. */
export function sheet(look: { title: string; colour: string }, content: ReturnType<typeof html>) {
  return html`<!doctype html>
    <html lang="en" style="--brand: ${look.colour}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <link rel="icon" href="data:," />
        <title>${look.title}</title>
        <style>
          :root {
            color-scheme: light dark;
            --line: light-dark(#d4d4d8, #3f3f46);
            --muted: light-dark(#52525b, #a1a1aa);
          }
          * {
            box-sizing: border-box;
            margin: 0;
          }
          body {
            font:
              16px/1.5 system-ui,
              sans-serif;
            background: light-dark(#f4f4f5, #09090b);
          }
          header {
            padding: 28px 24px 68px;
            background: var(--brand);
            color: white;
            font-size: 20px;
            font-weight: 700;
            text-align: center;
          }
          main {
            width: min(420px, 100% - 32px);
            margin: -44px auto 0;
            padding: 24px;
            border-radius: 16px;
            background: light-dark(white, #18181b);
            box-shadow: 0 4px 24px #0002;
          }
          h1 {
            font-size: 32px;
            line-height: 1.25;
          }
          p,
          dt,
          footer {
            color: var(--muted);
          }
          dl {
            display: grid;
            grid-template-columns: auto 1fr;
            gap: 8px 16px;
            margin: 20px 0;
            padding-top: 20px;
            border-top: 1px solid var(--line);
            font-size: 14px;
          }
          dd {
            text-align: right;
            overflow-wrap: anywhere;
          }
          form {
            display: grid;
            grid-template-columns: 1fr 1fr;
            gap: 12px;
          }
          button,
          a {
            display: grid;
            place-items: center;
            min-height: 48px;
            border: 1px solid var(--line);
            border-radius: 10px;
            background: none;
            color: inherit;
            font: inherit;
            font-weight: 600;
            text-decoration: none;
            cursor: pointer;
          }
          button:active,
          a:active {
            opacity: 0.8;
          }
          a {
            margin-top: 12px;
          }
          .main {
            grid-column: 1 / -1;
            border: 0;
            background: var(--brand);
            color: white;
          }
          footer {
            padding: 20px 24px;
            font-size: 13px;
            text-align: center;
          }
        </style>
      </head>
      <body>
        <header>${look.title}</header>
        <main>${content}</main>
        <footer>For development. No real money moves.</footer>
      </body>
    </html>`;
}
