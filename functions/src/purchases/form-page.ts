import { escapeHtml } from '@urjapath/domain/html';
import type { Payment } from '@urjapath/domain/purchases';
import type { HttpReply } from '../core/http';

/** A phone can only open an address, so this page posts the form that some providers require. */
export function formPage({ url, fields }: NonNullable<Payment['checkoutForm']>): HttpReply {
  const inputs = Object.entries(fields).map(
    ([name, value]) =>
      `<input type="hidden" name="${escapeHtml(name)}" value="${escapeHtml(value)}">`,
  );
  return {
    status: 200,
    headers: { 'content-type': 'text/html; charset=utf-8', 'cache-control': 'no-store' },
    body: `<!doctype html><title>Urjapath</title>
<form method="post" action="${escapeHtml(url)}">${inputs.join('')}</form>
<script>HTMLFormElement.prototype.submit.call(document.forms[0])</script>`,
  };
}
