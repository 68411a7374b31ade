import type { Tone } from '@urjapath/tokens';
import { createContext, use } from 'react';

export interface Toast {
  title?: string;
  message: string;
  tone?: Tone;
  onPress?: () => void;
}

export const ToastContext = createContext<(toast: Toast) => void>(() => undefined);

/** Returns a function that shows a passing message. A failure to act on belongs in a note. */
export function useToast() {
  return use(ToastContext);
}
