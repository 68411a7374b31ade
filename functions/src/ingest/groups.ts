/** Splits a list so that no group of several weighs more than `limit`. */
export function inGroupsOf<Value>(
  limit: number,
  values: Value[],
  weigh: (value: Value) => number = () => 1,
): Value[][] {
  const groups: Value[][] = [];
  let weight = Infinity;
  for (const value of values) {
    if (weight + weigh(value) > limit) {
      groups.push([]);
      weight = 0;
    }
    groups.at(-1)?.push(value);
    weight += weigh(value);
  }
  return groups;
}
