import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import logoUrl from '../assets/logo.png';
import { OfflineBanner } from './query-state';

interface TitledProps {
  title: string;
  subtitle?: string;
  actions?: ReactNode;
  children?: ReactNode;
}

export function Logo() {
  const { t } = useTranslation();
  return (
    <span className="flex shrink-0 items-center gap-2.5 text-base font-bold text-heading">
      <img src={logoUrl} alt="" className="size-8" />
      {t('common.brand')}
    </span>
  );
}

export function Page({ title, subtitle, actions, children }: TitledProps) {
  const { t } = useTranslation();
  return (
    <div className="space-y-4">
      <title>{t('common.documentTitle', { title })}</title>
      <div className="flex flex-wrap items-end justify-between gap-3 pb-1 print:hidden">
        <div className="min-w-0">
          <h1 className="text-2xl font-bold text-heading">{title}</h1>
          {subtitle && <p className="mt-1 text-quiet">{subtitle}</p>}
        </div>
        <Toolbar>{actions}</Toolbar>
      </div>
      <OfflineBanner />
      {children}
    </div>
  );
}

/** A page outside the staff shell. */
export function PublicPage(props: TitledProps) {
  return (
    <main className="mx-auto flex min-h-dvh max-w-lg flex-col justify-center gap-5 p-4">
      <Logo />
      <div className="card p-5 sm:p-8">
        <Page {...props} />
      </div>
    </main>
  );
}

export function Section({ title, subtitle, actions, children }: TitledProps) {
  return (
    <section aria-label={title} className="card min-w-0 space-y-3 p-4 sm:p-5">
      <div className="flex items-start justify-between gap-3">
        <div className="min-w-0">
          <h2 className="text-base font-bold text-heading">{title}</h2>
          {subtitle && <p className="mt-0.5 text-quiet">{subtitle}</p>}
        </div>
        <div className="-my-2 -mr-2 flex min-h-10 shrink-0 items-center empty:hidden">
          {actions}
        </div>
      </div>
      {children}
    </section>
  );
}

export function Toolbar({ children }: { children: ReactNode }) {
  return <div className="flex flex-wrap items-center gap-2 empty:hidden">{children}</div>;
}

export function MetricTile({
  label,
  value,
  note,
}: {
  label: string;
  value: string;
  note?: string;
}) {
  return (
    <div role="group" aria-label={label} className="card min-w-0 p-4">
      <p className="caption">{label}</p>
      <p className="mt-1.5 text-2xl font-bold text-heading tabular-nums">{value}</p>
      {note && <p className="mt-1 text-xs text-quiet">{note}</p>}
    </div>
  );
}
