import { useCallback, useState } from 'react';
import { z } from 'zod';
import type { OperatorRef } from './staff';

const operatorSchema = z.object({ id: z.string(), name: z.string() });

function loadOperator(storageKey: string): OperatorRef | null {
  try {
    return operatorSchema.parse(JSON.parse(sessionStorage.getItem(storageKey) ?? ''));
  } catch {
    return null;
  }
}

/** An admin's chosen operator. It survives a reload, and each browser tab has its own. */
export function useOperatorFilter(userId: string) {
  const storageKey = `operator-filter:${userId}`;
  const [operator, setOperator] = useState(() => loadOperator(storageKey));

  const selectOperator = useCallback(
    (selected: OperatorRef | null) => {
      const reference = selected && { id: selected.id, name: selected.name };
      setOperator(reference);
      try {
        sessionStorage.setItem(storageKey, JSON.stringify(reference));
      } catch {
        // The browser blocks site data, so the choice lasts only until a reload.
      }
    },
    [storageKey],
  );

  return [operator, selectOperator] as const;
}
