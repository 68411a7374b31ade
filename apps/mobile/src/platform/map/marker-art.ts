import type { MapViewProps, MarkerKind, MarkerLook } from '@/adapters/map-view';
import { mapColours } from '@/theme/map';

/** Markers are drawn at the size of a chosen one, in a box of 32 × 40 units. */
export const MARKER = { width: 43, height: 54, plainHeight: 40 };

const TEARDROP = 'M16 39C11 32 1.5 25.5 1.5 15.5a14.5 14.5 0 0 1 29 0C30.5 25.5 21 32 16 39Z';

type Hue = 'green' | 'amber' | 'red' | 'blue' | 'grey' | 'slate';

/** Paths in a box of 16 units. */
interface Glyph {
  solid?: string;
  strokes?: string;
}

const BOLT = 'M9.4 1 3 9.2h4.1L6.4 15 13 6.6H8.7Z';

/** Each has a symbol, so that no meaning rests on colour alone. */
const looks: Record<MarkerLook, Glyph & { hue: Hue }> = {
  available: { hue: 'green', strokes: 'M3.5 8.5l3 3 6-7' },
  busy: { hue: 'amber', solid: 'M4 2.5h8V5L9 8l3 3v2.5H4V11l3-3-3-3Z' },
  offline: { hue: 'red', strokes: 'M4.5 4.5l7 7m0-7-7 7' },
  closed: { hue: 'slate', solid: 'M7 2a6 6 0 1 0 7 7.5A5.5 5.5 0 0 1 7 2Z' },
  unknown: { hue: 'grey', strokes: 'M5.3 5.5a2.7 2.7 0 1 1 4 2.4C8.4 8.4 8 8.8 8 9.7M8 13v.1' },
  origin: { hue: 'blue', solid: 'M8 4a4 4 0 1 0 0 8 4 4 0 0 0 0-8Z' },
  destination: { hue: 'slate', solid: 'M5 2.5h8.5L11.5 6l2 3.5H5Z', strokes: 'M4.8 3v10.5' },
  stop: { hue: 'green', solid: BOLT },
  place: { hue: 'blue', strokes: 'M8 3.5v9M3.5 8h9' },
  crew: {
    hue: 'blue',
    solid: 'M1.5 4h8.5v2h2.5l2 2.7V11H13a1.7 1.7 0 0 1-3.4 0H6.4A1.7 1.7 0 0 1 3 11H1.5Z',
  },
  bike: {
    hue: 'green',
    solid:
      'M3.5 9a2.3 2.3 0 1 0 0 4.6 2.3 2.3 0 0 0 0-4.6Zm9 0a2.3 2.3 0 1 0 0 4.6 2.3 2.3 0 0 0 0-4.6Z',
    strokes: 'M3.5 11H8l3-4M8.5 3.5H10l2.5 7.5',
  },
  car: {
    hue: 'green',
    solid: 'M4.5 3h7L14 7.5V13h-2.5v-1.5h-7V13H2V7.5Zm.9 1.5L4 7.2h8l-1.4-2.7Z',
  },
};

const kindGlyphs: Record<MarkerKind, Glyph> = {
  fast: { solid: BOLT },
  slow: { solid: 'M3 5h10v2.5a5 5 0 0 1-10 0Z', strokes: 'M5.8 2v3M10.2 2v3M8 12v2.3' },
  swap: { solid: 'M6 1h4v1.5h2.5V15h-9V2.5H6ZM5.2 4.2v3h5.6v-3Z' },
  hub: looks.bike,
  fuel: { solid: 'M8 1c2.5 3.2 5 6 5 8.8a5 5 0 0 1-10 0C3 7 5.5 4.2 8 1Z' },
};

const statuses = ['available', 'busy', 'offline', 'closed', 'unknown'] as const;

type Scheme = MapViewProps['scheme'];

export const getMarkerHue = (look: MarkerLook) => looks[look].hue;

export const markerName = (scheme: Scheme, look: string, kind = 'plain') =>
  `pin-${scheme}-${look}-${kind}`;

function drawGlyph({ solid, strokes }: Glyph, ink: string, transform: string): string {
  const paths = [
    solid && `<path d="${solid}" fill="${ink}" fill-rule="evenodd"/>`,
    strokes &&
      `<path d="${strokes}" fill="none" stroke="${ink}" stroke-width="2.2" stroke-linecap="round" stroke-linejoin="round"/>`,
  ];
  return `<g transform="${transform}">${paths.join('')}</g>`;
}

/** With a `kindGlyph`, the look's own symbol moves to a badge. */
function drawMarker(scheme: Scheme, look: Glyph & { hue: Hue }, kindGlyph?: Glyph): string {
  const {
    disc,
    [look.hue]: { fill, line, ink },
  } = mapColours[scheme];
  const shapes = [
    `<path d="${TEARDROP}" fill="${fill}" stroke="${line}" stroke-width="1.2" stroke-linejoin="round"/>`,
    `<circle cx="16" cy="15.5" r="9.8" fill="${disc}"/>`,
    drawGlyph(kindGlyph ?? look, ink, 'translate(8 7.5)'),
  ];
  if (kindGlyph) {
    shapes.push(
      `<circle cx="25.7" cy="6.3" r="5.7" fill="${ink}" stroke="${disc}" stroke-width="1"/>`,
      drawGlyph(look, disc, 'translate(20.9 1.5) scale(0.6)'),
    );
  }
  const size = `width="${MARKER.width}" height="${MARKER.height}" viewBox="0 0 32 40"`;
  return `<svg xmlns="http://www.w3.org/2000/svg" ${size}>${shapes.join('')}</svg>`;
}

/** Each marker as an SVG document, for a map view to add to its style. */
export function markerImages(scheme: Scheme): { name: string; svg: string }[] {
  const plainImages = Object.entries(looks).map(([name, look]) => ({
    name: markerName(scheme, name),
    svg: drawMarker(scheme, look),
  }));
  const stationImages = statuses.flatMap((status) =>
    Object.entries(kindGlyphs).map(([kind, glyph]) => ({
      name: markerName(scheme, status, kind),
      svg: drawMarker(scheme, looks[status], glyph),
    })),
  );
  return [...plainImages, ...stationImages];
}
