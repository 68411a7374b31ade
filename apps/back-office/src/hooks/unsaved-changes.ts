import { useEffect } from 'react';
import { NavigationType, useBeforeUnload, useBlocker } from 'react-router-dom';
import { i18n } from '../i18n';

/** Whether a dialog at or below `root` holds an edited form. */
export function hasUnsavedChanges(root: ParentNode | null): boolean {
  return Boolean(root?.querySelector('dialog form[data-dirty=true]'));
}

/** Whether the page itself, such as the price grid, holds edits. */
export function hasUnsavedPage(): boolean {
  return Boolean(document.querySelector('[data-unsaved=true]'));
}

export function confirmDiscard(): boolean {
  return window.confirm(i18n.t('common.discard'));
}

function handleBeforeUnload(event: BeforeUnloadEvent): void {
  if (hasUnsavedChanges(document) || hasUnsavedPage()) event.preventDefault();
}

/** Asks for confirmation before a navigation or a reload discards edits. */
export function useUnsavedChangesGuard(): void {
  useBeforeUnload(handleBeforeUnload);
  const blocker = useBlocker(({ historyAction, currentLocation, nextLocation }) => {
    const closesForm = historyAction === NavigationType.Pop && hasUnsavedChanges(document);
    const leavesPage = nextLocation.pathname !== currentLocation.pathname && hasUnsavedPage();
    return (closesForm || leavesPage) && !confirmDiscard();
  });
  useEffect(() => blocker.reset?.(), [blocker]);
}
