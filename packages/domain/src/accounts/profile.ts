import type { AlertType } from '../alerts';
import type { Language } from '../languages';
import type { Mode } from '../stations';
import type { Instant } from '../time';

export const themes = ['system', 'light', 'dark'] as const;

/** What follows a driver from one phone to the next. */
export interface AccountPreferences {
  /** Null follows the device. */
  language: Language | null;
  mode: Mode;
  theme: (typeof themes)[number];
}

/** The fields that the rules let a profile's owner write. */
export interface OwnProfileFields extends AccountPreferences {
  /** Empty until profile setup. */
  name: string;
  /** Which alerts are also pushed. All of them reach the inbox. */
  notifications: Record<AlertType, boolean>;
}

/** Phone and e-mail stay in Firebase Auth, and roles in the access document. */
export interface Profile extends OwnProfileFields {
  id: string;
  rewardPoints: number;
  deletionRequestedAt: Instant | null;
}

/** `users/{id}`. The owner and the server each merge their own fields in, in either order. */
export type StoredProfile = Partial<Profile> & {
  id: string;
  /** The number was added while the address was unverified, so their owners may differ. */
  phonePredatesEmailVerification?: boolean;
};

export function completeProfile(id: string, stored: StoredProfile | null): Profile {
  return {
    id,
    name: '',
    language: null,
    mode: 'electric',
    theme: 'system',
    notifications: { reliability: true, booking: true, session: true, promo: false },
    rewardPoints: 0,
    deletionRequestedAt: null,
    ...stored,
  };
}

/** The first letters of a name's first and last words, each with its vowel marks. */
export function initialsOf(name: string): string {
  const letters = name.split(' ').flatMap((word) => /\p{L}\p{M}*/u.exec(word)?.[0] ?? []);
  return [...letters.slice(0, 1), ...letters.slice(1).slice(-1)].join('').toUpperCase();
}
