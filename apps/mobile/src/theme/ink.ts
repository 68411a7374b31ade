import type { Tone } from '@urjapath/tokens';
import { useTheme } from './provider';

/** The colours that text and icons may take. */
export type Ink = Tone | 'heading' | 'text' | 'quiet' | 'onBrand' | 'white';

export function useInk(ink: Ink): string {
  const { colors, tones } = useTheme();
  const isTone = (name: Ink): name is Tone => name in tones;
  return isTone(ink) ? tones[ink].ink : colors[ink];
}
