import { MAX_TYPED_LENGTH, plainText } from '../input/text';

/** What people, spreadsheets and databases put where they have nothing. */
const NOTHING =
  /^([-–—.?_ ]*|n\.?\/?a\.?|nil|\\N|[<([]?(?:null|na|blank|empty)[>)\]]?|undefined|none|nan|nat|unknown|not available|#n\/a|#[a-z/0]+[!?])$/i;

/** A cell's text on one line, without what copying left in it. Indian scripts need the joiners. */
export function tidyCell(cell: string): string {
  const text = cell
    .slice(0, MAX_TYPED_LENGTH)
    .normalize('NFC')
    .replace(/\p{Cc}\[[\d;]*m|<\/?(a|b|br|div|em|font|i|p|span|strong|u)\b[^<>]*>/giu, ' ')
    .replace(/&amp;/gi, '&')
    .replace(/(?!\u200C|\u200D)\p{Cf}/gu, '')
    .replace(/(?:[\s\p{Cc}]|&nbsp;)+/gu, ' ')
    .trim();
  return NOTHING.test(text) ? '' : text;
}

/** For comparing titles and keywords: small letters and digits only. */
export function labelOf(text: string): string {
  return plainText(text)
    .normalize('NFC')
    .toLowerCase()
    .replace(/[^\p{L}\p{M}\d]/gu, '');
}

/** For figures below a thousand, in which a comma can only be a decimal point. */
export function readFigure(text: string): number | null {
  const figure = plainText(text).replace(/^'/, '').replace(',', '.');
  return /^[+-]?(\d+\.?\d*|\.\d+)(e[+-]?\d{1,2})?$/i.test(figure) ? Number(figure) : null;
}

/** Lists repeat a few values, such as brands and hours, many thousands of times. */
export function remembering<Value>(read: (text: string) => Value): (text: string) => Value {
  const MOST_KEPT = 2000;
  const known = new Map<string, Value>();
  return (text) => {
    if (known.size > MOST_KEPT) known.clear();
    if (!known.has(text)) known.set(text, read(text));
    return known.get(text) as Value;
  };
}
