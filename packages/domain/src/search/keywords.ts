import { getPronunciation, wordsOf } from '../spelling';
import type { Mode } from '../stations';
import type { Supply } from './entries';

/** What everyday words in a query ask for. A null `supply` means any station of the mode. */
export interface SearchFilter {
  mode: Mode;
  supply: Supply | null;
}

/**
 * Words are compared by pronunciation, so a loanword needs an entry only where a language says it
 * differently. The words in Indian scripts are model-written.
 */
const KEYWORDS: [mode: Mode, supply: Supply | null, words: string][] = [
  ['fuel', 'cng', 'cng, सीएनजी, সিএনজি, சிஎன்ஜி, సీఎన్జీ'],
  ['fuel', 'petrol', 'petrol, पेट्रोल, पैट्रोल, পেট্রল, பெட்ரோல், పెట్రోలు'],
  ['fuel', 'biodiesel', 'biodiesel, बायोडीज़ल, बायोडिझेल, பயோடீசல், బయోడీజిల్, ಬಯೋಡೀಸೆಲ್'],
  ['fuel', 'h2', 'hydrogen, h2, हाइड्रोजन, हायड्रोजन, হাইড্রোজেন, ஹைட்ரஜன், హైడ్రోజన్'],
  ['fuel', null, 'fuel, ईंधन, জ্বালানি, எரிபொருள், ఇంధనం, ಇಂಧನ'],
  [
    'electric',
    'swap',
    'swap, swapping, स्वैप, स्वैपिंग, स्वॅप, बदलें, बदलना, अदलाबदल, সোয়াপ, বদল, ஸ்வாப், மாற்றம், மாற்று, మార్పిడి, ಬದಲಾವಣೆ, ವಿನಿಮಯ',
  ],
  ['electric', 'ccs2', 'ccs2, ccs, सीसीएस, सीसीएस2, சிசிஎஸ்2'],
  ['electric', 'type2', 'type2, टाइप2, டைப்2'],
  ['electric', 'type6', 'type6, टाइप6, டைப்6'],
  ['electric', 'type7', 'type7, leccs, टाइप7, டைப்7'],
  ['electric', 'chademo', 'chademo'],
  ['electric', 'gbt', 'gbt'],
  ['electric', 'bharat_ac', 'bharatac, ac001, bharatac001'],
  ['electric', 'bharat_dc', 'bharatdc, dc001, bharatdc001'],
  [
    'electric',
    null,
    'ev, charging, charger, chargers, ईवी, चार्जिंग, चार्जर, চার্জিং, சார்ஜிங், சார்ஜர், மின்னேற்றம், மின்னேற்ற',
  ],
];

/** Dropped only beside a keyword: "Railway Station" and "Battery Lane" are names. */
const FILLER_WORDS = `station, stations, point, pump, pumps, bunk, gas, battery, near, nearby, me, in,
  स्टेशन, स्थानक, पंप, गैस, बैटरी, बॅटरी, मेरे, के, पास, में, जवळ, স্টেশন, ব্যাটারি, কাছে, ஸ்டேஷன், நிலையம், பங்க்,
  பேட்டரி, அருகில், బంక్, బ్యాటరీ, దగ్గర, కేంద్రం, ಕೇಂದ್ರ, ಹತ್ತಿರ`;

/** "सी एन जी" and "Type 2" are each one keyword. */
const MAX_WORDS_PER_KEYWORD = 3;

const getKey = (text: string) => getPronunciation(wordsOf(text).join('')).full;

function buildTables() {
  const filters = KEYWORDS.flatMap(([mode, supply, words]) =>
    words.split(',').map((word): [string, SearchFilter] => [getKey(word), { mode, supply }]),
  );
  return { filters: new Map(filters), fillers: new Set(FILLER_WORDS.split(',').map(getKey)) };
}

let tables: ReturnType<typeof buildTables> | undefined;

/** Splits "दिल्ली चार्जिंग स्टेशन" into a filter and the name that is left. */
export function parseQuery(text: string): { filter: SearchFilter | null; name: string } {
  const { filters, fillers } = (tables ??= buildTables());
  const words = text.split(/[\s,]+/).filter(Boolean);
  const found: SearchFilter[] = [];
  for (let wordCount = MAX_WORDS_PER_KEYWORD; wordCount > 0; wordCount--) {
    for (let index = words.length - wordCount; index >= 0; index--) {
      const filter = filters.get(getKey(words.slice(index, index + wordCount).join('')));
      if (!filter) continue;
      found.unshift(filter);
      words.splice(index, wordCount);
    }
  }
  // Any fuel station is a "petrol pump", so "CNG petrol pump" asks for CNG.
  const specific = found.filter(({ supply }) => supply !== null);
  const filter = specific.find(({ supply }) => supply !== 'petrol') ?? specific[0] ?? found[0];
  if (!filter) return { filter: null, name: text.trim() };
  return { filter, name: words.filter((word) => !fillers.has(getKey(word))).join(' ') };
}
