import { parseDecimal, parseRupees } from '@urjapath/domain/input';
import { languages, type LocalText } from '@urjapath/domain/languages';
import { useState, type ChangeEvent, type ComponentProps } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FieldDisclosure, FieldLayout, type FieldProps } from './field';

interface TextFieldProps
  extends
    FieldProps,
    Pick<
      ComponentProps<'input'>,
      'type' | 'inputMode' | 'autoComplete' | 'autoCapitalize' | 'className'
    > {
  /** A blank value is sent as null. */
  isNullable?: boolean;
  isMultiline?: boolean;
}

interface NumberCodec {
  parse(text: string): number | null;
  format(value: number): string;
}

export function TextField({
  name,
  label,
  hint,
  error,
  isOptional,
  isNullable,
  isMultiline,
  codec,
  className = '',
  ...inputProps
}: TextFieldProps & { codec?: NumberCodec }) {
  const { t } = useTranslation();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ name });
  const [text, setText] = useState<string>(
    codec && typeof value === 'number' ? codec.format(value) : (value ?? ''),
  );

  function parseText(nextText: string) {
    const isBlank = nextText.trim() === '';
    if (isBlank && isNullable) return null;
    if (isBlank && isOptional) return undefined;
    // Unparseable text stays a string, which a number schema rejects.
    return codec?.parse(nextText) ?? nextText;
  }

  function handleChange({ target }: ChangeEvent<HTMLInputElement | HTMLTextAreaElement>): void {
    setText(target.value);
    onChange(parseText(target.value));
  }

  function getDefaultError(): string | undefined {
    if (text.trim() === '') return t('common.required');
    return fieldState.error?.type === 'too_big' ? t('common.tooLong') : undefined;
  }

  const sharedProps = {
    ref,
    name,
    onBlur,
    value: text,
    onChange: handleChange,
    className: `input ${className}`,
  };
  return (
    <FieldLayout
      label={label}
      hint={hint}
      error={error ?? getDefaultError()}
      isOptional={isOptional}
      isInvalid={fieldState.invalid}
    >
      {(controlProps) =>
        isMultiline ? (
          <textarea rows={3} {...sharedProps} {...controlProps} />
        ) : (
          <input autoComplete="off" {...inputProps} {...sharedProps} {...controlProps} />
        )
      }
    </FieldLayout>
  );
}

const decimalCodec: NumberCodec = {
  parse(text) {
    const [, sign, digits = ''] = /^\s*([+−-]?)(.*)$/.exec(text) ?? [];
    const magnitude = parseDecimal(digits);
    return magnitude !== null && sign && sign !== '+' ? -magnitude : magnitude;
  },
  format: String,
};

const paiseCodec: NumberCodec = {
  parse: parseRupees,
  format: (paise) => (paise / 100).toFixed(paise % 100 === 0 ? 0 : 2),
};

const wattHourCodec: NumberCodec = {
  parse(text) {
    const kwh = parseDecimal(text);
    return kwh === null ? null : Math.round(kwh * 1000);
  },
  format: (energyWh) => String(energyWh / 1000),
};

export function NumberField(props: TextFieldProps) {
  return <TextField inputMode="decimal" codec={decimalCodec} {...props} />;
}

/** Entered in rupees, and stored in paise. */
export function RupeesField(props: TextFieldProps) {
  const { t } = useTranslation();
  return (
    <TextField inputMode="decimal" codec={paiseCodec} error={t('common.priceError')} {...props} />
  );
}

/** Entered in kWh, and stored in watt-hours. */
export function EnergyField(props: TextFieldProps) {
  const { t } = useTranslation();
  return (
    <TextField
      inputMode="decimal"
      codec={wattHourCodec}
      error={t('common.energyError')}
      {...props}
    />
  );
}

const TRANSLATED_LANGUAGES = languages.filter((language) => language !== 'en');

/** English, with optional translations. */
export function LocalTextField({ name, label, ...props }: TextFieldProps) {
  const { t } = useTranslation();
  const value: Partial<LocalText> | undefined = useWatch({ name });
  return (
    <div className="space-y-1">
      <TextField name={`${name}.en`} label={label} {...props} />
      <FieldDisclosure
        label={t('common.translations')}
        isOpen={TRANSLATED_LANGUAGES.some((language) => value?.[language] !== undefined)}
      >
        {TRANSLATED_LANGUAGES.map((language) => (
          <TextField
            key={language}
            {...props}
            name={`${name}.${language}`}
            label={t('common.inLanguage', { label, language: t(`terms.languages.${language}`) })}
          />
        ))}
      </FieldDisclosure>
    </div>
  );
}
