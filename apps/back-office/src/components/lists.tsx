import { Children, type ReactNode } from 'react';

export function PropertyList({ children }: { children: ReactNode }) {
  return (
    <dl className="grid grid-cols-[minmax(6rem,1fr)_2.5fr] items-baseline gap-x-4 gap-y-2">
      {children}
    </dl>
  );
}

/** Renders nothing without a value. */
export function Property({ label, children }: { label: string; children: ReactNode }) {
  if (!children) return null;
  return (
    <>
      <dt className="text-quiet">{label}</dt>
      <dd className="min-w-0 whitespace-pre-line text-heading">{children}</dd>
    </>
  );
}

interface ItemTextProps {
  title: string;
  subtitle?: string | null;
}

export function ItemText({ title, subtitle }: ItemTextProps) {
  return (
    <span className="block min-w-0 wrap-anywhere">
      <span className="block font-semibold text-heading">{title}</span>
      {subtitle && (
        <span className="block text-[0.8125rem] font-normal text-quiet">{subtitle}</span>
      )}
    </span>
  );
}

export function List({ emptyMessage, children }: { emptyMessage?: string; children: ReactNode }) {
  if (Children.toArray(children).length === 0) return <p className="text-quiet">{emptyMessage}</p>;
  return <ul className="-mb-2 divide-y">{children}</ul>;
}

export function ListItem({ children, ...text }: ItemTextProps & { children?: ReactNode }) {
  return (
    <li className="flex flex-wrap items-center justify-between gap-x-3 gap-y-1 py-2">
      <div className="grow basis-24">
        <ItemText {...text} />
      </div>
      <div className="flex flex-wrap items-center gap-2 tabular-nums">{children}</div>
    </li>
  );
}
