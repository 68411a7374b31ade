import type { QrLabel } from '@urjapath/domain/office';
import { printOutline, qrCodeOutline } from 'ionicons/icons';
import { toCanvas } from 'qrcode';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, LinkButton } from '../../components/button';
import { Logo, Page } from '../../components/layout';
import { EmptyState, QueryState } from '../../components/query-state';
import { useRequestQuery } from '../../hooks/requests';
import { useSearchParam } from '../../hooks/search-param';
import { getStationLink } from '../links';

function Label({ label, stationName }: { label: QrLabel; stationName: string }) {
  const { t } = useTranslation();
  const canvasRef = useRef<HTMLCanvasElement>(null);
  useEffect(() => {
    // Level Q still scans with a quarter of the code damaged.
    void toCanvas(canvasRef.current, label.content, { scale: 12, errorCorrectionLevel: 'Q' });
  }, [label.content]);
  return (
    <li className="card flex break-inside-avoid flex-col items-center gap-2 p-5 text-center text-heading">
      <Logo />
      <p className="text-lg font-bold">{t('stations.labels.instruction')}</p>
      <canvas
        ref={canvasRef}
        role="img"
        aria-label={t('stations.labels.qrCode', { code: label.code })}
        className="size-48! rounded-lg"
      />
      <p className="text-base font-bold tracking-wider wrap-anywhere">{label.code}</p>
      <p className="text-quiet">
        {label.title} · {stationName}
      </p>
    </li>
  );
}

export default function LabelsPage() {
  const { t } = useTranslation();
  const [stationId = ''] = useSearchParam('id');
  const query = useRequestQuery('staff.station.labels', { stationId });
  return (
    <Page
      title={t('stations.labels.title')}
      subtitle={query.data?.stationName}
      actions={
        <>
          <LinkButton to={getStationLink(stationId)}>{t('common.back')}</LinkButton>
          <Button
            variant="primary"
            icon={printOutline}
            disabled={!query.data?.labels.length}
            onClick={() => window.print()}
          >
            {t('stations.labels.print')}
          </Button>
        </>
      }
    >
      <QueryState query={query}>
        {({ stationName, labels }) =>
          labels.length === 0 ? (
            <EmptyState icon={qrCodeOutline} message={t('stations.labels.empty')} />
          ) : (
            <ul className="grid gap-4 sm:grid-cols-2 xl:grid-cols-4 print:grid-cols-2">
              {labels.map((label) => (
                <Label key={label.code} label={label} stationName={stationName} />
              ))}
            </ul>
          )
        }
      </QueryState>
    </Page>
  );
}
