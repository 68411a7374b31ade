import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useAdapters } from '@/hooks/use-adapters';

/** Whether the phone lets the app show notifications. It looks again on return from Settings. */
export function useNotificationAccess() {
  const { notifications } = useAdapters();
  const [access, setAccess] = useState<'allowed' | 'off' | 'refused'>('allowed');

  useEffect(() => {
    const look = () =>
      void notifications
        .isAllowed()
        .then((allowed) =>
          setAccess((last) => (allowed ? 'allowed' : last === 'allowed' ? 'off' : last)),
        );
    look();
    const listener = AppState.addEventListener('change', look);
    return () => listener.remove();
  }, [notifications]);

  return {
    access,
    ask: () =>
      void notifications.askPermission().then((given) => setAccess(given ? 'allowed' : 'refused')),
  };
}
