const FILL_CODE = /^(?:urjapath:\/{2,3}fill\/|fill-)([\w-]{1,200})\/?(?:[?#].*)?$/i;

/** What a fuel station's Fill now label holds: a link for its QR code, and the same as text. */
export function createFillCode(stationId: string) {
  return { content: `urjapath://fill/${stationId}`, code: `FILL-${stationId}` };
}

/** Returns the station id in either form of a Fill now code, or null for any other text. */
export function parseFillCode(text: string): string | null {
  return FILL_CODE.exec(text.trim())?.[1] ?? null;
}
