// A JPEG file is a row of segments, each after a two-byte marker (ITU-T T.81, annex B).

const START = 0xffd8;
const END = 0xffd9;
const SCAN = 0xffda;
const QUANTISATION = 0xffdb;
/** Baseline, extended and progressive: the kinds that phones and browsers can show. */
const FRAMES = [0xffc0, 0xffc1, 0xffc2];
const HUFFMAN = 0xffc4;
const RESTART_INTERVAL = 0xffdd;
/** Everything else, such as EXIF, XMP and comments, can say where a photo was taken. */
const PICTURE = [...FRAMES, QUANTISATION, HUFFMAN, RESTART_INTERVAL, SCAN];
const SHORTEST_FRAME = 13;

/** Coded data runs to the next marker. FF 00 and the restart markers are part of it. */
function endOfScan(file: Uint8Array, from: number): number {
  for (let at = file.indexOf(0xff, from); at !== -1; at = file.indexOf(0xff, at + 1)) {
    const next = file[at + 1] ?? 0;
    if (next !== 0 && next !== 0xff && (next < 0xd0 || next > 0xd7)) return at;
  }
  return file.length;
}

/** The file with only its picture's segments, or null where it is not a whole JPEG. */
export function readJpeg(file: Uint8Array): { picture: Uint8Array; longerSide: number } | null {
  const word = (at: number) => (file[at] ?? 0) * 256 + (file[at + 1] ?? 0);
  if (word(0) !== START) return null;

  const picture = new Uint8Array(file.length);
  let size = 0;
  function keep(from: number, to: number): void {
    picture.set(file.subarray(from, to), size);
    size += to - from;
  }

  const seen = new Set<number>();
  let longerSide = 0;
  let at = 2;
  keep(0, at);
  while (word(at) !== END) {
    const marker = word(at);
    const afterHeader = at + 2 + word(at + 2);
    const end = marker === SCAN ? endOfScan(file, afterHeader) : afterHeader;
    if (marker < 0xffc0 || afterHeader < at + 4 || end >= file.length) return null;
    if (FRAMES.includes(marker) && end - at >= SHORTEST_FRAME) {
      longerSide = Math.max(longerSide, word(at + 5), word(at + 7));
    }
    if (PICTURE.includes(marker)) keep(at, end);
    seen.add(marker);
    at = end;
  }
  keep(at, at + 2);
  const whole = longerSide > 0 && seen.has(QUANTISATION) && seen.has(SCAN);
  return whole ? { picture: picture.subarray(0, size), longerSide } : null;
}
