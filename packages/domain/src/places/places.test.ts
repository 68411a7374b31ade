import fc from 'fast-check';
import { expect, it } from 'vitest';
import { buildGazetteer, searchPlaces } from '.';
import { liesInIndia } from '../india';
import { townList } from '../towns';
import { townNames } from './town-names';

const gazetteer = buildGazetteer(townList);

it.each([
  ['  mumbai ', 'Mumbai, Maharashtra'],
  ['Allahābād', 'Prayagraj, Uttar Pradesh'],
  ['Banglore', 'Bengaluru, Karnataka'],
  ['Dehli', 'Delhi, Delhi'],
  ['Vishakapatnam', 'Visakhapatnam, Andhra Pradesh'],
  ['navimumbai', 'Navi Mumbai, Maharashtra'],
  ['hyd', 'Hyderabad, Telangana'],
  ['Aurangabad, Bihar', 'Aurangabad, Bihar'],
  ['Pune, Maharashtra, India', 'Pune, Maharashtra'],
  ['Gorakhpur', 'Gorakhpur, Uttar Pradesh'],
  ['Orissa', 'Odisha, Odisha'],
  ['Leh', 'Leh, Ladakh'],
  ['गाजियाबाद', 'Ghaziabad, Uttar Pradesh'],
  ['इन्दौर', 'Indore, Madhya Pradesh'],
  ['बम्बई', 'Mumbai, Maharashtra'],
  ['बंगलौर', 'Bengaluru, Karnataka'],
  ['मद्रास', 'Chennai, Tamil Nadu'],
  ['Delhi NCR', 'Delhi, Delhi'],
  ['Manali HP', 'Manali, Himachal Pradesh'],
  ['इटावा', 'Etawah, Uttar Pradesh'],
  ['ஆம்பூர்', 'Ambur, Tamil Nadu'],
  ['రేణిగుంట', 'Renigunta, Andhra Pradesh'],
  ['ಚಿಂತಾಮಣಿ', 'Chintamani, Karnataka'],
  ['বোলপুর', 'Bolpur, West Bengal'],
  ['बारामती तालुका', 'Baramati, Maharashtra'],
  // Exact, although a far larger city is one slip away.
  ['Dehri', 'Dehri, Bihar'],
])('finds "%s" as %s', (text, expected) => {
  const [first] = searchPlaces(gazetteer, text);
  expect(`${first?.name}, ${first?.state}`).toBe(expected);
});

it('gives the typed spelling to the best match only', () => {
  const named = searchPlaces(gazetteer, 'ஆம்பூர்').filter(({ foundAs }) => foundAs === 'ஆம்பூர்');
  expect(named.map(({ name }) => name)).toEqual(['Ambur']);
});

it('finds each town first by every one of its names', () => {
  const missed = townNames().flatMap(({ names }) =>
    names.filter((name) => searchPlaces(gazetteer, name)[0]?.name !== names[0]),
  );
  expect(missed).toEqual([]);
});

it('has a state and a position in India for every place', () => {
  const places = [...gazetteer.bySound.values()].flat().map(({ place }) => place);
  expect(new Set(places).size).toBeGreaterThan(3400);
  expect(places.filter((place) => !place.state || !liesInIndia(place))).toEqual([]);
});

it('finds nothing for nothing, and a short list without repeats for anything', () => {
  expect(['', ' ', '?!', 'm', 'qxjqxj'].flatMap((text) => searchPlaces(gazetteer, text))).toEqual(
    [],
  );
  fc.assert(
    fc.property(
      fc.oneof(fc.string({ unit: 'binary' }), fc.stringMatching(/^[a-z ]{2,6}$/)),
      (text) => {
        const found = searchPlaces(gazetteer, text).map(({ name, lat, lng }) =>
          [name, lat, lng].join(),
        );
        expect(found).toEqual([...new Set(found)].slice(0, 10));
      },
    ),
    { seed: 5 },
  );
});
