import type { Failure } from '@urjapath/domain/wire';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useOnline } from '@/hooks/use-online';
import { describeFailure } from '@/i18n';
import { Button } from './button';
import { Footer } from './footer';
import { Note } from './note';

interface Props {
  label: string;
  task: { busy: boolean; error: Failure | null };
  onPress: () => void;
  /** What the driver must do first. It disables the button. */
  blocker?: string | null;
  /** Shown beside a button that still works. */
  hint?: string | null;
  /** Lesser actions, under the main one. */
  children?: ReactNode;
}

/** The footer of a form that needs the server: its button, its last failure and "Needs connection". */
export function TaskFooter({ label, task, onPress, blocker, hint, children }: Props) {
  const { t } = useTranslation();
  const online = useOnline();
  const obstacle = online ? blocker : t('components.needsConnection');
  return (
    <Footer reason={obstacle ?? hint}>
      {task.error && online && <Note tone="red" message={describeFailure(task.error)} />}
      <Button label={label} busy={task.busy} disabled={!!obstacle} onPress={onPress} />
      {children}
    </Footer>
  );
}
