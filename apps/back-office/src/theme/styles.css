@import 'tailwindcss' source('..');

@theme inline {
  --font-sans: 'Noto Sans Variable', system-ui, sans-serif;
  --color-*: initial;
  --color-brand: var(--token-brand);
  --color-on-brand: var(--token-onBrand);
  --color-brand-deep: var(--token-brandDeep);
  --color-danger: var(--token-danger);
  --color-white: var(--token-white);
  --color-edge: var(--token-edge);
  --color-card: var(--token-card);
  --color-inset: var(--token-inset);
  --color-canvas: var(--token-canvas);
  --color-hairline: var(--token-hairline);
  --color-heading: var(--token-heading);
  --color-body: var(--token-text);
  --color-quiet: var(--token-quiet);
  --color-feature: var(--token-feature);
  --color-scrim: var(--token-scrim);
  --color-green-wash: var(--token-green-wash);
  --color-green-ink: var(--token-green-ink);
  --color-blue-wash: var(--token-blue-wash);
  --color-blue-ink: var(--token-blue-ink);
  --color-amber-wash: var(--token-amber-wash);
  --color-amber-ink: var(--token-amber-ink);
  --color-red-wash: var(--token-red-wash);
  --color-red-ink: var(--token-red-ink);
  --color-grey-wash: var(--token-grey-wash);
  --color-grey-ink: var(--token-grey-ink);
}

@page {
  margin: 12mm;
}

@layer base {
  * {
    @apply border-hairline;
  }
  body {
    @apply bg-canvas text-sm wrap-break-word text-body antialiased print:bg-white;
  }
  body:has(dialog[open]) {
    @apply overflow-hidden;
  }
  :focus-visible {
    @apply outline-2 outline-offset-2 outline-green-ink;
  }
  button:enabled,
  summary {
    @apply cursor-pointer;
  }
}

@layer components {
  .card {
    @apply rounded-2xl border bg-card;
  }
  .input {
    @apply min-h-12 w-full min-w-0 rounded-xl border border-edge bg-card px-3 py-2 text-base text-heading placeholder:text-quiet focus-visible:-outline-offset-1 aria-invalid:border-red-ink aria-invalid:outline-red-ink md:min-h-10 md:text-sm;
  }
  .caption {
    @apply text-xs font-semibold tracking-wide text-quiet uppercase;
  }
  .link {
    @apply font-semibold text-green-ink underline underline-offset-2;
  }
}
