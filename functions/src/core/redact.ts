const SECRET_PATTERNS = {
  authorization: /(?<=\b(?:Bearer|Token|Basic) )[\w+/=.~-]{8,}/g,
  jwt: /\beyJ[\w-]+\.[\w-]+\.[\w-]*/g,
  urlCredentials: /(?<=:\/\/)[^\s/@]+(?=@)/g,
  queryValue: /(?<=[?&][\w-]+=)[^\s&"']+/g,
  namedSecret: /(?<=(?:secret|token|password|signature|key)"?[:=] ?"?)[^\s"',&]{8,}/gi,
  email: /[\w.+-]+@[\w-]+(?:\.[\w-]+)+/g,
  phone: /(?:\+91[ -]?|\b91|\b0?)[6-9]\d{4} ?\d{5}\b/g,
};

const secretValues = new Set<string>();

/** From now on `redactSecrets` masks this exact value too, wherever it appears. */
export function registerSecret(value: string | undefined): void {
  if (value) secretValues.add(value);
}

/** Masks credentials and contact details, which a third party's error message may quote. */
export function redactSecrets(text: string): string {
  return [...secretValues, ...Object.values(SECRET_PATTERNS)].reduce<string>(
    (redacted, pattern) => redacted.replaceAll(pattern, '[redacted]'),
    text,
  );
}
