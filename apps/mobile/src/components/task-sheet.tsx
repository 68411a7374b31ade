import type { Failure } from '@urjapath/domain/wire';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { useOnline } from '@/hooks/use-online';
import { describeFailure } from '@/i18n';
import { ConfirmSheet } from './confirm-sheet';

interface Props extends Omit<ComponentProps<typeof ConfirmSheet>, 'error'> {
  task: { busy: boolean; error: Failure | null; reset(): void };
}

/** A `ConfirmSheet` for a server request, with its busy, error and offline states. */
export function TaskSheet({ task, confirm, onClose, ...sheet }: Props) {
  const { t } = useTranslation();
  const online = useOnline();
  return (
    <ConfirmSheet
      {...sheet}
      confirm={{ ...confirm, busy: task.busy, disabled: confirm.disabled || !online }}
      error={online ? task.error && describeFailure(task.error) : t('components.needsConnection')}
      onClose={() => {
        task.reset();
        onClose();
      }}
    />
  );
}
