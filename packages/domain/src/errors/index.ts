import type { ErrorCode } from '../message-codes';

export type { ErrorCode };

/** Values for a sentence's placeholders. Names ending in `Paise` are money, and in `At` times. */
export type Values = Record<string, string | number>;

/** An expected "no", with a reason that the caller can be told. */
export class Refusal extends Error {
  constructor(
    readonly code: ErrorCode,
    readonly values: Values = {},
  ) {
    super(code);
    this.name = 'Refusal';
  }
}
