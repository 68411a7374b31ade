import { html, raw } from 'hono/html';
import QRCode from 'qrcode';
import type { Markup } from './panel';

/** A device's card: `code` as a QR to scan and as text to copy, beside `details`. */
export async function renderDeviceCard(code: string, details: Markup): Promise<Awaited<Markup>> {
  const picture = await QRCode.toString(code, { type: 'svg' });
  return html`<article class="charger">
    <div class="sticker">
      <div role="img" aria-label="QR code of ${code}">${raw(picture)}</div>
      <code>${code}</code>
      <button type="button" data-copy="${code}" aria-label="Copy code ${code}">Copy code</button>
    </div>
    <div>${details}</div>
  </article>`;
}
