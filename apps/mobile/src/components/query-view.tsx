import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Failure } from '@urjapath/domain/wire';
import { useOnline } from '@/hooks/use-online';
import { describeFailure } from '@/i18n';
import { EmptyState, type EmptyStateProps } from './empty-state';
import { ErrorState } from './error-state';
import { CardSkeletons } from './skeleton';
import { Spinner } from './spinner';

/** What the request and live-document hooks return. */
export interface Query<Data> {
  /** Undefined until it is known, and null where there is no such thing. */
  data: Data | null | undefined;
  error: Failure | null;
  retry: () => void;
}

interface Props<Data> {
  query: Query<Data>;
  /** Shown for an empty list or a missing document. */
  empty?: EmptyStateProps;
  /** How many card placeholders to show while loading, in place of a spinner. */
  skeletons?: number;
  children?: (data: Data) => ReactNode;
}

/** A query's data, or its loading, empty, error or offline state. Saved data wins over an error. */
export function QueryView<Data>({ query, empty, skeletons, children }: Props<Data>) {
  const { t } = useTranslation();
  const online = useOnline();
  const { data, error, retry } = query;

  if (empty && (data === null || (Array.isArray(data) && data.length === 0))) {
    return <EmptyState {...empty} />;
  }
  if (data === null) return <ErrorState message={t('errors.not_found')} />;
  if (data !== undefined) return children?.(data);
  if (!online || error?.code === 'offline') {
    return (
      <EmptyState
        drawing="offline"
        title={t('components.needsConnection')}
        message={t('components.connectToSee')}
        action={{ kind: 'outline', label: t('components.retry'), onPress: retry }}
      />
    );
  }
  if (error) return <ErrorState message={describeFailure(error)} onRetry={retry} />;
  return skeletons ? <CardSkeletons count={skeletons} /> : <Spinner />;
}
