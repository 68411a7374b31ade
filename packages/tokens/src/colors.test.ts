import { describe, expect, it } from 'vitest';
import { palettes } from './colors';

function luminance(hex: string) {
  return [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
    const value = parseInt(hex.slice(1 + 2 * index, 3 + 2 * index), 16) / 255;
    return sum + weight * (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4);
  }, 0);
}

function expectContrast(ink: string, ground: string, least: number) {
  const [a, b] = [luminance(ink) + 0.05, luminance(ground) + 0.05];
  expect(Math.max(a / b, b / a), `${ink} on ${ground}`).toBeGreaterThanOrEqual(least);
}

describe.each(Object.entries(palettes))('the %s palette', (_, { colors, tones }) => {
  const grounds = [colors.page, colors.card, colors.inset, colors.canvas];
  const shades = Object.values(tones);

  it('keeps text at WCAG AA on every ground', () => {
    const inks = [colors.heading, colors.text, colors.quiet, ...shades.map(({ ink }) => ink)];
    for (const ground of grounds) for (const ink of inks) expectContrast(ink, ground, 4.5);
    for (const { ink, wash } of shades) {
      for (const text of [ink, colors.text, colors.quietOnWash]) expectContrast(text, wash, 4.5);
    }
    expectContrast(palettes.dark.colors.quiet, colors.feature, 4.5);
  });

  it('keeps button labels and field edges visible', () => {
    expectContrast(colors.onBrand, colors.brand, 4.5);
    expectContrast(colors.white, colors.brandDeep, 4.5);
    expectContrast(colors.white, colors.danger, 4.5);
    for (const ground of grounds) expectContrast(colors.edge, ground, 3);
  });
});
