import { useEffect } from 'react';
import { NavigationType, useBeforeUnload, useBlocker } from 'react-router-dom';
import { i18n } from '../i18n';

/** Whether a dialog at or below `root` holds an edited form. */
export function hasUnsavedChanges(root: ParentNode | null): boolean {
  return Boolean(root?.querySelector('dialog form[data-dirty=true]'));
}

export function confirmDiscard(): boolean {
  return window.confirm(i18n.t('common.discard'));
}

function handleBeforeUnload(event: BeforeUnloadEvent): void {
  if (hasUnsavedChanges(document)) event.preventDefault();
}

/** Asks for confirmation before Back, Forward or a reload discards an edited form. */
export function useUnsavedChangesGuard(): void {
  useBeforeUnload(handleBeforeUnload);
  const blocker = useBlocker(
    ({ historyAction }) =>
      historyAction === NavigationType.Pop && hasUnsavedChanges(document) && !confirmDiscard(),
  );
  useEffect(() => blocker.reset?.(), [blocker]);
}
