import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FieldLayout, type FieldProps } from './field';

interface ChoiceProps<Value> extends FieldProps {
  options: readonly Value[];
  getLabel(value: Value): string;
}

export function SelectField<Value extends string>({
  name,
  options,
  getLabel,
  placeholder,
  ...layoutProps
}: ChoiceProps<Value> & { placeholder?: string }) {
  const { t } = useTranslation();
  const {
    field: { value, onChange, ...selectProps },
    fieldState,
  } = useController({ name });
  return (
    <FieldLayout error={t('common.choiceError')} {...layoutProps} isInvalid={fieldState.invalid}>
      {(controlProps) => (
        <select
          {...selectProps}
          {...controlProps}
          value={value ?? ''}
          onChange={(event) => onChange(event.target.value || undefined)}
          className="input"
        >
          <option value="" disabled={!layoutProps.isOptional}>
            {placeholder ?? t('common.choose')}
          </option>
          {options.map((option) => (
            <option key={option} value={option}>
              {getLabel(option)}
            </option>
          ))}
        </select>
      )}
    </FieldLayout>
  );
}

interface CheckboxProps {
  label: string;
  isChecked: boolean;
  onChange(isChecked: boolean): void;
}

export function Checkbox({ label, isChecked, onChange }: CheckboxProps) {
  return (
    <label className="flex min-h-12 cursor-pointer items-center gap-2.5 text-heading md:min-h-9">
      <input
        type="checkbox"
        checked={isChecked}
        onChange={(event) => onChange(event.target.checked)}
        className="size-5 shrink-0 accent-brand-deep"
      />
      {label}
    </label>
  );
}

export function CheckboxField({ name, label }: Pick<FieldProps, 'name' | 'label'>) {
  const {
    field: { value, onChange },
  } = useController({ name });
  return <Checkbox label={label} isChecked={value === true} onChange={onChange} />;
}

export function CheckboxGroupField<Value extends string>({
  name,
  label,
  options,
  getLabel,
}: ChoiceProps<Value>) {
  const {
    field: { value, onChange },
  } = useController({ name });
  const selected: Value[] = value;
  return (
    <fieldset>
      <legend className="font-semibold text-heading">{label}</legend>
      <div className="mt-1 grid grid-cols-2 gap-x-3">
        {options.map((option) => (
          <Checkbox
            key={option}
            label={getLabel(option)}
            isChecked={selected.includes(option)}
            onChange={(isChecked) =>
              onChange(
                isChecked ? [...selected, option] : selected.filter((item) => item !== option),
              )
            }
          />
        ))}
      </div>
    </fieldset>
  );
}
