import { useTranslation } from 'react-i18next';
import { Button, type ButtonProps } from './button';
import { Note } from './note';
import { Sheet, type SheetProps } from './sheet';
import { Text } from './text';

interface Props extends Omit<SheetProps, 'footer'> {
  /** What will happen. */
  message?: string;
  confirm: ButtonProps;
  cancelLabel?: string;
  /** Why the last try failed, or why it cannot be confirmed now. */
  error?: string | null;
}

export function ConfirmSheet({ message, confirm, cancelLabel, error, children, ...sheet }: Props) {
  const { t } = useTranslation();
  return (
    <Sheet
      {...sheet}
      footer={
        <>
          {!!error && <Note tone="red" message={error} />}
          <Button {...confirm} />
          <Button
            kind="outline"
            label={cancelLabel ?? t('components.notNow')}
            onPress={sheet.onClose}
          />
        </>
      }
    >
      {!!message && <Text>{message}</Text>}
      {children}
    </Sheet>
  );
}
