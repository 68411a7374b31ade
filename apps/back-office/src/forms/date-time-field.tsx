import { istClock } from '@urjapath/domain/time';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { FieldLayout, type FieldProps } from './field';

/** Entered in Indian time, and stored as an instant. */
export function DateTimeField({ name, ...layoutProps }: FieldProps) {
  const {
    field: { value, onChange },
    fieldState,
  } = useController({ name });
  const [initialText] = useState(value ? istClock(value).format('YYYY-MM-DDTHH:mm') : '');
  return (
    <FieldLayout {...layoutProps} isInvalid={fieldState.invalid}>
      {(controlProps) => (
        <input
          type="datetime-local"
          {...controlProps}
          defaultValue={initialText}
          onChange={({ target }) => onChange(Date.parse(`${target.value}+05:30`) || '')}
          className="input"
        />
      )}
    </FieldLayout>
  );
}
