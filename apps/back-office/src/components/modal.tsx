import { closeOutline } from 'ionicons/icons';
import { useId, useLayoutEffect, useRef, type ReactNode, type SyntheticEvent } from 'react';
import { createPortal } from 'react-dom';
import { useTranslation } from 'react-i18next';
import { confirmDiscard, hasUnsavedChanges } from '../hooks/unsaved-changes';
import { IconButton } from './button';
import { ToastRegion } from './toast';

const PLACEMENT_CLASSES = {
  center:
    'mx-auto mt-auto max-h-[92dvh] max-w-lg rounded-t-2xl border bg-card sm:mb-auto sm:rounded-2xl',
  right: 'ml-auto h-dvh max-h-none max-w-2xl border-l bg-canvas',
  left: 'h-dvh max-h-none max-w-72 border-r bg-card',
};

interface ModalProps {
  title: string;
  placement?: keyof typeof PLACEMENT_CLASSES;
  onClose(): void;
  children: ReactNode;
}

/** Open while mounted. It asks for confirmation before discarding an edited form. */
export function Modal({ title, placement = 'center', onClose, children }: ModalProps) {
  const { t } = useTranslation();
  const dialogRef = useRef<HTMLDialogElement>(null);
  const titleId = useId();

  useLayoutEffect(() => {
    const dialog = dialogRef.current;
    dialog?.showModal();
    return () => dialog?.close();
  }, []);

  function requestClose(): void {
    if (!hasUnsavedChanges(dialogRef.current) || confirmDiscard()) onClose();
  }

  function handleDismiss(event: SyntheticEvent): void {
    // Events from the content, and from nested dialogs, bubble to this handler too.
    if (event.target !== event.currentTarget) return;
    event.preventDefault();
    // The browser forces the dialog closed on a repeated Escape.
    if (event.cancelable) requestClose();
    else onClose();
  }

  return createPortal(
    <dialog
      ref={dialogRef}
      aria-labelledby={titleId}
      onCancel={handleDismiss}
      onMouseDown={handleDismiss}
      className={`w-full flex-col text-body shadow-2xl backdrop:bg-scrim open:flex ${PLACEMENT_CLASSES[placement]}`}
    >
      <div className="flex min-h-14 shrink-0 items-center justify-between gap-2 border-b bg-card py-1 pr-2 pl-5">
        <h2 id={titleId} className="min-w-0 text-lg font-bold text-heading">
          {title}
        </h2>
        <IconButton icon={closeOutline} label={t('common.close')} onClick={requestClose} />
      </div>
      <div tabIndex={0} className="grow space-y-4 overflow-y-auto p-4 -outline-offset-2 sm:p-5">
        {children}
      </div>
      {placement === 'right' && <ToastRegion />}
    </dialog>,
    document.body,
  );
}

export function Drawer(props: Omit<ModalProps, 'placement'>) {
  return <Modal placement="right" {...props} />;
}
