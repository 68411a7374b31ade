import { defineCustomElement } from 'ionicons/components/ion-icon.js';
import { createElement } from 'react';

defineCustomElement();

/** Decorative. `icon` is an export of `ionicons/icons`, drawn at the font size. */
export function Icon({ icon, className = 'text-lg' }: { icon: string; className?: string }) {
  const glyph = createElement('ion-icon', { icon });
  return (
    <span aria-hidden className={`inline-flex shrink-0 ${className}`}>
      {glyph}
    </span>
  );
}
