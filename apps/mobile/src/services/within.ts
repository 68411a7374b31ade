import { Refusal } from '@urjapath/domain/errors';

/** Refuses with `timeout` for work that has no time limit of its own. */
export function within<Result>(ms: number, work: Promise<Result>): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new Refusal('timeout')), ms);
    work.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
