import { formatRupees } from '@urjapath/domain/money';
import type { PaymentMethod } from '@urjapath/domain/purchases';
import { Hono } from 'hono';
import { html } from 'hono/html';
import { sheet } from '../../hub/sheet';
import { isSigned, type Brand } from './brand';
import type { BookedPayment, Gateway } from './gateway';

const methodNames: Record<PaymentMethod, string> = {
  upi: 'UPI',
  card: 'Card',
  netbanking: 'netbanking',
};

const choices = ['pay', 'fail', 'leavePending'] as const;

function paymentForm(brand: Brand, payment: BookedPayment) {
  const amount = formatRupees(payment.amountPaise);
  const { phone } = payment.customer;
  return html`<p>Paying Urjapath</p>
    <h1>${amount}</h1>
    <dl>
      <dt>Method</dt>
      <dd>${brand.option.methods.map((method) => methodNames[method]).join(' or ')}</dd>
      ${
        phone &&
        html`<dt>Phone</dt>
          <dd>${phone}</dd>`
      }
      <dt>Order</dt>
      <dd>${payment.providerRef}</dd>
    </dl>
    ${
      payment.status === 'succeeded'
        ? html`<p>This order has been paid.</p>
            <a class="main" href="${payment.returnUrl}">Return to Urjapath</a>`
        : html`<form method="post">
            <button class="main" name="choice" value="pay">Pay ${amount}</button>
            <button name="choice" value="fail">Fail</button>
            <button name="choice" value="leavePending">Leave pending</button>
          </form>`
    }`;
}

/** What the driver sees at the provider. */
export function checkoutPages(brand: Brand, gateway: Gateway, baseUrl: string): Hono {
  const look = { title: brand.option.name, colour: brand.colour };
  const notice = (heading: string) =>
    sheet(
      look,
      html`<h1>${heading}</h1>
        <p>Close this window and try again from the app.</p>`,
    );

  return new Hono()
    .use(async (context, next) =>
      gateway.faults.down ? context.html(notice('We are down'), 503) : next(),
    )
    .post('/checkout', async (context) => {
      const { reference = '', signature } = await context.req.parseBody<Record<string, string>>();
      return isSigned(brand, reference, signature)
        ? context.redirect(`${baseUrl}/checkout/${reference}`, 303)
        : context.html(notice('This form was altered'), 400);
    })
    .on(['GET', 'POST'], '/checkout/:reference', async (context) => {
      const payment = gateway.find(context.req.param('reference'));
      if (!payment) return context.html(notice('No such order'), 404);
      const { choice } = await context.req.parseBody();
      const chosen = choices.find((name) => name === choice);
      if (!chosen) return context.html(sheet(look, paymentForm(brand, payment)));
      gateway[chosen](payment.reference);
      return context.redirect(payment.returnUrl, 303);
    });
}
