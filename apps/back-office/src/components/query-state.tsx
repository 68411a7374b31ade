import { onlineManager, type UseQueryResult } from '@tanstack/react-query';
import { alertCircleOutline, cloudOfflineOutline, fileTrayOutline } from 'ionicons/icons';
import { useSyncExternalStore, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatError } from '../i18n/format';
import { isAccessError } from '../services/query-client';
import { Button } from './button';
import { Icon } from './icon';
import { Notice } from './notice';

interface EmptyStateProps {
  icon?: string;
  message: string;
  children?: ReactNode;
}

export function EmptyState({ icon = fileTrayOutline, message, children }: EmptyStateProps) {
  return (
    <div className="flex flex-col items-center gap-3 px-4 py-8 text-center">
      <Icon icon={icon} className="rounded-full bg-grey-wash p-3 text-2xl text-grey-ink" />
      <p className="max-w-sm">{message}</p>
      {children}
    </div>
  );
}

export function LoadingState() {
  const { t } = useTranslation();
  return (
    <div
      role="progressbar"
      aria-label={t('common.loading')}
      className="space-y-3 p-5 motion-safe:animate-pulse"
    >
      <div className="h-5 w-1/3 rounded-lg bg-hairline" />
      <div className="h-5 rounded-lg bg-hairline" />
      <div className="h-5 w-2/3 rounded-lg bg-hairline" />
    </div>
  );
}

export function OfflineBanner() {
  const { t } = useTranslation();
  const isOnline = useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline());
  if (isOnline) return null;
  return <Notice tone="amber">{t('common.offlineBanner')}</Notice>;
}

interface QueryStateProps<Data> {
  query: Pick<UseQueryResult<Data>, 'data' | 'error' | 'isPaused'> & { refetch(): unknown };
  children(data: Data): ReactNode;
}

/** Renders the loading, offline and error states. A failed refetch keeps its data, unless it was denied. */
export function QueryState<Data>({ query, children }: QueryStateProps<Data>) {
  const { t } = useTranslation();
  if (query.data !== undefined && !isAccessError(query.error)) {
    return (
      <>
        {query.error && <Notice tone="amber">{t('common.refreshFailed')}</Notice>}
        {children(query.data)}
      </>
    );
  }
  if (query.isPaused) {
    return <EmptyState icon={cloudOfflineOutline} message={t('common.offline')} />;
  }
  if (!query.error) return <LoadingState />;
  return (
    <EmptyState icon={alertCircleOutline} message={formatError(query.error)}>
      <Button onClick={() => query.refetch()}>{t('common.retry')}</Button>
    </EmptyState>
  );
}
