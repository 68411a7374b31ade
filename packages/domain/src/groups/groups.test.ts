import { expect, test } from 'vitest';
import { splitIntoChunks } from '.';

test('chunks keep their order, and only the last is short', () => {
  expect(splitIntoChunks(2, [1, 2, 3, 4, 5])).toEqual([[1, 2], [3, 4], [5]]);
});

test('an empty list has no chunks', () => {
  expect(splitIntoChunks(2, [])).toEqual([]);
});

test('an item larger than maxSize gets its own chunk', () => {
  expect(splitIntoChunks(5, [2, 3, 9, 1], (size) => size)).toEqual([[2, 3], [9], [1]]);
});
