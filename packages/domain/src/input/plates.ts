import { compactText } from './text';

/** Codes that are no longer issued, such as OR and UA, are still on the road. */
const STATES =
  'AN|AP|AR|AS|BR|CG|CH|DD|DL|DN|GA|GJ|HP|HR|JH|JK|KA|KL|LA|LD|MH|ML|MN|MP|MZ|NL|OD|OR|PB|PY|RJ|SK|TG|TN|TR|TS|UA|UK|UP|WB';
const STATE_SERIES = new RegExp(`^(${STATES})\\d{1,2}[A-Z]{0,3}\\d{4}$`);
const BHARAT_SERIES = /^\d{2}BH\d{4}[A-Z]{1,2}$/;

/** A number plate in capitals with no separators. Null only where it could be no plate at all. */
export function parsePlate(text: string): string | null {
  const plate = compactText(text).replace(/[/_,·•]/g, '');
  return /^[\p{L}\p{M}\d]{1,20}$/u.test(plate) ? plate : null;
}

/** A reason to warn and never to refuse: temporary, military and old plates have other shapes. */
export function isUnusualPlate(plate: string): boolean {
  return !STATE_SERIES.test(plate) && !BHARAT_SERIES.test(plate);
}
