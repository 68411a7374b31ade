import { SECOND } from '@urjapath/domain/time';
import { checkmarkCircle } from 'ionicons/icons';
import { createContext, use, useEffect, useState, type ReactNode } from 'react';
import { Icon } from './icon';

const MIN_DURATION = 5 * SECOND;
const DURATION_PER_CHARACTER = 0.1 * SECOND;

const ToastContext = createContext({ message: '', showToast(_message: string) {} });

export function ToastProvider({ children }: { children: ReactNode }) {
  const [toast, setToast] = useState<{ message: string } | null>(null);
  useEffect(() => {
    if (!toast) return;
    const duration = Math.max(MIN_DURATION, toast.message.length * DURATION_PER_CHARACTER);
    const timer = setTimeout(() => setToast(null), duration);
    return () => clearTimeout(timer);
  }, [toast]);

  const showToast = (message: string) => setToast({ message });
  return (
    <ToastContext value={{ message: toast?.message ?? '', showToast }}>
      {children}
      <ToastRegion />
    </ToastContext>
  );
}

export const useShowToast = () => use(ToastContext).showToast;

/** A drawer renders its own, because the page behind a modal dialog is covered and inert. */
export function ToastRegion() {
  const { message } = use(ToastContext);
  return (
    <div
      role="status"
      className="pointer-events-none fixed right-4 bottom-4 z-30 ml-4 print:hidden"
    >
      {message && (
        <p className="flex max-w-md items-center gap-2 rounded-xl bg-feature px-4 py-3 font-medium text-white shadow-lg">
          <Icon icon={checkmarkCircle} className="text-xl text-brand" />
          {message}
        </p>
      )}
    </div>
  );
}
