import type { FleetMember } from '../fleets';
import { parsePhone, parsePlate } from '../input';
import { labelOf, readFigure } from '../lists/cells';
import { readPlug } from '../locations/plugs';
import type { Plug } from '../stations';
import { vehiclePresets, type VehicleBody, type VehicleKind } from '../vehicles';

// Each parser returns null for text that it cannot read with certainty.

/** In order of precedence: "Petrol/CNG" is a CNG vehicle, and "Petrol hybrid" a hybrid. */
const kindPatterns: [RegExp, VehicleKind][] = [
  [/hybrid|^p?hev$/, 'hybrid'],
  [/cng|सीएनजी/, 'cng'],
  [/biodiesel|b100/, 'biodiesel'],
  [/hydrogen|^h2$/, 'h2'],
  [/petrol|gasoline|पेट्रोल/, 'petrol'],
  [/electric|^(pure|b)?ev$|battery|^bov$|इलेक्ट्रिक/, 'ev'],
];

const bodyPatterns: [RegExp, VehicleBody][] = [
  [/^e?(2|two)w|scoot|bike|cycle|moped/, 'two_wheeler'],
  [/^e?(3|three)w|^e?auto$|rickshaw/, 'three_wheeler'],
  [/^e?(4|four)w|car|cab|taxi|sedan|hatch|[sm]uv|mpv|lmv|van|pickup|truck/, 'car'],
];

function matchPattern<Value>(patterns: [RegExp, Value][], text: string): Value | null {
  const label = labelOf(text);
  return patterns.find(([pattern]) => pattern.test(label))?.[1] ?? null;
}

export function parseKind(text: string): VehicleKind | null {
  return matchPattern(kindPatterns, text);
}

export function parseBody(text: string): VehicleBody | null {
  return matchPattern(bodyPatterns, text);
}

/** Every plate has a digit, which tells it from a remark. */
export function parseSheetPlate(text: string): string | null {
  const plate = parsePlate(text.replace(/^'/, ''));
  return plate && /\d/.test(plate) ? plate : null;
}

export function parseCapacity(text: string, range: { min: number; max: number }): number | null {
  const capacity = readFigure(text.replace(/ ?(kwh|kgs?|l|ltrs?|litres?|liters?)\.?$/i, ''));
  return capacity !== null && capacity >= range.min && capacity <= range.max ? capacity : null;
}

export function parsePlugs(text: string): Plug[] | null {
  // The slash in "GB/T" separates nothing.
  const names = text.split(/[+,;|&]|\band\b|\/(?! ?T\b)/i).filter((name) => name.trim());
  const plugs = [...new Set(names.map((name) => readPlug(labelOf(name))))];
  return plugs.length === 0 || plugs.includes('other') ? null : plugs;
}

/** Matches a phone number, or a name that only one member has. */
export function findMemberId(text: string, members: FleetMember[]): string | null {
  const phone = parsePhone(text.replace(/^'|\.0+$/g, ''));
  const name = labelOf(text);
  const [match, ...others] = members.filter((member) =>
    phone ? member.phone === phone : labelOf(member.name) === name,
  );
  return match && others.length === 0 ? match.id : null;
}

export function isAllDriversLabel(text: string): boolean {
  return /^(all|any)(one|drivers?)?$|^(everyone|shared|pool|unassigned|सभी)$/.test(labelOf(text));
}

/** The one known model whose name has every word of `model`, such as "Nexon EV". */
export function findPreset(model: string, kind: VehicleKind | null) {
  const splitWords = (text: string) => text.split(' ').map(labelOf).filter(Boolean);
  const words = splitWords(model);
  const [match, ...others] = vehiclePresets.filter((preset) => {
    const presetWords = splitWords(preset.label);
    // Without a stated fuel, "Nexon" may be the petrol one, and "Dzire" may have no CNG kit.
    const isSameKind = kind
      ? preset.kind === kind
      : presetWords.every((word) => !parseKind(word) || words.includes(word));
    return isSameKind && words.length > 0 && words.every((word) => presetWords.includes(word));
  });
  return match && others.length === 0 ? match : null;
}
