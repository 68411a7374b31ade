import { payoutStatuses, type Payout } from '@urjapath/domain/books';
import { formatAmount, toRupees } from '@urjapath/domain/money';
import { cashOutline, downloadOutline } from 'ionicons/icons';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FilterChips } from '../../components/controls';
import { Page } from '../../components/layout';
import { List, ListItem } from '../../components/lists';
import { Modal } from '../../components/modal';
import { Notice } from '../../components/notice';
import { Pager } from '../../components/table';
import { ActionButton } from '../../forms/action';
import { RupeesField, TextField } from '../../forms/text-fields';
import { useSearchParam } from '../../hooks/search-param';
import { useStaff } from '../../hooks/staff';
import { i18n } from '../../i18n';
import { formatDateTime, joinParts } from '../../i18n/format';
import { sendRequest } from '../../services/api';
import { CsvButton, downloadCsv } from './csv-button';

const BANK_FILE_COLUMNS = [
  'holderName',
  'accountNumber',
  'ifsc',
  'amount',
  'reference',
  'narration',
] as const;

async function downloadBankFile(fileId: string): Promise<void> {
  const transfers = await sendRequest('staff.payout.getFile', { fileId });
  downloadCsv(`transfers-${fileId}`, [
    BANK_FILE_COLUMNS.map((column) => i18n.t(`books.bank.${column}`)),
    ...transfers.map(({ bank, amountPaise, reference, statementNumber }) => [
      bank?.holderName,
      bank?.accountNumber,
      bank?.ifsc,
      toRupees(amountPaise).toFixed(2),
      reference,
      `${i18n.t('common.brand')} ${statementNumber}`,
    ]),
  ]);
}

function ExternalPaymentButton({ payout }: { payout: Payout }) {
  const { t } = useTranslation();
  return (
    <ActionButton
      request="staff.payout.recordExternal"
      variant={payout.needsConfirmation ? 'secondary' : 'text'}
      title={t('books.payouts.external.title')}
      description={t('books.payouts.external.description', { name: payout.operatorName })}
      defaultValues={{ payoutId: payout.id }}
    >
      <RupeesField
        name="amountPaise"
        label={t('books.payouts.external.amount')}
        error={t('books.payouts.external.amountError')}
      />
      <TextField
        name="bankReference"
        isOptional
        autoCapitalize="characters"
        label={t('books.payouts.bankReference')}
        hint={t('books.payouts.external.referenceHint')}
        error={t('books.payouts.bankReferenceError')}
      />
    </ActionButton>
  );
}

function PayoutActions({ payout }: { payout: Payout }) {
  const { t } = useTranslation();
  const { id: payoutId, status, fileId } = payout;
  const transfer = { amount: formatAmount(payout.amountPaise), name: payout.operatorName };
  const recordButton = (
    <ActionButton
      request="staff.payout.recordTransfer"
      isRoutine
      title={t(status === 'sent' ? 'books.payouts.record' : 'books.payouts.correct')}
      description={t('books.payouts.recordDescription', transfer)}
      defaultValues={{ payoutId }}
    >
      <TextField
        name="bankReference"
        autoCapitalize="characters"
        label={t('books.payouts.bankReference')}
        error={t('books.payouts.bankReferenceError')}
      />
    </ActionButton>
  );
  if (status === 'due') return <ExternalPaymentButton payout={payout} />;
  if (status === 'failed') return recordButton;
  if (status !== 'sent' || !fileId) return null;
  return (
    <>
      {recordButton}
      <ActionButton
        request="staff.payout.recordFailure"
        isDestructive
        title={t('books.payouts.fail')}
        description={t('books.payouts.failDescription', transfer)}
        defaultValues={{ payoutId }}
      />
      <CsvButton
        variant="text"
        title={t('books.payouts.fileNamed', { fileId })}
        label={t('books.payouts.file')}
        onDownload={() => downloadBankFile(fileId)}
      />
    </>
  );
}

function PayoutItem({ payout }: { payout: Payout }) {
  const { t } = useTranslation();
  const { bank, reference, bankReference } = payout;
  return (
    <ListItem
      title={joinParts(payout.operatorName, payout.statementNumber)}
      subtitle={joinParts(
        payout.needsConfirmation && t('books.payouts.external.needed'),
        payout.failureReason,
        bank ? `${bank.ifsc} ${bank.accountNumber}` : t('books.bank.none'),
        t('books.payouts.ourReference', { reference }),
        bankReference && t('books.payouts.utr', { bankReference }),
        formatDateTime(payout.updatedAt),
      )}
    >
      <span className="pr-2 font-bold text-heading">{formatAmount(payout.amountPaise)}</span>
      <PayoutActions payout={payout} />
    </ListItem>
  );
}

export default function PayoutsPage() {
  const { t } = useTranslation();
  const operatorId = useStaff().operator?.id;
  const [statusParam, setStatus] = useSearchParam('status');
  const status = payoutStatuses.find((option) => option === statusParam) ?? 'due';
  const [newFileId, setNewFileId] = useState<string | null>(null);
  return (
    <Page
      title={t('books.payouts.title')}
      subtitle={t('books.payouts.subtitle')}
      actions={
        <ActionButton
          request="staff.payout.createFile"
          variant="primary"
          icon={downloadOutline}
          isRoutine
          title={t('books.payouts.createFile')}
          description={t('books.payouts.createDescription')}
          defaultValues={{ operatorId }}
          onSuccess={({ fileId }) => {
            setNewFileId(fileId);
            setStatus('sent');
          }}
        />
      }
    >
      <FilterChips
        label={t('common.status')}
        options={payoutStatuses}
        value={status}
        getLabel={(option) => t(`books.payouts.statuses.${option}`)}
        onChange={setStatus}
      />
      {status === 'sent' && <Notice tone="blue">{t('books.payouts.uploadOnce')}</Notice>}
      <div className="card overflow-hidden">
        <Pager
          request="staff.payout.list"
          input={{ operatorId, status }}
          emptyIcon={cashOutline}
          emptyMessage={t(`books.payouts.empty.${status}`)}
        >
          {(items) => (
            <div className="px-4 pt-2 pb-4">
              <List>
                {items.map((payout) => (
                  <PayoutItem key={payout.id} payout={payout} />
                ))}
              </List>
            </div>
          )}
        </Pager>
      </div>
      {newFileId && (
        <Modal title={t('books.payouts.fileReady')} onClose={() => setNewFileId(null)}>
          <p>{t('books.payouts.uploadOnce')}</p>
          <CsvButton
            variant="primary"
            title={t('books.payouts.download')}
            onDownload={() => downloadBankFile(newFileId)}
          />
        </Modal>
      )}
    </Page>
  );
}
