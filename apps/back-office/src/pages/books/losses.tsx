import type { LossRow } from '@urjapath/domain/books';
import { formatAmount } from '@urjapath/domain/money';
import { istDate } from '@urjapath/domain/time';
import { checkmarkDoneOutline } from 'ionicons/icons';
import { useTranslation } from 'react-i18next';
import { Toolbar } from '../../components/layout';
import { PagedTable, type Column } from '../../components/table';
import { useStaff } from '../../hooks/staff';
import { formatDateTime, joinParts } from '../../i18n/format';
import { sendRequest } from '../../services/api';
import { CsvButton, downloadCsv, fetchAllPages } from './csv-button';
import { OrderCell } from './order-cell';

export function Losses() {
  const { t } = useTranslation();
  const { operator } = useStaff();
  const input = { operatorId: operator?.id };
  const formatCause = ({ cause }: LossRow) => t(`books.losses.causes.${cause}`);
  const columns: Column<LossRow>[] = [
    { header: t('books.order'), render: (loss) => <OrderCell row={loss} /> },
    { header: t('books.date'), isSecondary: true, render: ({ at }) => formatDateTime(at) },
    { header: t('books.losses.cause'), render: formatCause },
    {
      header: t('books.amount'),
      isNumeric: true,
      render: (loss) => formatAmount(loss.amountPaise),
    },
  ];

  async function downloadLosses(): Promise<void> {
    const losses = await fetchAllPages((paging) =>
      sendRequest('staff.books.losses', { ...input, ...paging }),
    );
    downloadCsv('losses', [
      [...columns.map(({ header }) => header), t('common.station')],
      ...losses.map((loss) => [
        loss.reference,
        istDate(loss.at),
        formatCause(loss),
        loss.amountPaise / 100,
        loss.title,
      ]),
    ]);
  }

  return (
    <>
      <Toolbar>
        <h2 className="grow text-base font-bold text-heading">
          {joinParts(t('books.losses.title'), operator?.name)}
        </h2>
        <CsvButton
          title={t('books.losses.csv')}
          label={t('books.csv')}
          onDownload={downloadLosses}
        />
      </Toolbar>
      <PagedTable
        request="staff.books.losses"
        input={input}
        label={t('books.losses.title')}
        emptyIcon={checkmarkDoneOutline}
        emptyMessage={t('books.losses.empty')}
        columns={columns}
      />
    </>
  );
}
