import { expect, it } from 'vitest';
import {
  applyChanges,
  buildShard,
  parseQuery,
  rankAreas,
  StationIndex,
  type StationEntry,
} from '.';
import { searchLocalities } from '../localities';
import { buildGazetteer, searchPlaces } from '../places';
import { townList } from '../towns';

const gazetteer = buildGazetteer(townList);

const HERE = { lat: 13, lng: 77.6 };

/** Each is further from `HERE` than the one before. */
const entries = [
  ['Shree Sai Green Fuels', 'Indian Oil', 'Sector 62, Bangalore'],
  ['Phoenix Mill', 'Tata Power', 'Sector 63, Bengaluru'],
  ['Phoenix Mall East', 'Tata Power', 'Whitefield'],
  ['Sai Fuels', 'Bharat Petroleum', 'Hosur'],
  ['Indian Oil', '', 'Delhi'],
  ['Cubbon Park Plaza', 'Ather', 'Plot 4, Koramangala, Mysuru'],
  ['Metro Hub', 'Ather', 'Near Bus Depot, Andheri East 400069, Mumbai'],
].map(([name, operatorName, address], at): StationEntry => {
  const position = { lat: HERE.lat + at, lng: HERE.lng };
  return {
    id: `${at}`,
    kind: 'fuel',
    listed: true,
    supplies: at === 3 ? ['cng'] : [],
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
  ['a station in another script', 'कब्बन पार्क', '5'],
  ['an operator in another script', 'டாடா பவர்', '12'],
  ['initials in another script', 'बीपीसीएल', '3'],
  ['only stations with the fuel that is named', 'sai सीएनजी', '3'],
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

it.each([
  ['CNG', 'fuel', 'cng', ''],
  ['सी एन जी पंप लाजपत नगर', 'fuel', 'cng', 'लाजपत नगर'],
  ['ಸಿಎನ್‌ಜಿ', 'fuel', 'cng', ''],
  ['petrol pump near me', 'fuel', 'petrol', ''],
  ['CNG petrol pump', 'fuel', 'cng', ''],
  ['పెట్రోల్ బంక్', 'fuel', 'petrol', ''],
  ['পেট্রোল পাম্প', 'fuel', 'petrol', ''],
  ['CCS 2', 'electric', 'ccs2', ''],
  ['battery swap', 'electric', 'swap', ''],
  ['பேட்டரி மாற்றம்', 'electric', 'swap', ''],
  ['ಬ್ಯಾಟರಿ ಬದಲಾವಣೆ', 'electric', 'swap', ''],
  ['दिल्ली चार्जिंग स्टेशन', 'electric', null, 'दिल्ली'],
  ['ఛార్జింగ్ స్టేషన్', 'electric', null, ''],
])('reads "%s" as a filter', (text, mode, supply, name) => {
  expect(parseQuery(text)).toEqual({ filter: { mode, supply }, name });
});

it('keeps "station" in a name that has no keyword', () => {
  expect(parseQuery('Railway Station')).toEqual({ filter: null, name: 'Railway Station' });
});

it('finds a locality in an address, under the spelling that was typed', () => {
  expect(searchLocalities([index], 'कोरमंगला', HERE)).toMatchObject([
    { name: 'Koramangala', town: 'Mysuru', foundAs: 'कोरमंगला', lat: 18 },
  ]);
});

it('prefers a locality to a loose guess at a town', () => {
  const localities = searchLocalities([index], 'Andheri', HERE);
  const areas = rankAreas(
    searchPlaces(gazetteer, 'Andheri'),
    localities,
    index.search('Andheri', HERE),
  );
  expect(areas.map(({ name }) => name)).toEqual(['Andheri East']);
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
