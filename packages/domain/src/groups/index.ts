/** `Map.groupBy`, which neither Node 20 nor Hermes has. */
export function groupBy<Item, Key>(items: Item[], keyOf: (item: Item) => Key): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    const key = keyOf(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

export function sumBy<Item>(items: Item[], getValue: (item: Item) => number): number {
  return items.reduce((total, item) => total + getValue(item), 0);
}

/** The upper median of `values`, or 0 if it is empty. */
export function getMedian(values: number[]): number {
  return [...values].sort((a, b) => a - b)[Math.floor(values.length / 2)] ?? 0;
}

/** Splits `items` in order into chunks of at most `maxSize`. A larger item gets its own chunk. */
export function splitIntoChunks<Item>(
  maxSize: number,
  items: Item[],
  getSize: (item: Item) => number = () => 1,
): Item[][] {
  const chunks: Item[][] = [];
  let chunkSize = Infinity;
  for (const item of items) {
    const itemSize = getSize(item);
    if (chunkSize + itemSize > maxSize) {
      chunks.push([]);
      chunkSize = 0;
    }
    chunks.at(-1)?.push(item);
    chunkSize += itemSize;
  }
  return chunks;
}
