import { palettes, type Scheme, type Tone } from '@urjapath/tokens';

/** What is drawn on the map. A pin has a fill, an outline and the ink of its symbol. */
function coloursFor(scheme: Scheme) {
  const { colors, tones } = palettes[scheme];
  // Symbols sit on a white disc in both schemes.
  const { light } = palettes;
  const pin = (tone: Tone) => ({
    fill: tones[tone].fill,
    line: tones[tone].ink,
    ink: light.tones[tone].ink,
  });
  return {
    green: pin('green'),
    amber: pin('amber'),
    red: pin('red'),
    blue: pin('blue'),
    grey: pin('grey'),
    slate: { fill: light.colors.text, line: colors.heading, ink: light.colors.heading },
    disc: colors.white,
    clusterText: colors.page,
    routeEdge: colors.page,
  };
}

export const mapColours = { light: coloursFor('light'), dark: coloursFor('dark') };
