import { palettes, type Scheme, type Tone } from '@urjapath/tokens';

function buildRootRule(scheme: Scheme): string {
  const { colors, tones } = palettes[scheme];
  const toneEntries = Object.entries(tones).flatMap(([tone, shades]) =>
    Object.entries(shades).map(([shade, color]) => [`${tone}-${shade}`, color]),
  );
  const declarations = [...Object.entries(colors), ...toneEntries].map(
    ([name, color]) => `--token-${name}: ${color};`,
  );
  return `:root { color-scheme: ${scheme}; ${declarations.join(' ')} }`;
}

/** The shared palettes as CSS variables, which styles.css maps to Tailwind colours. Print is always light. */
export const tokenCss = `${buildRootRule('light')}
@media screen and (prefers-color-scheme: dark) { ${buildRootRule('dark')} }`;

export const toneClasses: Record<Tone, string> = {
  green: 'bg-green-wash text-green-ink',
  blue: 'bg-blue-wash text-blue-ink',
  amber: 'bg-amber-wash text-amber-ink',
  red: 'bg-red-wash text-red-ink',
  grey: 'bg-grey-wash text-grey-ink',
};
