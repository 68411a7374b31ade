import type { Position } from '@urjapath/domain/geo';
import { createHash } from 'node:crypto';

/** Choices that depend on `seed` alone, so that adding a station changes no other. */
export function diceFor(seed: string) {
  let state = createHash('sha256').update(seed).digest().readUInt32BE();

  function fraction(): number {
    state = (Math.imul(state, 1664525) + 1013904223) >>> 0;
    return state / 2 ** 32;
  }

  const between = (least: number, most: number) =>
    least + Math.floor(fraction() * (most - least + 1));

  return {
    between,
    chance: (share: number) => fraction() < share,
    pick: <Item>(items: readonly Item[]) => items[between(0, items.length - 1)] as Item,
    near({ lat, lng }: Position, degrees: number): Position {
      const shift = (value: number) => Number((value + (2 * fraction() - 1) * degrees).toFixed(6));
      return { lat: shift(lat), lng: shift(lng) };
    },
  };
}

export type Dice = ReturnType<typeof diceFor>;
