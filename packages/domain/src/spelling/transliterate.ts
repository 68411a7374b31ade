// Unicode gives each Indian script a block of 128 code points with the same layout, so one
// Devanagari table serves them all. A general transliteration library would add 500 kB to the app.

const BLOCK_SIZE = 0x80;
const DEVANAGARI_BLOCK = 0x900;
const BENGALI_BLOCK = 0x980;
const BENGALI_W = /ওয/g;
const INDIC_CHARACTERS = /[\u0900-\u0D7F]/g;

function parseTable(pairs: string): Map<string, string> {
  return new Map(
    pairs
      .trim()
      .split(/\s+/)
      .map((pair) => [pair.charAt(0), pair.slice(1)]),
  );
}

const CONSONANTS = parseTable(`
  कk खkh गg घgh ङng चch छchh जj झjh ञn टt ठth डd ढdh णn तt थth दd धdh नn \u0929n पp फph बb भbh मm
  यy रr \u0931r लl ळl \u0934l वv शsh षsh सs हh`);
const VOWEL_SIGNS = parseTable('ाa िi ीi ुu ूu ृri ॅe ॆe ेe ैai ॉo ॊo ोo ौau ्');
/** The last one is Bengali's khanda ta. */
const OTHER_LETTERS = parseTable('अa आa इi ईi उu ऊu ऋri ऍe ऎe एe ऐai ऑo ऒo ओo औau ँn ंn ः \u094Et');

/** The first code point of the Unicode block of the text's Indian script, or null if it has none. */
export function getIndicScript(text: string): number | null {
  const code = text.match(INDIC_CHARACTERS)?.[0].charCodeAt(0);
  return code === undefined ? null : code - (code % BLOCK_SIZE);
}

/** Writes a word of an Indian script in Latin letters. Other characters are unchanged. */
export function transliterateWord(word: string): string {
  const script = getIndicScript(word);
  if (script === null) return word;
  const letters = [
    ...word
      .normalize('NFC')
      .replace(BENGALI_W, 'ভ')
      .replace(INDIC_CHARACTERS, (letter) =>
        String.fromCharCode(DEVANAGARI_BLOCK + (letter.charCodeAt(0) % BLOCK_SIZE)),
      ),
  ];
  // Hindi, Marathi and Bengali do not pronounce a word's final inherent vowel.
  const finalVowel = script <= BENGALI_BLOCK ? '' : 'a';
  return letters
    .map((letter, index) => {
      const consonant = CONSONANTS.get(letter);
      if (!consonant) return VOWEL_SIGNS.get(letter) ?? OTHER_LETTERS.get(letter) ?? letter;
      const next = letters[index + 1];
      if (next === undefined) return consonant + finalVowel;
      return VOWEL_SIGNS.has(next) ? consonant : `${consonant}a`;
    })
    .join('');
}
