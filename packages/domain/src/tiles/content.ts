import type { Pin } from '../pins';
import type { Cell } from './cells';
import { pinRow, readPin, type PinRow } from './rows';

/** A leaf has only pins, and a branch only cells. */
export interface Tile {
  pins: Pin[];
  cells: Cell[];
}

export function encodeTile({ pins, cells }: Tile): string {
  return JSON.stringify([pins.map(pinRow), cells]);
}

export function decodeTile(content: string): Tile {
  const [rows, cells] = JSON.parse(content) as [PinRow[], Cell[]];
  return { pins: rows.map(readPin), cells };
}
