export const APP_VERSION_PATTERN = /^\d{1,4}\.\d{1,4}\.\d{1,4}$/;

function parseVersion(version: string): number[] {
  return version.split('.').map((part) => parseInt(part, 10));
}

/** Compares MAJOR.MINOR.PATCH versions numerically. */
export function isOlderVersion(version: string, minVersion: string): boolean {
  const parts = parseVersion(version);
  for (const [index, minPart] of parseVersion(minVersion).entries()) {
    const part = parts[index] ?? 0;
    if (part !== minPart) return part < minPart;
  }
  return false;
}
