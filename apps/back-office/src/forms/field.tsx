import { useId, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

export interface FieldProps {
  /** A path in the form's values. */
  name: string;
  label: string;
  hint?: string;
  /** Replaces `hint` while the value is invalid. */
  error?: string;
  /** A blank value is omitted from the request. */
  isOptional?: boolean;
}

interface ControlProps {
  id: string;
  'aria-invalid': boolean;
  'aria-describedby': string;
}

interface FieldLayoutProps extends Omit<FieldProps, 'name'> {
  isInvalid: boolean;
  children(controlProps: ControlProps): ReactNode;
}

export function FieldLayout({
  label,
  hint,
  error,
  isOptional,
  isInvalid,
  children,
}: FieldLayoutProps) {
  const { t } = useTranslation();
  const id = useId();
  const messageId = useId();
  return (
    <div className="flex min-w-0 flex-col gap-1.5">
      <label htmlFor={id} className="font-semibold text-heading">
        {isOptional ? t('common.optional', { label }) : label}
      </label>
      {children({ id, 'aria-invalid': isInvalid, 'aria-describedby': messageId })}
      <p
        id={messageId}
        className={`text-xs empty:hidden ${isInvalid ? 'font-medium text-red-ink' : 'text-quiet'}`}
      >
        {isInvalid ? (error ?? t('common.fieldError')) : hint}
      </p>
    </div>
  );
}

export function FieldRow({ children }: { children: ReactNode }) {
  return <div className="grid grid-cols-2 gap-3">{children}</div>;
}

export function FieldDisclosure({
  label,
  isOpen,
  children,
}: {
  label: string;
  isOpen?: boolean;
  children: ReactNode;
}) {
  return (
    <details open={isOpen}>
      <summary className="py-1 font-semibold text-green-ink">{label}</summary>
      <div className="mt-3 space-y-4">{children}</div>
    </details>
  );
}
