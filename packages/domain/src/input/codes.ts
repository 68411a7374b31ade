import { compactText, plainText } from './text';

/** The six digits of a sign-in code, typed or pasted with its whole message, or null. */
export function parseOneTimeCode(text: string): string | null {
  const typed = compactText(text);
  if (/^\d{6}$/.test(typed)) return typed;
  const [code = null, another] = plainText(text).match(/\b\d{6}\b/g) ?? [];
  return another || /^\d+$/.test(typed) ? null : code;
}

/** A postal PIN code, or null. */
export function parsePinCode(text: string): string | null {
  return /^[1-9]\d{5}$/.exec(compactText(text))?.[0] ?? null;
}

/** The serial number on a battery pack's label, in capitals and without spaces, or null. */
export function parsePackId(text: string): string | null {
  const packId = plainText(text).replace(/ /g, '').toUpperCase();
  return /^[A-Z0-9][\w./:#-]{3,59}$/.test(packId) ? packId : null;
}
