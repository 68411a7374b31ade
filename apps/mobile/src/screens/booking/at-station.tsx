import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Page } from '@/components/page';
import { QueryView } from '@/components/query-view';
import { useStation, type StationDetails } from '@/hooks/use-station';

interface Props {
  stationId: string;
  title: string;
  children: (details: StationDetails) => ReactNode;
}

/** Draws its page once the station is known, and that page's other states until then. */
export function AtStation({ stationId, title, children }: Props) {
  const { t } = useTranslation();
  const query = useStation(stationId);
  if (query.data) return children(query.data);
  return (
    <Page title={title}>
      <QueryView query={query} empty={{ drawing: 'map', message: t('station.gone') }} />
    </Page>
  );
}
