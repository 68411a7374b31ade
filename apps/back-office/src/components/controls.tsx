import { searchPolicy } from '@urjapath/domain/policy';
import { searchOutline } from 'ionicons/icons';
import { useState, type SyntheticEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './button';
import { Icon } from './icon';

interface FilterChipsProps<Value> {
  label: string;
  options: readonly Value[];
  value: NoInfer<Value> | undefined;
  getLabel(value: Value): string;
  onChange(value: NoInfer<Value>): void;
}

export function FilterChips<Value>({
  label,
  options,
  value,
  getLabel,
  onChange,
}: FilterChipsProps<Value>) {
  return (
    <div role="group" aria-label={label} className="flex flex-wrap gap-2">
      {options.map((option) => (
        <Button
          key={String(option)}
          aria-pressed={option === value}
          onClick={() => onChange(option)}
          className="aria-pressed:border-green-ink aria-pressed:bg-green-wash aria-pressed:text-green-ink"
        >
          {getLabel(option)}
        </Button>
      ))}
    </div>
  );
}

interface SearchBoxProps {
  label: string;
  defaultValue?: string;
  onSearch(text: string): void;
}

/** Searches on submit rather than on each key, because every search costs reads. */
export function SearchBox({ label, defaultValue = '', onSearch }: SearchBoxProps) {
  const { t } = useTranslation();
  const [text, setText] = useState(defaultValue);

  function handleSubmit(event: SyntheticEvent): void {
    event.preventDefault();
    // A picker's search box is a React descendant of the form that opened it.
    event.stopPropagation();
    onSearch(text.trim());
  }

  function handleChange(nextText: string): void {
    setText(nextText);
    if (nextText === '') onSearch('');
  }

  return (
    <form
      role="search"
      onSubmit={handleSubmit}
      className="relative flex min-w-0 grow basis-72 items-center gap-2"
    >
      <Icon
        icon={searchOutline}
        className="pointer-events-none absolute left-3 text-lg text-quiet"
      />
      <input
        type="search"
        aria-label={label}
        placeholder={label}
        maxLength={searchPolicy.longestText}
        value={text}
        onChange={(event) => handleChange(event.target.value)}
        className="input pl-10 text-ellipsis"
      />
      <Button type="submit" className="shrink-0">
        {t('common.search')}
      </Button>
    </form>
  );
}

interface SwitchProps {
  label: string;
  isOn: boolean;
  disabled?: boolean;
  onClick(): void;
}

export function Switch({ label, isOn, ...props }: SwitchProps) {
  return (
    <button
      type="button"
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      className="group flex h-12 items-center rounded-xl disabled:opacity-50 md:h-10"
      {...props}
    >
      <span className="flex h-7 w-12 rounded-full bg-edge p-1 transition group-aria-checked:bg-brand">
        <span className="size-5 rounded-full bg-white shadow transition group-aria-checked:translate-x-5" />
      </span>
    </button>
  );
}
