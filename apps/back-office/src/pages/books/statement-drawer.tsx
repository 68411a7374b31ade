import { formatAmount } from '@urjapath/domain/money';
import type { StatementWithPayouts } from '@urjapath/domain/requests';
import { printOutline } from 'ionicons/icons';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/button';
import { Section, Toolbar } from '../../components/layout';
import { List, ListItem } from '../../components/lists';
import { Drawer } from '../../components/modal';
import { QueryState } from '../../components/query-state';
import { useRequestQuery } from '../../hooks/requests';
import { formatDateRange, formatDateTime, joinParts } from '../../i18n/format';
import { CsvButton } from './csv-button';
import { formatBankAccount } from './format';
import { PayoutBadge } from './payout-badge';
import { downloadStatementCsv, printCommissionInvoice, printStatement } from './statement-exports';
import { StatementLines } from './statement-lines';

function StatementDetail({ statement }: { statement: StatementWithPayouts }) {
  const { t } = useTranslation();
  const { commissionInvoice, netDuePaise } = statement;
  return (
    <>
      <Toolbar>
        <Button icon={printOutline} onClick={() => printStatement(statement)}>
          {t('books.statement.pdf')}
        </Button>
        <CsvButton
          title={t('books.statement.csv')}
          onDownload={() => downloadStatementCsv(statement)}
        />
      </Toolbar>
      <Section title={formatDateRange(statement.period)} subtitle={statement.operator.name}>
        <StatementLines statement={statement} />
      </Section>
      <Section title={t('books.statement.payout')}>
        <List
          emptyMessage={t(
            netDuePaise < 0 ? 'books.statement.carriedNote' : 'books.payouts.statuses.none',
          )}
        >
          {statement.payouts.map((payout) => (
            <ListItem
              key={payout.id}
              title={joinParts(formatAmount(payout.amountPaise), payout.bankReference)}
              subtitle={joinParts(
                payout.failureReason,
                payout.bank && formatBankAccount(payout.bank),
                formatDateTime(payout.updatedAt),
              )}
            >
              <PayoutBadge status={payout.status} />
            </ListItem>
          ))}
        </List>
      </Section>
      {commissionInvoice && (
        <Section title={t('books.commission.invoice')}>
          <List>
            <ListItem
              title={commissionInvoice.number}
              subtitle={joinParts(
                t(`books.forms.${commissionInvoice.form}`),
                formatAmount(commissionInvoice.bill.totalPaise),
              )}
            >
              <Button
                icon={printOutline}
                onClick={() => printCommissionInvoice(statement, commissionInvoice)}
              >
                {t('books.commission.pdf')}
              </Button>
            </ListItem>
          </List>
        </Section>
      )}
    </>
  );
}

export function StatementDrawer({
  statementId,
  onClose,
}: {
  statementId: string;
  onClose(): void;
}) {
  const { t } = useTranslation();
  const query = useRequestQuery('staff.statement.get', { statementId });
  return (
    <Drawer title={joinParts(t('books.statement.title'), query.data?.number)} onClose={onClose}>
      <QueryState query={query}>
        {(statement) => <StatementDetail statement={statement} />}
      </QueryState>
    </Drawer>
  );
}
