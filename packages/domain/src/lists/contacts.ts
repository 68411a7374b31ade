import { toAsciiDigits } from '../input';

const NUMBER_LABEL = String.raw`(?:\b(?:mob(?:ile)?|ph(?:one)?|tel(?:ephone)?|cell|contact|call|whatsapp|fax|tin|cst|lock|consumer)\b\.? ?(?:no|number)?[ .:-]*)?`;

/** Long runs of digits are phone or tax numbers. A PIN code has six, and stays. */
const LONG_NUMBER = [
  String.raw`\b0\d{2,4}\)?[ -]{1,3}\d{3,4}[ -]?\d{3,4}`,
  String.raw`\b0?[6-9]\d{4}[ .-]\d{5}`,
  String.raw`\b[6-9]\d{2,3}[ .-]\d{3}[ .-]\d{3,4}`,
  String.raw`\b1800[ -]\d{2,4}[ -]\d{3,4}`,
  String.raw`\d{8,}`,
].join('|');

const CONTACTS = [
  /(?:\be-?mail(?: id)?[ :-]*)?[\w.+-]+@[a-z][\w.-]*/gi,
  new RegExp(String.raw`${NUMBER_LABEL}(?:\+91[ -]?(?:\d[ -]?){9}\d|${LONG_NUMBER})(?!\d)`, 'gi'),
  // A home address may open with its resident's name, after their father's or before the house's.
  /^[sdw]\/o [^,]*, ?[a-z. ]+(?=,)/i,
  /^(?:[a-z]+ ){1,2}([a-z]+) \1 (?:house|niwas|bhavan)\b/i,
  // In "A S/o B" both are people. In "A C/o B" and "A, Prop. B", A is the business.
  /(?:^|,)[^,]*\b(?:[sdw] ?\/ ?o|(?:son|wife|daughter) of)\b[^,]*/gi,
  /\b(?:c ?\/ ?o|propr?(?![ .]*(?:no|pvt)\b)|propriet(?:or|ress)|contact person|owner ?[:-])(?![a-z])[^,]*/gi,
];

/** In an address, the name may stand on either side of the word. */
const AROUND_PROPRIETOR = /(?:^|,)[^,]*\bpropriet[^,]*/gi;

/** Roads are named after people too, and MR 10 is one. */
const TITLED_PERSON =
  /\b(?:mr|mrs|smt|miss)(?:\. ?| )(?![^,]*\b(?:road|rd|marg|salai)\b)[a-z][^,]*/gi;

function closeGaps(text: string): string {
  return text
    .replace(/[([][ /,]*[)\]]/g, '')
    .split(',')
    .map((part) => part.replace(/^[ /:;#_.-]+$|[ /:;_([-]+$/, '').trim())
    .filter(Boolean)
    .join(', ')
    .replace(/ {2,}/g, ' ');
}

/** Without phone numbers, e-mail and UPI addresses, and the people whom a text marks as such. */
export function withoutContacts(text: string): string {
  const plain = toAsciiDigits(text);
  const left = CONTACTS.reduce((rest, contact) => rest.replace(contact, ''), plain);
  return left === plain ? text : closeGaps(left);
}

export function readAddress(text: string): string {
  return closeGaps(
    withoutContacts(text.replace(AROUND_PROPRIETOR, ''))
      .replace(TITLED_PERSON, '')
      // Exports append the row's other columns, or which charger it is.
      .replace(/\bCity ?=.*|[ _,]*Charger[ -]*\d+$/i, '')
      // Some geocoders put the district first, and a card has room only for the beginning.
      .replace(/^.* District .*(\d{6}) India (.+)/, '$2 $1'),
  );
}
