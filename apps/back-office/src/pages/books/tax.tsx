import type { SellerInvoice } from '@urjapath/domain/invoices';
import { formatAmount } from '@urjapath/domain/money';
import { getMonthRange, monthSchema } from '@urjapath/domain/periods';
import { addMonths, monthOf, monthStart } from '@urjapath/domain/spending';
import { getTaxAmounts } from '@urjapath/domain/tax-returns';
import { istClock } from '@urjapath/domain/time';
import { chevronBackOutline, chevronForwardOutline, receiptOutline } from 'ionicons/icons';
import { useTranslation } from 'react-i18next';
import { useNavigate } from 'react-router-dom';
import { IconButton } from '../../components/button';
import { Page, Section } from '../../components/layout';
import { ItemText, List, ListItem } from '../../components/lists';
import { Notice } from '../../components/notice';
import { PagedTable, type Column } from '../../components/table';
import { useSearchParam } from '../../hooks/search-param';
import { useStaff } from '../../hooks/staff';
import { formatDate, joinParts } from '../../i18n/format';
import { getServerTime } from '../../services/api';
import { getOrderLink } from '../links';
import { CsvButton, downloadCsv } from './csv-button';
import { RegistrationSections } from './registration-sections';
import { taxReports } from './tax-exports';

interface MonthProps {
  operatorId: string | undefined;
  month: string;
}

function ReportSection({ operatorId, month }: MonthProps) {
  const { t } = useTranslation();
  return (
    <Section title={t('books.tax.reports')}>
      {month >= monthOf(getServerTime()) && <Notice tone="blue">{t('books.tax.monthOpen')}</Notice>}
      <List>
        {taxReports.map(({ name, buildRows }) => {
          const title = t(`books.reports.${name}.title`);
          return (
            <ListItem key={name} title={title} subtitle={t(`books.reports.${name}.note`)}>
              <CsvButton
                title={t('books.tax.download', { title })}
                label={t('books.csv')}
                onDownload={async () =>
                  downloadCsv(`${name}-${month}`, await buildRows({ operatorId, month }))
                }
              />
            </ListItem>
          );
        })}
      </List>
    </Section>
  );
}

function InvoiceRegister({ operatorId, month }: MonthProps) {
  const { t } = useTranslation();
  const navigate = useNavigate();
  const columns: Column<SellerInvoice>[] = [
    {
      header: t('books.columns.form'),
      render: ({ number, form, issuedAt }) => (
        <ItemText
          title={number}
          subtitle={joinParts(t(`books.forms.${form}`), formatDate(issuedAt))}
        />
      ),
    },
    {
      header: t('books.columns.seller'),
      isSecondary: true,
      render: ({ seller, title }) => (
        <ItemText
          title={seller.name}
          subtitle={joinParts(seller.gstin ?? t('books.tax.noGstin'), title)}
        />
      ),
    },
    {
      header: t('books.columns.total'),
      isNumeric: true,
      render: (invoice) => formatAmount(getTaxAmounts(invoice).total),
    },
  ];
  return (
    <PagedTable
      request="staff.invoice.list"
      input={{ operatorId, range: getMonthRange(month) }}
      label={t('books.reports.register.title')}
      emptyIcon={receiptOutline}
      emptyMessage={t('books.tax.empty')}
      columns={columns}
      onSelect={({ purchaseId }) => void navigate(getOrderLink(purchaseId))}
    />
  );
}

export default function TaxPage() {
  const { t } = useTranslation();
  const { operator } = useStaff();
  const [monthParam, setMonth] = useSearchParam('month');
  const month = monthSchema.safeParse(monthParam).data ?? monthOf(getServerTime());
  return (
    <Page
      title={t('books.tax.title')}
      subtitle={operator?.name ?? t('shell.allOperators')}
      actions={
        <div role="group" aria-label={t('books.tax.month')} className="card flex items-center">
          <IconButton
            icon={chevronBackOutline}
            label={t('books.tax.previousMonth')}
            onClick={() => setMonth(addMonths(month, -1))}
          />
          <span aria-live="polite" className="w-32 text-center font-semibold text-heading">
            {istClock(monthStart(month)).format('MMMM YYYY')}
          </span>
          <IconButton
            icon={chevronForwardOutline}
            label={t('books.tax.nextMonth')}
            onClick={() => setMonth(addMonths(month, 1))}
          />
        </div>
      }
    >
      <div className="grid items-start gap-4 xl:grid-cols-[3fr_2fr]">
        <div className="min-w-0 space-y-4">
          <ReportSection operatorId={operator?.id} month={month} />
          <InvoiceRegister operatorId={operator?.id} month={month} />
        </div>
        {operator ? (
          <RegistrationSections operatorId={operator.id} />
        ) : (
          <Notice tone="grey">{t('books.tax.chooseOperator')}</Notice>
        )}
      </div>
    </Page>
  );
}
