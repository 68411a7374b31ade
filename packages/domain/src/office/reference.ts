import { compactText } from '../input/text';

/** An order's reference as it is stored, however it was typed, or null. */
export function parseReference(text: string): string | null {
  return /^#?([A-Z\d]{10})$/.exec(compactText(text))?.[1] ?? null;
}
