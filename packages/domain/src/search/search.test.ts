import { expect, it } from 'vitest';
import { applyChanges, buildShard, StationIndex, type StationEntry } from '.';

const HERE = { lat: 13, lng: 77.6 };

/** Each is further from `HERE` than the one before. */
const entries = [
  ['Shree Sai Green Fuels', 'Indian Oil', 'Sector 62, Bangalore'],
  ['Phoenix Mill', 'Tata Power', 'Sector 63, Bengaluru'],
  ['Phoenix Mall East', 'Tata Power', 'Whitefield'],
  ['Sai Fuels', 'Bharat Petroleum', 'Hosur'],
  ['Indian Oil', '', 'Delhi'],
].map(([name, operatorName, address], at): StationEntry => {
  const position = { lat: HERE.lat + at, lng: HERE.lng };
  return {
    id: `${at}`,
    kind: 'fuel',
    listed: true,
    name: name!,
    operatorName: operatorName!,
    address: address!,
    ...position,
  };
});

const index = new StationIndex()
  .load('far', buildShard(entries.slice(2)))
  .load('near', buildShard(entries.slice(0, 2)));

it.each([
  ['the nearest of an operator', 'tata power', '12'],
  ['a brand by distance, even where a far station has just that name', 'Indian Oil', '04'],
  ['an exact name before a nearer one', 'sai fuels', '30'],
  ['a true word before a nearer slip', 'phoenix mall', '21'],
  ['words from several fields', 'tata whitefield', '2'],
  ['an operator among words that fit any station', 'tata charging station near me', '12'],
  ['slips', 'pheonix whitfeld', '2'],
  ['another spelling and an unfinished word', 'sri sai gre', '0'],
  ['an operator’s initials', 'BPCL', '3'],
  ['a town under any of its names', 'ಬೆಂಗಳೂರು', '01'],
  ['only the number typed', 'sector 63', '1'],
  ['nothing when one word is missing', 'phoenix hosur', ''],
  ['nothing for punctuation', '.*', ''],
])('finds %s', (_, text, ids) => {
  expect(
    index
      .search(text, HERE)
      .map(({ id }) => id)
      .join(''),
  ).toBe(ids);
});

it('keeps a station that moved, whichever half of the move is told first', () => {
  const before = entries[0]!;
  const after = { ...before, lat: 20 };
  const move = [
    { entry: before, gone: true },
    { entry: after, gone: false },
  ];
  expect(applyChanges([before], move)).toEqual([after]);
  expect(applyChanges([before], move.reverse())).toEqual([after]);
  expect(applyChanges([before], [{ entry: before, gone: true }])).toEqual([]);
});
