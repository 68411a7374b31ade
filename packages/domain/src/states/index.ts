import { Refusal } from '../errors';

/** For each state, the states that may follow it. */
export type Transitions<State extends string> = Readonly<Record<State, readonly State[]>>;

export function canMove<State extends string>(
  table: Transitions<State>,
  from: State,
  to: State,
): boolean {
  return table[from].includes(to);
}

/** Returns `to`, or refuses a change that the table does not allow. */
export function move<State extends string>(table: Transitions<State>, from: State, to: State) {
  if (!canMove(table, from, to)) throw new Refusal('wrong_state', { state: from });
  return to;
}

export function isFinal<State extends string>(table: Transitions<State>, state: State): boolean {
  return table[state].length === 0;
}
