import { compactText } from './text';

/** Anchored at the end, so that a complete number that starts with 91 keeps those digits. */
const MOBILE = /^(?:(?:\+|0{0,2})91)?0?([6-9]\d{9})$/;

/** An Indian mobile number in E.164, or null. */
export function parsePhone(text: string): string | null {
  const number = MOBILE.exec(compactText(text).replace(/[()]/g, ''))?.[1];
  return number ? `+91${number}` : null;
}

/** +91 98765 43210, from E.164. */
export function formatPhone(phone: string): string {
  return phone.replace(/^\+91(\d{5})(\d{5})$/, '+91 $1 $2');
}
