import type { Tone } from '@urjapath/tokens';
import { html } from 'hono/html';
import { z } from 'zod';

export type Markup = ReturnType<typeof html>;
type Action = (form: Record<string, unknown>) => unknown;

/** One card of the control page. A stand-in gets its own by having a `panel` member. */
export interface Panel {
  id: string;
  title: string;
  hint: string;
  column: 'main' | 'side';
  /** The label of a search field, whose text `render` is given. */
  search?: string;
  /** Called every second while the page is in view. */
  render(query: string): Markup;
  /** Run by the panel's forms. A thrown error's message is shown on the page. */
  actions?: Record<string, Action>;
}

export function action<Shape extends z.ZodRawShape>(
  fields: Shape,
  run: (form: z.output<z.ZodObject<Shape>>) => unknown,
): Action {
  return (form) => {
    const parsed = z.object(fields).safeParse(form);
    if (!parsed.success) throw new Error(z.prettifyError(parsed.error));
    return run(parsed.data);
  };
}

/** Runs one of the panel's actions with `values` and whatever the fields in `content` hold. */
export function form(name: string, values: Record<string, string | number>, content: Markup) {
  const hidden = Object.entries(values).map(
    ([field, value]) => html`<input type="hidden" name="${field}" value="${value}" />`,
  );
  return html`<form data-action="${name}">${hidden}${content}</form>`;
}

export function button(label: string, name: string, values: Record<string, string | number>) {
  return form(name, values, html`<button>${label}</button>`);
}

export function pill(tone: Tone, text: string): Markup {
  return html`<span class="pill" style="color: var(--${tone}-ink); background: var(--${tone}-wash)"
    >${text}</span
  >`;
}

export function nothing(message: string): Markup {
  return html`<p class="nothing">${message}</p>`;
}
