const privateParts = [
  // Addresses and deep links, which can hold a checkout's token.
  /\b[a-z][a-z\d+.-]{1,20}:\/\/\S+/gi,
  // E-mail addresses and UPI ids.
  /[^\s@]+@[^\s@]+/g,
  // Tokens, secrets and ids. A guest's purchase can be read by anyone who knows its id.
  /(?=[\w.-]*\d)[\w.-]{16,}|[\w-]{20,}/g,
  // Number plates.
  /\b([a-z]{2}[ -]?\d{1,2}[ -]?[a-z]{0,3}[ -]?\d{4}|\d{2}[ -]?BH[ -]?\d{4}[ -]?[a-z]{1,2})\b/gi,
  // Phone numbers, one-time codes and positions.
  /\+?\d[\d .-]{4,}\d/g,
];

const MAX_LENGTH = 1000;

/** An error's message without anything that could name a person or open their records. */
export function scrub(message: string): string {
  return privateParts.reduce(
    (text, part) => text.replace(part, '[removed]'),
    message.slice(0, MAX_LENGTH),
  );
}
