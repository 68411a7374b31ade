import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { Field, type FieldProps } from './field';

interface Props<Values extends FieldValues, Output> extends Omit<
  FieldProps,
  'value' | 'onChangeText' | 'onBlur' | 'error'
> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  /** The translated sentence to show while the value breaks its rule. Schemas hold no sentences. */
  invalid?: string;
}

/** A field bound to react-hook-form. */
export function FormField<Values extends FieldValues, Output>({
  control,
  name,
  invalid,
  ...props
}: Props<Values, Output>) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  return (
    <Field
      ref={ref}
      value={value ?? ''}
      onChangeText={onChange}
      onBlur={onBlur}
      error={error && (invalid ?? error.message)}
      {...props}
    />
  );
}
