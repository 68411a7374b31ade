export type Scheme = 'light' | 'dark';

/** Green means act or available, blue under way, amber caution, red failure, grey unknown or over. */
export type Tone = 'green' | 'blue' | 'amber' | 'red' | 'grey';

interface ToneShades {
  /** For shapes. Too light for text. */
  fill: string;
  /** An opaque background. */
  wash: string;
  /** Text, icons and outlines, on a card or on the wash. */
  ink: string;
}

/** The same in both schemes. */
export const fixedColors = {
  brand: '#10B981',
  onBrand: '#111827',
  /** The green that white can sit on. */
  brandDeep: '#047857',
  brandBright: '#6EE7B7',
  danger: '#DC2626',
  white: '#FFFFFF',
  /** The edge of a field or an unselected control. */
  edge: '#6B7280',
};

const lightColors = {
  ...fixedColors,
  page: '#FFFFFF',
  card: '#FFFFFF',
  inset: '#F9FAFB',
  /** The page behind grouped cards, and the back office's. */
  canvas: '#F6F7F9',
  hairline: '#E5E7EB',
  heading: '#111827',
  text: '#374151',
  quiet: '#6B7280',
  quietOnWash: '#4B5563',
  feature: '#111827',
  scrim: '#11182780',
};

export interface Palette {
  colors: typeof lightColors;
  tones: Record<Tone, ToneShades>;
}

export const palettes: Record<Scheme, Palette> = {
  light: {
    colors: lightColors,
    tones: {
      green: { fill: '#10B981', wash: '#D1FAE5', ink: '#047857' },
      blue: { fill: '#3B82F6', wash: '#E2ECFE', ink: '#1D4ED8' },
      amber: { fill: '#F59E0B', wash: '#FEF0DA', ink: '#92400E' },
      red: { fill: '#EF4444', wash: '#FDE3E3', ink: '#B91C1C' },
      grey: { fill: '#9CA3AF', wash: '#F3F4F6', ink: '#4B5563' },
    },
  },
  dark: {
    colors: {
      ...fixedColors,
      page: '#0B0F0E',
      card: '#161B1A',
      inset: '#1F2625',
      canvas: '#0B0F0E',
      hairline: '#2A312F',
      heading: '#F9FAFB',
      text: '#E5E7EB',
      quiet: '#9CA3AF',
      quietOnWash: '#9CA3AF',
      feature: '#113E30',
      scrim: '#000000BF',
    },
    tones: {
      green: { fill: '#10B981', wash: '#113322', ink: '#34D399' },
      blue: { fill: '#3B82F6', wash: '#1C2A3B', ink: '#60A5FA' },
      amber: { fill: '#F59E0B', wash: '#372F18', ink: '#F59E0B' },
      red: { fill: '#EF4444', wash: '#372120', ink: '#F87171' },
      grey: { fill: '#6B7280', wash: '#242B2A', ink: '#B6BCC6' },
    },
  },
};
