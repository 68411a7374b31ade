import type { ComponentProps } from 'react';
import { Link, type LinkProps } from 'react-router-dom';
import { Icon } from './icon';

const BASE_CLASSES =
  'inline-flex min-h-12 min-w-12 items-center justify-center gap-2 rounded-xl px-3.5 py-1 font-semibold transition active:opacity-80 disabled:opacity-50 md:min-h-10 md:min-w-10';

const VARIANT_CLASSES = {
  primary: 'bg-brand text-on-brand hover:brightness-105',
  secondary: 'border bg-card text-heading hover:bg-inset',
  text: 'shrink-0 text-green-ink hover:bg-green-wash',
  danger: 'bg-danger text-white hover:brightness-95',
  dangerText: 'shrink-0 text-red-ink hover:bg-red-wash',
};

export interface ButtonStyle {
  variant?: keyof typeof VARIANT_CLASSES;
  icon?: string;
}

export function Button({
  variant = 'secondary',
  icon,
  className = '',
  children,
  ...props
}: ButtonStyle & ComponentProps<'button'>) {
  return (
    <button
      type="button"
      className={`${BASE_CLASSES} ${VARIANT_CLASSES[variant]} ${className}`}
      {...props}
    >
      {icon && <Icon icon={icon} />}
      {children}
    </button>
  );
}

export function LinkButton({
  variant = 'secondary',
  icon,
  children,
  to,
}: ButtonStyle & Pick<LinkProps, 'to' | 'children'>) {
  return (
    <Link to={to} className={`${BASE_CLASSES} ${VARIANT_CLASSES[variant]}`}>
      {icon && <Icon icon={icon} />}
      {children}
    </Link>
  );
}

export function IconButton({
  icon,
  label,
  onClick,
}: {
  icon: string;
  label: string;
  onClick(): void;
}) {
  return (
    <button
      type="button"
      aria-label={label}
      title={label}
      onClick={onClick}
      className="inline-flex size-12 shrink-0 items-center justify-center rounded-xl hover:bg-grey-wash active:opacity-80 md:size-10"
    >
      <Icon icon={icon} className="text-xl" />
    </button>
  );
}
