export type NetworkProblem =
  | 'bad_address'
  | 'bad_token'
  | 'name_taken'
  | 'not_connected'
  | 'no_common_version'
  | 'missing_module'
  /** It may or may not have received the call. */
  | 'unreachable'
  /** It received the call and said no. */
  | 'refused'
  | 'bad_reply';

/** Trouble with a partner network. Its message is for operators and never holds a token. */
export class NetworkError extends Error {
  constructor(
    readonly problem: NetworkProblem,
    message: string,
  ) {
    super(message);
    this.name = 'NetworkError';
  }
}

export function wasRefused(error: unknown): boolean {
  return error instanceof NetworkError && error.problem === 'refused';
}

export function falseIfRefused(error: unknown): false {
  if (wasRefused(error)) return false;
  throw error;
}
